import { createStore, type StoreApi } from 'zustand/vanilla';

import { cancelJob, sendKick } from './sendKick';
import { isClearedToSend, listWithdrawnJobIds } from '../../domain/kicks/consent';
import { isPauseCode, type PauseCode } from '../../domain/kicks/kickActivity';
import { listUnfinishedKicks } from '../../domain/kicks/kickLists';
import { createRecordRepository } from '../../repositories/recordRepository';
import { dailyUsageSchema, type DailyUsage } from '../../schemas/api';
import type { Kick, KickErrorCode } from '../../schemas/kick';
import { ServerError } from '../../services/server/ServerError';
import { diagnoseError } from '../kickFailure';
import type { StoreContext } from '../loadStores';

const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;
/** After this many errors, a failed kick leaves the queue, and a paused one goes last. */
const MAX_ERROR_COUNT = 3;
const TRANSIENT_ERROR_CODES: KickErrorCode[] = ['upload_failed', 'scoring_failed'];
const SIGNED_OUT_MESSAGE = 'You’ve been signed out. Your kicks and subscription are still here.';

/** Sends kicks one at a time, oldest first, whenever they can be sent. */
export interface UploadState {
  /** The clip that is being uploaded. */
  progress: { kickId: string; fraction: number } | null;
  /** Why the last attempt was refused. The queue tries again by itself. */
  pauseCode: PauseCode | null;
  /** The server's last count. It includes other installations that share the subscription. */
  serverUsage: DailyUsage | null;
  /** Tries again at once. */
  restartQueue(): void;
}

type UploadQueue = StoreApi<UploadState>;

/** Undefined unless the kick's clip is on its way. */
export function selectUploadFraction(
  { progress }: UploadState,
  kickId: string,
): number | undefined {
  return progress?.kickId === kickId && progress.fraction < 1 ? progress.fraction : undefined;
}

export async function startUploadQueue(
  context: StoreContext<'account' | 'device' | 'entitlement' | 'kickers' | 'kicks' | 'toasts'>,
  stopSignal: AbortSignal,
): Promise<UploadQueue> {
  const { services, account, device, entitlement, kickers, kicks, toasts } = context;
  const usageRepository = createRecordRepository(services, 'serverUsage', dailyUsageSchema);
  const { record: serverUsage } = await usageRepository.readRecord();
  const store = createStore<UploadState>(() => ({
    progress: null,
    pauseCode: null,
    serverUsage,
    restartQueue,
  }));
  const errorCountsByKickId = new Map<string, number>();
  let queuedKicks: Kick[] = [];
  let activeSend: { kickId: string; controller: AbortController } | undefined;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = FIRST_BACKOFF_MS;

  function saveServerUsage(usage: DailyUsage): void {
    store.setState({ serverUsage: usage });
    usageRepository
      .writeRecord(usage)
      .catch((error) => services.crashReporter.reportError(error, 'write serverUsage'));
  }

  function hasAttemptsLeft({ id }: Kick): boolean {
    return (errorCountsByKickId.get(id) ?? 0) < MAX_ERROR_COUNT;
  }

  function isQueued(kick: Kick): boolean {
    if (!isClearedToSend(kick, kickers.getState().kickers)) return false;
    return (
      !kick.errorCode || (TRANSIENT_ERROR_CODES.includes(kick.errorCode) && hasAttemptsLeft(kick))
    );
  }

  function startBackoff(): void {
    backoffTimer = setTimeout(endBackoff, backoffMs);
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
  }

  function endBackoff(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
    advanceQueue();
  }

  function restartQueue(): void {
    errorCountsByKickId.clear();
    backoffMs = FIRST_BACKOFF_MS;
    store.setState({ pauseCode: null });
    endBackoff();
  }

  /** After a success, which may have followed an outage, each failed kick gets one more attempt. */
  function requeueFailedKicks(): void {
    for (const kickId of errorCountsByKickId.keys()) {
      errorCountsByKickId.set(kickId, MAX_ERROR_COUNT - 1);
    }
  }

  async function handleError(kickId: string, error: unknown): Promise<void> {
    const code = error instanceof ServerError ? error.code : '';
    // A subscription needs no account, so the kick goes on as a guest's.
    if (code === 'session_ended' && account.getState().account) {
      await account.getState().signOut();
      return toasts.getState().showToast(SIGNED_OUT_MESSAGE, 'info');
    }
    errorCountsByKickId.set(kickId, (errorCountsByKickId.get(kickId) ?? 0) + 1);
    store.setState({ pauseCode: isPauseCode(code) ? code : null });
    if (error instanceof ServerError && error.usage) saveServerUsage(error.usage);
    if (isPauseCode(code)) return startBackoff();
    const errorCode = await diagnoseError(services, error, 'upload_failed');
    await kicks.getState().failKick(kickId, errorCode);
    if (TRANSIENT_ERROR_CODES.includes(errorCode)) startBackoff();
  }

  async function runSend(kickId: string, signal: AbortSignal): Promise<void> {
    let usage: DailyUsage | undefined;
    const onUsage = (finalUsage: DailyUsage): void => void (usage = finalUsage);
    const onProgress = (fraction: number): void =>
      store.setState({ progress: { kickId, fraction }, pauseCode: null });
    try {
      await sendKick({ ...context, signal, onProgress, onUsage }, kickId);
      if (usage) saveServerUsage(usage);
      if (queuedKicks.length === 0) requeueFailedKicks();
      backoffMs = FIRST_BACKOFF_MS;
      store.setState({ pauseCode: null });
    } catch (error) {
      if (!signal.aborted) {
        await handleError(kickId, error).catch((handlerError) => {
          services.crashReporter.reportError(handlerError, 'handle upload error');
          startBackoff();
        });
      }
    }
    activeSend = undefined;
    store.setState({ progress: null });
    advanceQueue();
  }

  function advanceQueue(): void {
    const { days } = kicks.getState();
    const withdrawnJobIds = listWithdrawnJobIds(queuedKicks, days, kickers.getState().kickers);
    for (const jobId of withdrawnJobIds) void cancelJob(services, jobId);
    queuedKicks = listUnfinishedKicks(days).filter(isQueued);
    const sendableKicks = device.getState().isOnline && !stopSignal.aborted ? queuedKicks : [];
    const nextKick = sendableKicks.find(hasAttemptsLeft) ?? sendableKicks.at(0);
    if (activeSend) {
      if (!sendableKicks.some(({ id }) => id === activeSend?.kickId)) activeSend.controller.abort();
    } else if (!nextKick) {
      if (backoffTimer !== undefined) endBackoff();
      store.setState({ pauseCode: null });
    } else if (backoffTimer === undefined) {
      activeSend = { kickId: nextKick.id, controller: new AbortController() };
      void runSend(nextKick.id, activeSend.controller.signal);
    }
  }

  kicks.subscribe(advanceQueue);
  kickers.subscribe(advanceQueue);
  // `device` notifies on a new connection, a new day and a return to the foreground.
  device.subscribe(restartQueue);
  entitlement.subscribe((state, previousState) => {
    const hasNewReceipt = state.entitlement?.receipt !== previousState.entitlement?.receipt;
    if (hasNewReceipt || state.isEntitled !== previousState.isEntitled) restartQueue();
  });
  stopSignal.addEventListener('abort', endBackoff);
  advanceQueue();
  return store;
}
