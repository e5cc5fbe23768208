import { Asset } from 'expo-asset';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { browserVideoService } from './browserVideoService';
import { fetchBlob } from './fetchBlob';
import { createCanvasFrame, openBrowserFrameSource } from './openBrowserFrameSource';
import { LIVE_FRAME_INTERVAL_MS } from '../../../services/camera/LiveCamera';
import type {
  CameraFeed,
  LiveCamera,
  LiveCameraViewProps,
} from '../../../services/camera/LiveCamera';
import type { FileStore } from '../../../services/storage/FileStore';
import { findNearestIndex } from '../../../utils/timeSeries';
import { waitForTimeout } from '../../../utils/waitForTimeout';
import sampleClip from '../../clips/field_goal.mp4';

/** The sample clip's first frame is held this long before each repeat. */
const STANCE_MS = 8_000;

interface VideoFileCamera extends LiveCamera {
  /** The next practice sees the video at `url` once, in place of the repeating sample kick. */
  playFile(url: string): void;
}

/**
 * The file advances only during a recording, and by one interval for each frame that is read, so a
 * slow machine drops no frame. Before its start and after its end, the picture stands still.
 */
async function openFeed(
  fileStore: FileStore,
  fileUrl: string | undefined,
  preview: HTMLCanvasElement,
): Promise<CameraFeed> {
  const url = fileUrl ?? Asset.fromModule(sampleClip).uri;
  const source = await openBrowserFrameSource(await fetchBlob(url), Infinity);
  const { frameSize, timestampsMs } = source;
  const lastFrameMs = timestampsMs[timestampsMs.length - 1];
  let timeMs = 0;
  let fileStartMs = Infinity;
  let nextFrameDelay = Promise.resolve();
  Object.assign(preview, frameSize);

  return {
    async readFrame(signal) {
      await nextFrameDelay;
      if (signal.aborted) return null;
      nextFrameDelay = waitForTimeout(LIVE_FRAME_INTERVAL_MS);
      timeMs += LIVE_FRAME_INTERVAL_MS;
      const frameIndex = findNearestIndex(timestampsMs, Math.max(0, timeMs - fileStartMs));
      const canvas = await source.decodeCanvas(frameIndex);
      preview.getContext('2d')?.drawImage(canvas, 0, 0);
      return { image: createCanvasFrame(canvas), frameSize, timeMs };
    },

    async startRecording(path) {
      const isRepeatDue = !fileUrl && timeMs > fileStartMs + lastFrameMs;
      if (fileStartMs === Infinity || isRepeatDue) fileStartMs = timeMs + (fileUrl ? 0 : STANCE_MS);
      const startMs = Math.max(timeMs, fileStartMs);
      return {
        async stop() {
          const range = { startMs: startMs - fileStartMs, endMs: timeMs - fileStartMs };
          if (range.startMs < Math.min(range.endMs, lastFrameMs)) {
            const copyUri = await browserVideoService.copyClip(url, range);
            await fileStore.moveFile(copyUri, path);
          }
          return { startMs };
        },
      };
    },
  };
}

export function createVideoFileCamera(fileStore: FileStore): VideoFileCamera {
  let fileUrl: string | undefined;

  function VideoFileView({ isActive, onStart }: LiveCameraViewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const [feed, setFeed] = useState<CameraFeed>();

    useEffect(() => {
      if (canvasRef.current) void openFeed(fileStore, fileUrl, canvasRef.current).then(setFeed);
    }, []);

    useEffect(() => {
      if (feed && isActive) onStart(feed);
    }, [feed, isActive, onStart]);

    return (
      <canvas
        ref={canvasRef}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      />
    );
  }

  return {
    hasPermission: () => true,
    requestPermission: async () => true,
    View: VideoFileView,
    playFile: (url) => void (fileUrl = url),
  };
}
