import type { TimeRange } from '../../domain/clipLimits';
import type { ClipRefusalCode } from '../../domain/clipRefusal';
import type { KickAnalysis } from '../../schemas/analysis';
import type { Kick, Recording } from '../../schemas/kick';
import type { Foot } from '../../schemas/terms';

/** What a kick is doing or waiting for: its status, refined by consent and connectivity. */
export type KickActivity =
  | 'tracking'
  | 'needs_foot'
  | 'needs_consent'
  | 'waiting_for_connection'
  | 'uploading'
  | 'scoring'
  | 'failed';

export interface UnfinishedKick {
  kick: Kick;
  activity: KickActivity;
}

export type TrackingOutcome =
  | { status: 'tracked' | 'failed'; kickId: string }
  | { status: 'refused'; code: ClipRefusalCode }
  | { status: 'cancelled' | 'daily_limit_reached' };

export interface TrackingOptions {
  /** Otherwise the recording is removed once every range is tracked and cleared to upload. */
  keepsRecording: boolean;
  /** Discards the ranges that are not yet tracked, and keeps the recording. */
  signal: AbortSignal;
  /** `fraction` is of the range at `rangeIndex`. */
  onProgress: (rangeIndex: number, fraction: number) => void;
}

export interface KickState {
  /** Newest first. */
  recordings: Recording[];
  /** The kicks that have been loaded; each change to one shows here. */
  kicksById: Record<string, Kick | undefined>;
  /** Every kick that is not done, oldest first. */
  unfinishedKicks: UnfinishedKick[];
  /** The fraction that is done of each tracking run or upload under way. */
  progressByKickId: Record<string, number | undefined>;

  /** Takes over the temporary file at `uri`, or rejects with `ClipRefusedError`. */
  importRecording(uri: string): Promise<Recording>;
  discardRecording(recordingId: string): Promise<void>;
  /**
   * Creates a kick for each range, and resolves with an outcome for each when tracking ends; the
   * uploads follow by themselves. An unsent kick of this recording is reused when its range is the
   * same, and replaced when it overlaps.
   */
  trackRanges(
    recordingId: string,
    ranges: TimeRange[],
    options: TrackingOptions,
  ): Promise<TrackingOutcome[]>;
  /** Answers `needs_foot`. The measurements stand, since they are of the leg that swings. */
  confirmFoot(kickId: string, foot: Foot): Promise<void>;
  retryKick(kickId: string): Promise<void>;
  deleteKick(kickId: string): Promise<void>;
  /** Adds the kick to `kicksById`. Null when there is none; rejects when its record is damaged. */
  loadKick(kickId: string): Promise<Kick | null>;
  /** Null before tracking succeeds; rejects when the pose file is missing or damaged. */
  loadAnalysis(kickId: string): Promise<KickAnalysis | null>;
  /** The done kick with the highest score, other than `excludedKickId`. */
  findBestKickId(excludedKickId: string): Promise<string | null>;
}
