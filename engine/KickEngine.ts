import type { FrameSource, Size } from './FrameSource';
import type { LiveDetector } from './scan/LiveDetector';
import type { ScannedKick } from './scan/ScannedKick';
import type { KickAnalysis } from '../schemas/analysis';
import type { MeasuredCamera } from '../schemas/camera';
import type { Foot, KickStyle, Level } from '../schemas/terms';

export type { ScannedKick };

/** What the user knows about the kick. Each value replaces an estimate. */
export interface FlightOptions {
  /** Between the uprights. The default is the high-school width. */
  postWidthM?: number;
  distanceYd?: number;
  /** The kicker's. Without it, `level` gives a typical one. */
  heightIn?: number;
  level?: Level;
}

export interface AnalyzeOptions extends FlightOptions {
  /**
   * Decides the kicking foot only when the clip does not plainly show it. So a result whose `foot`
   * differs from this one means that the clip plainly shows the other foot.
   */
  expectedFoot?: Foot;
  /** The default is `soccer`. */
  style?: KickStyle;
  /** A value that the phone measured replaces the estimate from the picture. */
  camera?: MeasuredCamera;
  /** Measures a swing with no ball, which is otherwise refused as `no_ball`. */
  allowsMissingBall?: boolean;
  /** Called when following the ball throws. The analysis goes on without a flight. */
  onBallError?: (error: unknown) => void;
  signal?: AbortSignal;
  /** Called with the fraction of the work that is done; it never decreases. */
  onProgress?: (fraction: number) => void;
}

export interface ScanOptions extends Pick<AnalyzeOptions, 'style' | 'onBallError'> {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** Called in time order, as soon as each kick is found. */
  onKickFound?: (kick: ScannedKick) => void;
}

/**
 * Calls run one at a time, in order. They reject with `CancelledError` once their signal aborts.
 * The caller closes the frame source.
 */
export interface KickEngine {
  /** Tracks and measures a trimmed clip, or rejects with `ClipRefusedError`. */
  analyzeClip(frameSource: FrameSource, options?: AnalyzeOptions): Promise<KickAnalysis>;
  /** Finds each kick in an untrimmed recording. */
  scanForKicks(frameSource: FrameSource, options?: ScanOptions): Promise<ScannedKick[]>;
  /** The detector does not wait for the calls above: its model calls interleave with theirs. */
  createLiveDetector(frameSize: Size, style?: KickStyle): LiveDetector;
}
