import { LIVE_KICK, startPractice } from './testPractice';
import { TODAY, waitUntilIdle } from '../../__tests__/support/testApp';

async function startSquadPractice(secondKicker = {}) {
  const app = await startPractice({ otherKickers: [{ hasConsent: true, ...secondKicker }] });
  return { ...app, switchKicker: (index) => app.switchKicker(index).then(waitUntilIdle) };
}

test('a kick after a switch has the new kicker and their foot', async () => {
  const app = await startSquadPractice({ answers: { foot: 'left' } });
  await app.switchKicker(1);
  await app.strikeKick();
  expect(app.listDoneKicks()).toMatchObject([{ kickerId: app.listKickers()[1].id, foot: 'left' }]);
});

test('a kick that is in the air at a switch stays with the previous kicker', async () => {
  const app = await startSquadPractice();
  app.engine.liveKicks.push(LIVE_KICK);
  await app.liveCamera.advanceTime(LIVE_KICK.contactMs + 1_000);
  await app.switchKicker(1);

  expect(app.listKicks()).toMatchObject([{ kickerId: app.listKickers()[0].id }]);
  expect(app.speaker.spokenTexts.at(-1)).toMatch(/^Previous kicker\./);
  expect(app.getFeedback().kickCount).toBe(0);
});

test('a kicker without consent is not filmed until they have it', async () => {
  const app = await startSquadPractice({ hasConsent: false });
  await app.switchKicker(1);
  expect([app.getPauseReason(), app.liveCamera.recordingCount]).toEqual(['needs_consent', 1]);

  const { setConsent } = app.stores.kickers.getState();
  await setConsent(app.listKickers()[1].id, 'high_school', { coversPractice: true });
  await waitUntilIdle();
  expect([app.getPauseReason(), app.liveCamera.recordingCount]).toEqual([null, 2]);
});

test('each kicker has their own count and focus', async () => {
  const app = await startSquadPractice();
  app.engine.analysis.measured.plant_depth = 40;
  const listFeedback = async () => {
    const announcements = [];
    for (let count = 0; count < 4; count += 1) {
      await app.strikeKick();
      announcements.push(app.getAnnouncement());
    }
    return announcements;
  };
  const expectedAnnouncements = await listFeedback();
  expect(expectedAnnouncements.at(-1).feedback.remark).not.toBeNull();

  await app.switchKicker(1);
  expect(await listFeedback()).toEqual(expectedAnnouncements);
});

test('the safe count is that of the kicker who is up', async () => {
  const kicks = Array(25).fill({ createdAt: `${TODAY}T09:00` });
  const app = await startSquadPractice({ answers: { level: 'youth' }, kicks });
  await app.switchKicker(1);
  expect(app.getFeedback().restAdvice).toMatch(/25 kicks today/);

  await app.switchKicker(0);
  await app.strikeKick();
  expect(app.getFeedback().restAdvice).toBeNull();
});
