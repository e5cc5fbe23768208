import type { KickContext } from './KickContext';
import { diagnoseError } from './kickFailure';
import type { KickRecords } from './KickRecords';
import type { KickData } from './KickState';
import { cancelJob, sendKick } from './sendKick';
import { isReadyForUpload, retryFailedKick } from '../../domain/kicks/kickStates';
import type { Kick, KickErrorCode } from '../../schemas/kick';
import { isServerError } from '../../services/server/ServerError';

const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;
const SIGNED_OUT_MESSAGE = 'You’ve been signed out. Your kicks and subscription are still here.';

/** Failures that a new connection, day or receipt can end, so that they need no tap. */
const TRANSIENT_ERROR_CODES: (KickErrorCode | null)[] = [
  'upload_failed',
  'daily_limit_reached',
  'too_many_attempts',
  'not_entitled',
  'unauthenticated',
];

/** Sends kicks one at a time, oldest first, whenever they can be sent, until `stopSignal` aborts. */
export function startUploadQueue(context: KickContext, records: KickRecords): void {
  const { services, data, account, device, entitlement, toasts, stopSignal } = context;
  let activeSend: { kickId: string; controller: AbortController } | undefined;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = FIRST_BACKOFF_MS;
  let runningRestartCount = 0;
  let hasRestartedDuringSend = false;

  function canSend(kick: Kick | undefined): boolean {
    if (!kick || stopSignal.aborted || !device.getState().isOnline) return false;
    // Fetching a result sends nothing about the kick, so it needs no consent.
    if (kick.status === 'scoring') return true;
    const isQueued = kick.status === 'uploading' || isReadyForUpload(kick);
    return isQueued && context.hasConsent();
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
    if (isServerError(error, 'unreachable')) return startBackoff();
    return records.failKick(kickId, await diagnoseError(services, error, 'upload_failed'));
  }

  /** A subscription needs no account, so a kick goes on as a guest's when the session has ended. */
  async function sendAsUserOrGuest(kickId: string, signal: AbortSignal): Promise<void> {
    try {
      await sendKick(context, records, kickId, signal);
    } catch (error) {
      if (!isServerError(error, 'session_ended')) throw error;
      await account.getState().signOut();
      toasts.getState().showToast(SIGNED_OUT_MESSAGE, 'info');
      await sendKick(context, records, kickId, signal);
    }
  }

  async function runSend(kickId: string): Promise<void> {
    const controller = new AbortController();
    activeSend = { kickId, controller };
    hasRestartedDuringSend = false;
    try {
      await sendAsUserOrGuest(kickId, controller.signal);
      backoffMs = FIRST_BACKOFF_MS;
    } catch (error) {
      if (!controller.signal.aborted) await handleError(kickId, error);
    }
    activeSend = undefined;
    // A restart skips the active send, which can then fail on the old receipt, day or socket.
    if (hasRestartedDuringSend) await restartQueue();
    else advanceQueue();
  }

  function advanceQueue(): void {
    const { kicksById, unfinishedKicks, isServerUnreachable } = data.getState();
    if (activeSend) {
      if (!canSend(kicksById[activeSend.kickId])) activeSend.controller.abort();
      return;
    }
    const next = unfinishedKicks.find(({ kick }) => canSend(kick));
    if (next && backoffTimer === undefined && runningRestartCount === 0) {
      void runSend(next.kick.id);
    } else if (!next && isServerUnreachable) {
      clearBackoff();
      context.updateData({ isServerUnreachable: false });
    }
  }

  /** Nothing starts until the failed kicks are queued again, so that they keep their turn. */
  async function restartQueue(): Promise<void> {
    runningRestartCount += 1;
    hasRestartedDuringSend = true;
    clearBackoff();
    backoffMs = FIRST_BACKOFF_MS;
    for (const { kick } of data.getState().unfinishedKicks) {
      if (!TRANSIENT_ERROR_CODES.includes(kick.errorCode)) continue;
      // When this write rejects, the kick stays failed and keeps its Retry button.
      await records.updateKick(kick.id, retryFailedKick).catch(() => undefined);
    }
    runningRestartCount -= 1;
    advanceQueue();
  }

  /** For a kick that is deleted or loses consent while it waits. A send cancels its own job. */
  function cancelWithdrawnJobs(state: KickData, previousState: KickData): void {
    for (const { kick, activity } of previousState.unfinishedKicks) {
      if (!kick.remoteJobId || kick.id === activeSend?.kickId) continue;
      const current = state.unfinishedKicks.find((other) => other.kick.id === kick.id);
      const hasLostConsent = current?.activity === 'needs_consent' && activity !== 'needs_consent';
      if (hasLostConsent || !state.kicksById[kick.id]) void cancelJob(services, kick.remoteJobId);
    }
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
    data.subscribe(cancelWithdrawnJobs),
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
