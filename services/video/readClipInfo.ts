import { parseISO } from 'date-fns';
import { EncodedPacketSink } from 'mediabunny';
import type { EncodedPacket, InputVideoTrack, Source } from 'mediabunny';

import { createContentId } from './createContentId';
import { readVideoTrack } from './readVideoTrack';
import type { ClipInfo } from './VideoService';
import { MAX_CLIP_DURATION_MS, MIN_TRIM_DURATION_MS } from '../../domain/clips/clipLimits';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';

/** A camera stops slightly after its time limit, and a photo library shows 60.9 s as "1:00". */
const MAX_DURATION_TOLERANCE_MS = 1_000;
/** A trim holds whole frames, so it can be a frame or two shorter than its range. */
const MIN_DURATION_TOLERANCE_MS = 100;
/** Muxers disagree about the declared duration by a few frames. */
const TRUNCATION_TOLERANCE_MS = 300;

export interface ContainerInfo extends ClipInfo {
  /** The first displayed frame's time on a player's clock. An edit list can put it above 0. */
  firstFrameMs: number;
  /** Of the default video track, among the file's video tracks. */
  videoTrackIndex: number;
}

/** Reads the container's index, without the frames' bytes, and closes `source`. */
export function readClipInfo(
  source: Source,
  maxDurationMs = MAX_CLIP_DURATION_MS,
): Promise<ContainerInfo> {
  return readVideoTrack(source, async (track) => {
    const startMs = Math.max(0, await track.getFirstTimestamp()) * 1000;
    const endMs = (await track.computeDuration()) * 1000;
    await checkCompleteness(track);
    // Checked before the frames are listed, so that a long file is refused at once.
    checkDuration(endMs - startMs, maxDurationMs);
    const frames = await listDisplayedFrames(track);
    const firstFrameMs = frames[0].timestamp * 1000;
    const durationMs = endMs - firstFrameMs;
    const frameByteCounts = frames.map(({ byteLength }) => byteLength);
    return {
      contentId: createContentId(frameByteCounts, durationMs),
      durationMs,
      frameSize: { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() },
      timestampsMs: frames.map(({ timestamp }) => timestamp * 1000 - firstFrameMs),
      creationTimeMs: await readCreationDateTag(track),
      firstFrameMs,
      videoTrackIndex: track.number - 1,
    };
  });
}

/** Apple's tag for when the video was filmed. The movie header has the time of its last export. */
async function readCreationDateTag({ input }: InputVideoTrack): Promise<number | undefined> {
  const tag = (await input.getMetadataTags()).raw?.['com.apple.quicktime.creationdate'];
  return typeof tag === 'string' ? parseISO(tag).getTime() : undefined;
}

/** `computeDuration` counts only frames whose bytes are in the file; the header counts all. */
async function checkCompleteness(track: InputVideoTrack): Promise<void> {
  // Matroska declares one duration, that of its longest track.
  const endMs = (await track.input.computeDuration()) * 1000;
  const declaredEndMs = ((await track.getDurationFromMetadata()) ?? 0) * 1000;
  // Some muxers count the duration from 0, and others from the first frame.
  const toleranceMs = TRUNCATION_TOLERANCE_MS + Math.abs(await track.getFirstTimestamp()) * 1000;
  if (declaredEndMs - endMs > toleranceMs) throw new ClipRefusedError('damaged_file');
}

function checkDuration(durationMs: number, maxDurationMs: number): void {
  if (durationMs < MIN_TRIM_DURATION_MS - MIN_DURATION_TOLERANCE_MS) {
    throw new ClipRefusedError('too_short');
  }
  if (durationMs > maxDurationMs + MAX_DURATION_TOLERANCE_MS) {
    throw new ClipRefusedError('too_long');
  }
}

async function listDisplayedFrames(track: InputVideoTrack): Promise<EncodedPacket[]> {
  const sink = new EncodedPacketSink(track);
  const options = { metadataOnly: true };
  const frames: EncodedPacket[] = [];
  let packet = await sink.getFirstPacket(options);
  while (packet) {
    // An edit list gives the frames that it hides a negative time.
    if (packet.timestamp >= 0) frames.push(packet);
    packet = await sink.getNextPacket(packet, options);
  }
  if (frames.length === 0) throw new ClipRefusedError('damaged_file');
  // Packets come in decode order, which B-frames make differ from display order.
  return frames.sort((a, b) => a.timestamp - b.timestamp);
}
