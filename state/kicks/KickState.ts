import type { TimeRange } from '../../domain/clips/clipLimits';
import type { ClipRefusalCode } from '../../domain/clips/clipRefusal';
import type { StorageUse } from '../../repositories/kicks/kickFiles';
import type { KickAnalysis } from '../../schemas/analysis';
import type { DoneKick, Kick, KickSpot, Outcome, Recording } from '../../schemas/kick';
import type { KickSummary } from '../../schemas/kickIndex';
import type { Foot } from '../../schemas/terms';
import type { LocalDate } from '../../utils/localDate';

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

interface TrackingOptions {
  /** Otherwise the recording is removed once every range is tracked and cleared to upload. */
  keepsRecording: boolean;
  /** Discards the ranges that are not yet tracked, and keeps the recording. */
  signal: AbortSignal;
  /** `fraction` is of the range at `rangeIndex`. */
  onProgress: (rangeIndex: number, fraction: number) => void;
}

export interface KickData {
  /** Newest first. */
  recordings: Recording[];
  /** The kicks that have been loaded; each change to one shows here. */
  kicksById: Record<string, Kick | undefined>;
  /** Every kick that is not done, oldest first. */
  unfinishedKicks: UnfinishedKick[];
  /** The fraction that is done of each tracking run or upload under way. */
  progressByKickId: Record<string, number | undefined>;
  /** The last seven done kicks, newest first. */
  recentDoneKicks: DoneKick[];
  /** Aggregates over every done kick. Read them through `selectors.ts`. */
  summary: KickSummary;
  /**
   * The done and damaged kicks that History has loaded, newest first. An id that `kicksById` lacks
   * belongs to a damaged record.
   */
  historyKickIds: string[];
  hasMoreHistory: boolean;
  /** The distance and hash of the last outcome that the user recorded. */
  lastSpot: KickSpot | null;
  /** True from a call that got no response, though the phone is online, until one gets through. */
  isServerUnreachable: boolean;
}

export interface KickState extends KickData {
  /** Takes over the temporary file at `uri`, or rejects with `ClipRefusedError`. */
  importRecording(uri: string): Promise<Recording>;
  discardRecording(recordingId: string): Promise<void>;
  /**
   * Creates a kick for each range, and resolves with an outcome for each when tracking ends; the
   * uploads follow by themselves. A kick of this recording is reused when its range is the same.
   * An unsent one is replaced when a new range holds its contact.
   */
  trackRanges(
    recordingId: string,
    ranges: TimeRange[],
    options: TrackingOptions,
  ): Promise<TrackingOutcome[]>;
  /** Answers `needs_foot`. The measurements stand, since they are of the leg that swings. */
  confirmFoot(kickId: string, foot: Foot): Promise<void>;
  /**
   * Queues a failed kick again. One without pose data is tracked first, and the call then rejects
   * with `ClipRefusedError` if the clip is refused, which removes the kick.
   */
  retryKick(kickId: string): Promise<void>;
  deleteKick(kickId: string): Promise<void>;
  /** Adds the kick to `kicksById`. Null when there is none; rejects when its record is damaged. */
  loadKick(kickId: string): Promise<Kick | null>;
  /** Null before tracking succeeds; rejects when the pose file is missing or damaged. */
  loadAnalysis(kickId: string): Promise<KickAnalysis | null>;
  /** The done kick with the highest score, other than `excludedKickId`. */
  findBestKickId(excludedKickId: string): Promise<string | null>;
  /** Extends `historyKickIds` to at least `kickCount` kicks, or to all of them. */
  loadHistory(kickCount: number): Promise<void>;
  /** Null clears the outcome. */
  setOutcome(kickId: string, outcome: Outcome | null): Promise<void>;
  measureStorage(): Promise<StorageUse>;
  /** Removes the videos of the done kicks before `date`, and keeps the rest of each kick. */
  removeVideosBefore(date: LocalDate): Promise<void>;
  /** Reads every done kick's record, oldest first. */
  readAllDoneKicks(): Promise<DoneKick[]>;
  /** Deletes every kick and recording. The daily count stays. */
  deleteAllKicks(): Promise<void>;
}
