import { waitForGate } from './waitForGate';
import type { FrameSource } from '../../engine/FrameSource';
import type { AnalyzeOptions, KickEngine, ScannedKick, ScanOptions } from '../../engine/KickEngine';
import type { LiveDetector, LiveKick, LiveUpdate } from '../../engine/scan/LiveDetector';
import type { KickAnalysis } from '../../schemas/analysis';
import type { Foot } from '../../schemas/terms';
import { throwIfCancelled } from '../../utils/cancellation';
import { createTestAnalysis } from '../testing/createTestAnalysis';

/** For unit tests only: it reads no frame. */
export class FakeKickEngine implements KickEngine {
  /** Each is reported, and removed, once a live frame reaches the end of its range. */
  liveKicks: LiveKick[] = [];
  /** What a live detector reports outside the ranges of `liveKicks`. */
  liveState: Omit<LiveUpdate, 'kicks'> = {
    activity: 'person_in_view',
    framing: 'whole_body',
    isStanding: true,
  };
  /** While set, a live detector rejects each frame with it. */
  liveError: Error | null = null;
  analysis = createTestAnalysis();
  scannedKicks: ScannedKick[] = [];
  /** The foot that every clip plainly shows; null leaves it to `expectedFoot`. */
  observedFoot: Foot | null = null;
  /** While set, `analyzeClip` rejects with it. */
  error: Error | null = null;
  /** `analyzeClip` waits for this halfway through. */
  gate: Promise<void> = Promise.resolve();
  /** `scanForKicks` waits for this before its last kick. */
  scanGate: Promise<void> = Promise.resolve();

  createLiveDetector(): LiveDetector {
    return {
      processFrame: async (frame, tMs) => {
        frame.release();
        if (this.liveError) throw this.liveError;
        const kicks = this.liveKicks.filter(({ range }) => range.endMs <= tMs);
        this.liveKicks = this.liveKicks.filter((kick) => !kicks.includes(kick));
        const isKicking = this.liveKicks.some(({ range }) => range.startMs <= tMs);
        return {
          ...this.liveState,
          kicks,
          activity: isKicking ? 'kicking' : this.liveState.activity,
        };
      },
      finish: async () => this.liveKicks.splice(0),
    };
  }

  async analyzeClip(_: FrameSource, options: AnalyzeOptions = {}): Promise<KickAnalysis> {
    options.onProgress?.(0.5);
    await waitForGate(this.gate, options.signal);
    if (this.error) throw this.error;
    options.onProgress?.(1);
    return { ...this.analysis, foot: this.observedFoot ?? options.expectedFoot ?? 'right' };
  }

  async scanForKicks(_: FrameSource, options: ScanOptions = {}): Promise<ScannedKick[]> {
    throwIfCancelled(options.signal);
    this.scannedKicks.slice(0, -1).forEach((kick) => options.onKickFound?.(kick));
    await waitForGate(this.scanGate, options.signal);
    this.scannedKicks.slice(-1).forEach((kick) => options.onKickFound?.(kick));
    options.onProgress?.(1);
    return this.scannedKicks;
  }
}
