import { setImmediate } from 'node:timers/promises';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { applyScenario, type Scenario } from '../../../dev/testing/scenario';
import { describeActivity } from '../../../domain/kicks/activityWording';
import { countAnalysesLeft } from '../../../domain/kicks/dailyCount';
import { getActivity } from '../../../domain/kicks/kickActivity';
import {
  findKick,
  listDoneKicks,
  listKicks,
  listUnfinishedKicks,
} from '../../../domain/kicks/kickLists';
import { computeStreak } from '../../../domain/progress/streak';
import { selectKicker } from '../../kickerStore';
import { loadStores } from '../../loadStores';

export const RANGES = [
  { startMs: 0, endMs: 2000 },
  { startMs: 3000, endMs: 5000 },
  { startMs: 6000, endMs: 8000 },
];
export const TODAY = '2027-01-07';
export const GOOD_OUTCOME = { result: 'good', distanceYd: 35, hash: 'left' } as const;

const controllers: AbortController[] = [];
afterEach(() => controllers.splice(0).forEach((controller) => controller.abort()));

/** The stand-ins use no timers, so one turn of the event loop ends all work that can proceed. */
export function waitUntilIdle() {
  return setImmediate();
}

export function createGate() {
  let open;
  const promise = new Promise<void>((resolve) => (open = resolve));
  return { promise, open };
}

export async function launchApp(services) {
  const controller = new AbortController();
  controllers.push(controller);
  const stores = await loadStores(services, controller.signal);
  await waitUntilIdle();
  const getDays = () => stores.kicks.getState().days;
  const getConditions = () => ({
    days: getDays(),
    ...stores.device.getState(),
    ...stores.kickers.getState(),
    ...stores.uploads.getState(),
  });
  const listActivities = () =>
    listUnfinishedKicks(getDays()).map((kick) => ({
      kick,
      activity: getActivity(kick, getConditions()),
    }));

  const app = {
    services,
    stores,
    stop: () => controller.abort(),
    listKicks: () => listKicks(getDays()),
    listDoneKicks: () => listDoneKicks(app.listKicks()),
    listUnfinishedKicks: () => listUnfinishedKicks(getDays()),
    listRecordings: () => stores.recordings.getState().recordings,
    listKickers: () => stores.kickers.getState().kickers,
    switchKicker: (index) => stores.kickers.getState().switchKicker(app.listKickers()[index].id),
    getKick: (kickId) => findKick(getDays(), kickId),
    getActivities: () => listActivities().map(({ activity }) => activity),
    describeKicks: () => listActivities().map(describeActivity),
    getErrorCodes: () => app.listUnfinishedKicks().map(({ errorCode }) => errorCode),
    countAnalysesLeft: () => countAnalysesLeft(getConditions()),
    computeStreak: () => computeStreak(app.listDoneKicks(), stores.device.getState().today),
    deleteKick: (kickId) => stores.kicks.getState().deleteKicks([kickId]),
    retryKick: (kickId) => stores.tracking.getState().retryKick(kickId),
    saveAnswers: (changes) => stores.kickers.getState().saveAnswers(changes),
    importRecording: () =>
      stores.recordings.getState().importRecording(services.fileStore.createTemporaryFile()),
    trackRecording: (recordingId, ranges = [RANGES[0]]) =>
      stores.tracking.getState().trackRecording(recordingId, ranges),

    setConsent(hasConsent) {
      const { id, answers } = selectKicker(stores.kickers.getState());
      return stores.kickers.getState().setConsent(id, hasConsent ? answers.level : null);
    },

    restart() {
      app.stop();
      return launchApp(services);
    },

    /** Imports and tracks one kick, and lets it go as far as it can. */
    async analyzeKick() {
      const recording = await app.importRecording();
      const [result] = await app.trackRecording(recording.id);
      await waitUntilIdle();
      return { ...result, recording };
    },
  };
  return app;
}

/** Makes each recording show a kick in each of `ranges`, and end with the last of them. */
export function scriptKicks({ engine, video }, ranges = RANGES) {
  const { contact } = engine.analysis.eventsMs;
  engine.scannedKicks = ranges.map((range) => ({ range, contactMs: range.startMs + contact }));
  video.clipInfo.durationMs = ranges.at(-1).endMs;
}

/** A subscriber who has consented, at noon on `TODAY`. */
export async function installApp(scenario: Scenario = {}, services = createTestServices()) {
  const defaults = { user: 'subscriber', hasConsent: true, now: `${TODAY}T12:00` } as const;
  const addFiles = (kicker) => ({
    ...kicker,
    kicks: kicker.kicks?.map((spec) => ({
      videoUri: services.fileStore.createTemporaryFile(),
      thumbnailUri: services.fileStore.createTemporaryFile('image'),
      ...spec,
    })),
  });
  const otherKickers = scenario.otherKickers?.map(addFiles);
  await applyScenario(services, { ...defaults, ...addFiles(scenario), otherKickers });
  return launchApp(services);
}
