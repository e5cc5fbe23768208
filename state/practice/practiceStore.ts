import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { detectKicks } from './captureSegment';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import type { StoreContext, Stores } from '../loadStores';
import { closePractice, hasFootage, openPractice } from './practiceRecord';
import { isStorageLow, recordSegments } from './recordSegments';
import { recoverSegments } from './saveSegment';
import { hasPracticeConsent } from '../../domain/kicks/consent';
import { countQueueCapacity } from '../../domain/kicks/dailyCount';
import { listUnfinishedKicks } from '../../domain/kicks/kickLists';
import { needsTracking } from '../../domain/kicks/kickStates';
import { describeStart } from '../../domain/practice/feedback';
import { PAUSE_WORDING, type PauseReason } from '../../domain/practice/pauses';
import type { Filming, KickSpot } from '../../schemas/kick';
import type { Practice } from '../../schemas/kickDay';
import type { Kicker } from '../../schemas/kicker';
import type { CameraFeed } from '../../services/camera/LiveCamera';
import { createTimestamp, toLocalDate } from '../../utils/localDate';
import { selectKicker } from '../kickerStore';

/** One hands-free practice, from set-up to its end. */
export interface PracticeState {
  /** During `setup` the camera is watched for framing, and nothing is recorded. */
  stage: 'setup' | 'running' | 'ended';
  pauseReason: PauseReason | null;
  /** Of the kicks from now on. */
  spot: KickSpot;
  setSpot(spot: KickSpot): void;
  /** Also ends a pause, unless its reason still holds. */
  connectCamera(feed: CameraFeed): void;
  pausePractice(reason: PauseReason): void;
  startPractice(): Promise<void>;
  /**
   * Resolves once the last segment's kicks are queued for analysis, with the practice's id, or with
   * null when nothing was filmed. Never rejects.
   */
  endPractice(): Promise<string | null>;
}

export interface PracticeStores {
  practice: StoreApi<PracticeState>;
  feedback: FeedbackStore;
}

export function createPracticeStores(
  context: StoreContext<keyof Stores>,
  spot: KickSpot,
): PracticeStores {
  const { services, kickers, kicks, preferences, uploads } = context;
  const { clock, crashReporter, fileStore } = services;
  const endController = new AbortController();
  const feedback = createFeedbackStore(context, endController.signal);
  const { analyzeKick, reportFraming, speak } = feedback.getState();
  const captureMutex = new Mutex();
  let captureController = new AbortController();
  let feed: CameraFeed | undefined;
  let practice: Practice | undefined;

  const store = createStore<PracticeState>((set, get) => ({
    stage: 'setup',
    pauseReason: null,
    spot,
    setSpot: (spot) => set({ spot }),
    pausePractice,

    connectCamera(nextFeed) {
      const { pauseReason, stage } = get();
      // These pauses end while the kicker is away from the phone.
      if (stage === 'running' && (pauseReason === 'heat' || pauseReason === 'camera_in_use'))
        speak('Practice resumed.');
      feed = nextFeed;
      set({ pauseReason: null });
      void restartCapture();
    },

    async startPractice() {
      practice = await openPractice(context);
      if (get().stage !== 'setup') return;
      set({ stage: 'running' });
      speak(describeStart(get().spot));
      void restartCapture();
    },

    async endPractice() {
      const wasRunning = get().stage === 'running';
      const endReason = get().pauseReason ?? undefined;
      set({ stage: 'ended' });
      endController.abort();
      await restartCapture();
      if (!practice || !wasRunning) return null;
      await closePractice(context, practice, endReason).catch((error) =>
        crashReporter.reportError(error, 'end practice'),
      );
      return hasFootage(context, practice) ? practice.id : null;
    },
  }));

  function pausePractice(reason: PauseReason): void {
    const { pauseReason, stage } = store.getState();
    // Any other interruption also ends the recording, which the camera reports as a failure.
    if (reason === pauseReason || (pauseReason && reason === 'camera_failed')) return;
    captureController.abort();
    store.setState({ pauseReason: reason });
    if (stage === 'running' && reason !== 'background')
      speak(`Practice paused. ${PAUSE_WORDING[reason].title}.`);
  }

  function isAtDailyLimit(): boolean {
    const { days } = kicks.getState();
    // A kick that is being tracked reserves an analysis, which its refusal would release.
    if (listUnfinishedKicks(days).some(needsTracking)) return false;
    const today = toLocalDate(clock.getNow());
    const inputs = { days, serverUsage: uploads.getState().serverUsage, today };
    return countQueueCapacity(inputs, today) === 0;
  }

  function describeFilming({ id: kickerId, answers }: Kicker): Filming {
    const { spot } = store.getState();
    return {
      ...createTimestamp(clock.getNow()),
      kickerId,
      answers,
      spot,
      practiceId: practice?.id,
    };
  }

  async function pauseForError(error: unknown, signal: AbortSignal): Promise<void> {
    crashReporter.reportError(error, 'capture practice');
    const reason = (await isStorageLow(fileStore)) ? 'storage_full' : 'camera_failed';
    // After an abort, the camera may have started again.
    if (!signal.aborted) pausePractice(reason);
  }

  function pauseAtDailyLimit(): void {
    if (isAtDailyLimit()) pausePractice('daily_limit');
  }

  async function runCapture(signal: AbortSignal): Promise<void> {
    const { stage, pauseReason } = store.getState();
    if (!feed || pauseReason || stage === 'ended') return;
    const kicker = selectKicker(kickers.getState());
    const facing = preferences.getState().cameraFacing;
    const capture = { feed, facing, signal, style: kicker.answers.style, onFraming: reportFraming };
    if (stage === 'running' && !hasPracticeConsent(kicker)) return pausePractice('needs_consent');
    pauseAtDailyLimit();
    try {
      if (stage === 'setup') {
        while (!signal.aborted) await detectKicks(services.engine, capture);
        return;
      }
      await recordSegments(context, capture, {
        describeFilming: () => describeFilming(kicker),
        onKickSaved: (kick) => void analyzeKick(kick).then(pauseAtDailyLimit),
        onStorageLow: () => pausePractice('storage_full'),
        onSaveError: (error) => pauseForError(error, signal),
      });
    } catch (error) {
      await pauseForError(error, signal);
    }
    await recoverSegments(context);
  }

  /** Resolves when the capture that it starts has ended. The previous one saves its segment first. */
  function restartCapture(): Promise<void> {
    captureController.abort();
    captureController = new AbortController();
    const { signal } = captureController;
    return captureMutex.runExclusive(() => runCapture(signal));
  }

  // A segment has one kicker, so a kick that was struck before a switch stays with the previous one.
  const unsubscribe = kickers.subscribe((roster, previousRoster) => {
    if (selectKicker(roster) === selectKicker(previousRoster)) return;
    if (store.getState().pauseReason === 'needs_consent') store.setState({ pauseReason: null });
    void restartCapture();
  });
  endController.signal.addEventListener('abort', unsubscribe);

  return { practice: store, feedback };
}
