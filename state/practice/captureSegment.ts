import type { Framing } from '../../domain/clips/framing';
import { convertToLensTilt, measureCamera } from '../../domain/clips/tilt';
import { judgeKickerState, shiftRange, shouldEndSegment } from '../../domain/practice/segments';
import type { KickEngine } from '../../engine/KickEngine';
import type { LiveKick } from '../../engine/scan/LiveDetector';
import type { MeasuredCamera } from '../../schemas/camera';
import type { CameraFacing } from '../../schemas/preferences';
import type { KickStyle } from '../../schemas/terms';
import type { CameraFeed, LiveFrame, SegmentRecording } from '../../services/camera/LiveCamera';
import { GRAVITY_INTERVAL_MS } from '../../services/gravity/GravitySensor';
import { logTilts } from '../../services/gravity/logTilts';
import type { Services } from '../../services/Services';

/** A segment's last 5 s, which hold its kick. */
const KICK_TILT_COUNT = 5_000 / GRAVITY_INTERVAL_MS;

export interface Capture {
  feed: CameraFeed;
  facing: CameraFacing;
  signal: AbortSignal;
  style: KickStyle;
  onFraming(framing: Framing, timeMs: number): void;
}

/** `range` is in the time of the file that holds the kick. */
export type SegmentKick = Pick<LiveKick, 'range' | 'isLikely'>;

interface CapturedSegment {
  kicks: SegmentKick[];
  camera: MeasuredCamera;
}

interface Detection extends Pick<LiveFrame, 'verticalFovDeg'> {
  /** On the camera's clock. The times of `kicks` count from it. */
  firstFrameMs: number;
  kicks: LiveKick[];
}

/** Runs detection until a segment should end. */
export async function detectKicks(
  engine: KickEngine,
  { feed, signal, style, onFraming }: Capture,
): Promise<Detection> {
  const kicks: LiveKick[] = [];
  let frame = await feed.readFrame(signal);
  if (!frame) return { firstFrameMs: 0, kicks };
  const { frameSize, timeMs: firstFrameMs, verticalFovDeg } = frame;
  const detector = engine.createLiveDetector(frameSize, style);
  let lastStandingMs = 0;

  try {
    for (; frame; frame = await feed.readFrame(signal)) {
      // The phone has been turned, and a file keeps the orientation in which it started.
      if (frame.frameSize.width !== frameSize.width) {
        frame.image.release();
        break;
      }
      const elapsedMs = frame.timeMs - firstFrameMs;
      const update = await detector.processFrame(frame.image, elapsedMs);
      kicks.push(...update.kicks);
      if (update.activity !== 'kicking') onFraming(update.framing, frame.timeMs);
      if (update.isStanding) lastStandingMs = elapsedMs;
      const state = judgeKickerState(update, elapsedMs - lastStandingMs);
      if (shouldEndSegment(elapsedMs, state, kicks)) break;
    }
  } finally {
    kicks.push(...(await detector.finish()));
  }
  return { firstFrameMs, kicks, verticalFovDeg };
}

/** Finds the kicks in the running `recording`, and stops it when its segment should end. */
export function captureSegment(
  { engine, gravity }: Services,
  capture: Capture,
  recording: SegmentRecording,
): Promise<CapturedSegment> {
  return logTilts(gravity, async (tilts) => {
    const detection = await detectKicks(engine, capture).catch(async (error) => {
      await recording.stop();
      throw error;
    });
    const { startMs } = await recording.stop();
    const { firstFrameMs, kicks, verticalFovDeg } = detection;
    const kickTilts = tilts
      .slice(-KICK_TILT_COUNT)
      .map((tilt) => convertToLensTilt(tilt, capture.facing));
    return {
      kicks: kicks.map(({ range, isLikely }) => ({
        range: shiftRange(range, startMs - firstFrameMs),
        isLikely,
      })),
      camera: { ...measureCamera(kickTilts), verticalFovDeg },
    };
  });
}
