import { installApp, waitUntilIdle } from '../../__tests__/support/testApp';
import { createPracticeStores } from '../practiceStore';

export const SPOT = { distanceYd: 35, hash: 'left' } as const;
/** In the time of its segment. */
export const LIVE_KICK = {
  contactMs: 6_000,
  range: { startMs: 4_000, endMs: 8_400 },
  isLikely: true,
};

/** A practice in set-up, with a running camera. */
export async function setUpPractice(scenario = {}, appServices = undefined) {
  const app = await installApp(scenario, appServices);
  const { services, stores } = app;
  const { engine, fileStore, liveCamera } = services;
  for (const { id, consent } of stores.kickers.getState().kickers) {
    if (consent)
      await stores.kickers.getState().setConsent(id, consent.level, { coversPractice: true });
  }
  const { practice, feedback } = createPracticeStores({ ...stores, services }, SPOT);
  practice.getState().connectCamera(liveCamera);
  await waitUntilIdle();

  return {
    ...app,
    ...services,
    ...practice.getState(),
    getPauseReason: () => practice.getState().pauseReason,
    getFeedback: () => feedback.getState(),
    getAnnouncement: () => feedback.getState().announcement,
    listTemporaryPaths: () =>
      [...fileStore.files.keys()].filter((path) => !path.startsWith('kicks/')),

    /** Lasts until the kick is reported and the next segment has started. */
    async strikeKick() {
      engine.liveKicks.push(LIVE_KICK);
      while (engine.liveKicks.length > 0) await liveCamera.advanceTime(200);
    },
  };
}

export async function startPractice(scenario = {}, appServices = undefined) {
  const app = await setUpPractice(scenario, appServices);
  await app.startPractice();
  await waitUntilIdle();
  app.speaker.spokenTexts.length = 0;
  return app;
}
