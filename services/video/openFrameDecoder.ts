import { createVideoPlayer } from 'expo-video';
import type { VideoPlayer, VideoThumbnail } from 'expo-video';
import { AppState, Platform } from 'react-native';

import { createFileSource } from './createFileSource';
import { readClipInfo } from './readClipInfo';
import type { ClipInfo } from './VideoService';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import type { Size } from '../../engine/FrameSource';
import { waitForTimeout } from '../../utils/waitForTimeout';
import { deviceClock } from '../clock/deviceClock';

const LOAD_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 16;
/**
 * iOS returns the frame that is displayed at a time, and Android the frame that starts nearest to
 * it. Just after a frame's start they agree, also after rounding.
 */
const SEEK_OFFSET_MS = 1;

interface FrameDecoder {
  clip: ClipInfo;
  /** The caller releases the upright native image. */
  decodeImage(frameIndex: number, maxSize: Size): Promise<VideoThumbnail>;
  close(): void;
}

export async function openFrameDecoder(uri: string): Promise<FrameDecoder> {
  const clip = await readClipInfo(createFileSource(uri));
  const player = createVideoPlayer(uri);
  try {
    // The player never plays. By default Android would hold 20 s of the file in memory.
    player.bufferOptions = { preferredForwardBufferDuration: 1, minBufferForPlayback: 0.1 };
    // Android decodes images without the player, which fails when others hold every decoder.
    if (Platform.OS === 'ios') await waitUntilLoaded(player);
  } catch (error) {
    player.release();
    throw error;
  }

  return {
    clip,
    async decodeImage(frameIndex, maxSize) {
      const timeMs = clip.firstFrameMs + clip.timestampsMs[frameIndex];
      try {
        return await generateImage(player, timeMs, maxSize);
      } catch {
        // The system takes decoders from an app in the background, which is not the file's fault.
        await waitUntilForeground();
        return generateImage(player, timeMs, maxSize).catch((cause: unknown) => {
          throw new ClipRefusedError('undecodable', { cause });
        });
      }
    },
    close: () => player.release(),
  };
}

async function generateImage(
  player: VideoPlayer,
  timeMs: number,
  { width, height }: Size,
): Promise<VideoThumbnail> {
  // For a time at or past the duration, iOS returns an earlier key frame.
  const lastTimeMs = Platform.OS === 'ios' ? player.duration * 1000 - SEEK_OFFSET_MS : Infinity;
  const timeSeconds = Math.min(timeMs + SEEK_OFFSET_MS, lastTimeMs) / 1000;
  const options = { maxWidth: width, maxHeight: height };
  const [image] = await player.generateThumbnailsAsync([timeSeconds], options);
  return image;
}

/**
 * iOS generates no images until the player has an item, and its `statusChange` event can report
 * `readyToPlay` before that. A known duration proves that the item has loaded.
 */
async function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < LOAD_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    if (player.duration > 0) return;
    if (player.status === 'error') throw new ClipRefusedError('undecodable');
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The video player did not load within ${LOAD_TIMEOUT_MS} ms.`);
}

async function waitUntilForeground(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = deviceClock.subscribeToResume(() => {
      unsubscribe();
      resolve();
    });
  });
}
