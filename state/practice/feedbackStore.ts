import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SavedKick } from './saveSegment';
import type { Framing } from '../../domain/clips/framing';
import { isDoubtfulKick } from '../../domain/clips/isDoubtfulKick';
import { findKick } from '../../domain/kicks/kickLists';
import { filterKickerDays } from '../../domain/kicks/ownership';
import {
  createKickFeedback,
  describeUnmeasuredKick,
  type KickFeedback,
} from '../../domain/practice/feedback';
import {
  debounceFraming,
  FRAMING_WORDING,
  INITIAL_FRAMING,
} from '../../domain/practice/framingAdvice';
import { findRestAdvice } from '../../domain/practice/restAdvice';
import type { KickMeasurements } from '../../schemas/analysis';
import type { Kick } from '../../schemas/kick';
import { toLocalDate } from '../../utils/localDate';
import { selectKicker } from '../kickerStore';
import type { StoreContext } from '../loadStores';

export type Announcement =
  | { kind: 'framing'; framing: Framing }
  | { kind: 'kick'; feedback: KickFeedback }
  | { kind: 'unmeasured'; message: string };

const INITIAL_ANNOUNCEMENT: Announcement = { kind: 'framing', framing: 'nobody' };

/** What one practice shows and says. Each kicker has their own count and focus. */
export interface FeedbackState {
  announcement: Announcement;
  /** A kick that is newer than `announcement` is being analysed. */
  isMeasuring: boolean;
  kickCount: number;
  /** Set from the kick that reaches a safe count. */
  restAdvice: string | null;
  /** Says `text` unless speech is turned off. */
  speak(text: string): void;
  /** Framing is announced until a kick has been measured, and again after one could not be. */
  reportFraming(framing: Framing, timeMs: number): void;
  /** Analyses and announces the kick. Its recording stays only while it may hold an unsaved kick. */
  analyzeKick(kick: SavedKick): Promise<void>;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(
  context: StoreContext<'kickers' | 'kicks' | 'preferences' | 'recordings' | 'tracking'>,
  stopSignal: AbortSignal,
): FeedbackStore {
  const { services, kickers, kicks, preferences, recordings, tracking } = context;
  const { crashReporter, speaker } = services;
  const measuredKicksByKickerId: Record<string, KickMeasurements[] | undefined> = {};
  let framingState = INITIAL_FRAMING;
  let lastStruckKick: SavedKick | undefined;

  const store = createStore<FeedbackState>((set, get) => ({
    announcement: INITIAL_ANNOUNCEMENT,
    isMeasuring: false,
    kickCount: 0,
    restAdvice: null,
    speak,

    reportFraming(framing, timeMs) {
      const { settled } = framingState;
      framingState = debounceFraming(framingState, framing, timeMs);
      if (framingState.settled === settled || get().announcement.kind === 'kick') return;
      set({ announcement: { kind: 'framing', framing } });
      if (framing !== 'nobody') speak(FRAMING_WORDING[framing].advice);
    },

    async analyzeKick(kick) {
      if (kick.isLikely) {
        lastStruckKick = kick;
        set({ isMeasuring: true });
      }
      await trackKick(kick).catch((error) => crashReporter.reportError(error, 'analyse live kick'));
      if (lastStruckKick !== kick) return;
      lastStruckKick = undefined;
      set({ isMeasuring: false });
    },
  }));

  function speak(text: string): void {
    if (stopSignal.aborted || !preferences.getState().isSpeechOn) return;
    speaker.speak(text).catch((error) => crashReporter.reportError(error, 'speak'));
  }

  async function trackKick(savedKick: SavedKick): Promise<void> {
    const { recordingId, range } = savedKick;
    const [result] = await tracking.getState().trackRecording(recordingId, [range]);
    if (result.status === 'tracked') {
      const kick = findKick(kicks.getState().days, result.kickId);
      if (kick) announceKick(kick, (lastStruckKick ?? savedKick) !== savedKick);
      await recordings.getState().removeRecording(recordingId);
    } else if (result.status === 'refused' && !isDoubtfulKick(savedKick, result.code)) {
      await recordings.getState().removeRecording(recordingId);
    } else if (result.status === 'refused' || result.status === 'failed') {
      const message = describeUnmeasuredKick(result.status === 'refused' ? result.code : null);
      store.setState({ announcement: { kind: 'unmeasured', message } });
      speak(message);
    }
  }

  function findActiveRestAdvice(): string | null {
    const roster = kickers.getState();
    const kicker = selectKicker(roster);
    const days = filterKickerDays(kicks.getState().days, roster.kickers, kicker);
    return findRestAdvice(days, kicker.answers.level, toLocalDate(services.clock.getNow()));
  }

  function announceKick({ measurements, answers, kickerId }: Kick, isLate: boolean): void {
    if (!measurements) return;
    const measuredKicks = (measuredKicksByKickerId[kickerId] ??= []);
    measuredKicks.push(measurements);
    const feedback = createKickFeedback(measuredKicks, answers, isLate);
    // No name is spoken, because a speech engine may send its text to a server.
    if (kickerId !== selectKicker(kickers.getState()).id) {
      return speak(`Previous kicker. ${feedback.speech}`);
    }
    const restAdvice = findActiveRestAdvice();
    speak(feedback.speech);
    if (restAdvice && !store.getState().restAdvice) speak(restAdvice);
    store.setState({
      announcement: { kind: 'kick', feedback },
      isMeasuring: false,
      kickCount: feedback.kickNo,
      restAdvice,
    });
  }

  const unsubscribe = kickers.subscribe((roster, previousRoster) => {
    const { id } = selectKicker(roster);
    if (id === selectKicker(previousRoster).id) return;
    const restAdvice = findActiveRestAdvice();
    if (restAdvice) speak(restAdvice);
    framingState = INITIAL_FRAMING;
    store.setState({
      announcement: INITIAL_ANNOUNCEMENT,
      kickCount: measuredKicksByKickerId[id]?.length ?? 0,
      restAdvice,
    });
  });
  stopSignal.addEventListener('abort', unsubscribe);

  return store;
}
