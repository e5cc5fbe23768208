import { kickMeasurementsSchema, type KickMeasurements } from '../../schemas/analysis';
import { filmingSchema, type Filming, type Kick, type KickStatus } from '../../schemas/kick';
import type { Recording } from '../../schemas/recording';
import type { TimeRange } from '../clips/clipLimits';
import { applyFlight } from '../flight/kickFlight';

type KickEvent =
  | 'confirm_trim'
  | 'clear_for_upload'
  | 'accept_upload'
  | 'receive_result'
  | 'expire_job'
  | 'fail'
  | 'retry_tracking'
  | 'retry_upload';

/** Every change of status. Waiting for consent, the foot or a connection changes no status. */
const TRANSITIONS: Record<KickStatus, Partial<Record<KickEvent, KickStatus>>> = {
  draft: { confirm_trim: 'tracking', fail: 'failed' },
  tracking: { clear_for_upload: 'uploading', fail: 'failed' },
  uploading: { accept_upload: 'scoring', expire_job: 'uploading', fail: 'failed' },
  scoring: { receive_result: 'done', expire_job: 'uploading', fail: 'failed' },
  failed: { retry_tracking: 'tracking', retry_upload: 'uploading' },
  done: {},
};

/** Throws when `event` is not valid in the kick's status. */
export function transitionKick(
  kick: Kick,
  event: KickEvent,
  changes: Partial<Omit<Kick, 'status'>> = {},
): Kick {
  const status = TRANSITIONS[kick.status][event];
  if (!status) throw new Error(`Event "${event}" is not valid in status "${kick.status}".`);
  return { ...kick, errorCode: null, ...changes, status };
}

/** Rounding down keeps the trim inside its clip, and the frame at its start inside the trim. */
export function createDraftKick(
  id: string,
  recording: Filming & Pick<Recording, 'id'>,
  range: TimeRange,
): Kick {
  return {
    ...filmingSchema.parse(recording),
    id,
    status: 'draft',
    errorCode: null,
    recordingId: recording.id,
    trimStartMs: Math.floor(range.startMs),
    trimEndMs: Math.floor(range.endMs),
    videoByteCount: 0,
    dataByteCount: 0,
    measurements: null,
    foot: null,
    remoteJobId: null,
    scores: null,
    scoredDate: null,
    outcome: null,
    outcomeSource: null,
  };
}

/** Preserves a `foot`, `spot` or `outcome` that the user has set. */
export function applyAnalysis(kick: Kick, analysis: KickMeasurements): Kick {
  const measurements = kickMeasurementsSchema.parse(analysis);
  const foot = kick.foot ?? (analysis.foot === kick.answers.foot ? analysis.foot : null);
  return applyFlight({ ...kick, measurements, foot }, analysis.flight);
}

export function needsTracking({ status, measurements }: Kick): boolean {
  return status === 'draft' || (status === 'tracking' && measurements === null);
}

/** Returns any other kick than a failed one unchanged, so that a second tap does nothing. */
export function retryFailedKick(kick: Kick): Kick {
  if (kick.status !== 'failed') return kick;
  return kick.measurements && kick.errorCode !== 'pose_data_missing'
    ? transitionKick(kick, 'retry_upload')
    : transitionKick(kick, 'retry_tracking', { measurements: null });
}

/** For a launch. Tracking resumes only on Retry, so that a clip cannot crash every launch. */
export function failInterruptedKick(kick: Kick): Kick {
  return needsTracking(kick) ? transitionKick(kick, 'fail', { errorCode: 'interrupted' }) : kick;
}
