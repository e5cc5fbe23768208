import type { Kick, KickStatus } from '../../schemas/kick';
import { toLocalDate } from '../../utils/localDate';
import type { TimeRange } from '../clips/clipLimits';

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
  uploading: { accept_upload: 'scoring', fail: 'failed' },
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

interface DraftParameters {
  id: string;
  createdAt: Date;
  recordingId: string;
  range: TimeRange;
}

export function createDraftKick({ id, createdAt, recordingId, range }: DraftParameters): Kick {
  return {
    id,
    createdAt: createdAt.toISOString(),
    localDate: toLocalDate(createdAt),
    status: 'draft',
    errorCode: null,
    recordingId,
    trimStartMs: range.startMs,
    trimEndMs: range.endMs,
    videoPath: null,
    thumbnailPath: null,
    measurements: null,
    needsFootConfirmation: false,
    remoteJobId: null,
    result: null,
    scoredDate: null,
    outcome: null,
  };
}

export function needsTracking({ status, measurements }: Kick): boolean {
  return status === 'draft' || (status === 'tracking' && measurements === null);
}

/** True for a tracked kick that lacks nothing but consent. */
export function isReadyForUpload(kick: Kick): boolean {
  return kick.status === 'tracking' && !needsTracking(kick) && !kick.needsFootConfirmation;
}

/** Returns any other kick than a failed one unchanged, so that a second tap does nothing. */
export function retryFailedKick(kick: Kick): Kick {
  if (kick.status !== 'failed') return kick;
  return kick.measurements && kick.errorCode !== 'pose_data_missing'
    ? transitionKick(kick, 'retry_upload')
    : transitionKick(kick, 'retry_tracking', { measurements: null });
}

/** Orders kicks or index entries oldest first. */
export function compareByCreation(
  a: Pick<Kick, 'id' | 'createdAt'>,
  b: Pick<Kick, 'id' | 'createdAt'>,
): number {
  if (a.createdAt === b.createdAt) return a.id < b.id ? -1 : 1;
  return a.createdAt < b.createdAt ? -1 : 1;
}
