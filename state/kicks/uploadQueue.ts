import type { KickContext } from './KickContext';
import { diagnoseError } from './kickFailure';
import type { KickRecords } from './KickRecords';
import { sendKick } from './sendKick';
import { isReadyForUpload, retryFailedKick } from '../../domain/kickStates';
import type { Kick, KickErrorCode } from '../../schemas/kick';
import { ServerError } from '../../services/server/ServerError';

const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;

/** Failures that a new connection, day or receipt can end, so that they need no tap. */
const TRANSIENT_ERROR_CODES: (KickErrorCode | null)[] = [
  'upload_failed',
  'daily_limit_reached',
  'too_many_attempts',
  'not_entitled',
];

/** Sends kicks one at a time, oldest first, whenever they can be sent, until `stopSignal` aborts. */
export function startUploadQueue(context: KickContext, records: KickRecords): void {
  const { services, data, device, entitlement, stopSignal } = context;
  let activeSend: { kickId: string; controller: AbortController } | undefined;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = FIRST_BACKOFF_MS;
  let restartCount = 0;

  function canSend(kick: Kick | undefined): boolean {
    if (!kick || stopSignal.aborted || !device.getState().isOnline) return false;
    // Fetching a result sends nothing about the kick, so it needs no consent.
    if (kick.status === 'scoring') return true;
    const isQueued = kick.status === 'uploading' || isReadyForUpload(kick);
    return isQueued && context.hasConsent() && entitlement.getState().isEntitled;
  }

  function clearBackoff(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
  }

  function startBackoff(): void {
    backoffTimer = setTimeout(() => {
      clearBackoff();
      advanceQueue();
    }, backoffMs);
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    context.updateData({ isServerUnreachable: true });
  }

  async function handleError(kickId: string, error: unknown): Promise<void> {
    if (!(error instanceof ServerError)) {
      return records.failKick(kickId, await diagnoseError(services, error, 'upload_failed'));
    }
    const { code } = error;
    if (code === 'unreachable') return startBackoff();
    if (code === 'invalid_request') services.crashReporter.reportError(error, 'send kick');
    const isUploadLost = code === 'clip_missing' || code === 'job_not_found';
    return records.failKick(kickId, isUploadLost ? 'upload_failed' : code);
  }

  async function runSend(kickId: string): Promise<void> {
    const controller = new AbortController();
    activeSend = { kickId, controller };
    try {
      await sendKick(context, records, kickId, controller.signal);
      backoffMs = FIRST_BACKOFF_MS;
    } catch (error) {
      if (!controller.signal.aborted) await handleError(kickId, error);
    }
    activeSend = undefined;
    advanceQueue();
  }

  function advanceQueue(): void {
    const { kicksById, unfinishedKicks, isServerUnreachable } = data.getState();
    if (activeSend) {
      if (!canSend(kicksById[activeSend.kickId])) activeSend.controller.abort();
      return;
    }
    const next = unfinishedKicks.find(({ kick }) => canSend(kick));
    if (next && backoffTimer === undefined && restartCount === 0) {
      void runSend(next.kick.id);
    } else if (!next && isServerUnreachable) {
      clearBackoff();
      context.updateData({ isServerUnreachable: false });
    }
  }

  /** Nothing starts until the failed kicks are queued again, so that they keep their turn. */
  async function restartQueue(): Promise<void> {
    restartCount += 1;
    clearBackoff();
    backoffMs = FIRST_BACKOFF_MS;
    for (const { kick } of data.getState().unfinishedKicks) {
      if (!TRANSIENT_ERROR_CODES.includes(kick.errorCode)) continue;
      // When this write rejects, the kick stays failed and keeps its Retry button.
      await records.updateKick(kick.id, retryFailedKick).catch(() => undefined);
    }
    restartCount -= 1;
    advanceQueue();
  }

  let previousConditions = '';
  function handleChange(): void {
    const { isOnline, today } = device.getState();
    const { isEntitled, entitlement: purchase } = entitlement.getState();
    const conditions = [isOnline, today, isEntitled, purchase?.receipt].join();
    if (conditions === previousConditions) return advanceQueue();
    previousConditions = conditions;
    void restartQueue();
  }

  const subscriptions = [
    // `data` also notifies when the connection, the date or consent changes.
    data.subscribe(handleChange),
    entitlement.subscribe(handleChange),
    services.clock.subscribeToResume(restartQueue),
  ];
  stopSignal.addEventListener('abort', () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearBackoff();
    activeSend?.controller.abort();
  });
  handleChange();
}
