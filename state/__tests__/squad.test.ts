import { inspect } from 'node:util';

import { deleteKicker } from '../removal';
import {
  createGate,
  GOOD_OUTCOME,
  installApp,
  RANGES,
  TODAY,
  waitUntilIdle,
} from './support/testApp';
import { moveKick } from '../tracking/flightEdits';

const KICK = { createdAt: `${TODAY}T09:00`, outcome: GOOD_OUTCOME };

async function installSquad(secondKicker = {}, scenario = {}) {
  const otherKickers = [{ name: 'Quillon', hasConsent: true, ...secondKicker }];
  const app = await installApp({ name: 'Zephyrine', otherKickers, ...scenario });
  const moveToSecondKicker = async (kickId) => {
    await moveKick({ ...app.stores, services: app.services }, kickId, app.listKickers()[1]);
    await waitUntilIdle();
  };
  return { ...app, moveToSecondKicker };
}

describe('moving a kick', () => {
  /** Moves a kick halfway through its upload. */
  async function moveUploadingKick(app) {
    const gate = createGate();
    app.services.mediaStore.gate = gate.promise;
    const { kickId } = await app.analyzeKick();
    await app.moveToSecondKicker(kickId);
    gate.open();
    await waitUntilIdle();
  }

  test('changes only the kicker of a scored kick', async () => {
    const app = await installSquad({ answers: { level: 'youth' } }, { kicks: [KICK] });
    const [kick] = app.listKicks();
    await app.moveToSecondKicker(kick.id);
    expect(app.listKicks()).toEqual([{ ...kick, kickerId: app.listKickers()[1].id }]);
  });

  test('to a kicker without consent stops its upload', async () => {
    const app = await installSquad({ hasConsent: false });
    await moveUploadingKick(app);
    expect(app.getActivities()).toEqual(['needs_consent']);
    expect(app.services.mediaStore.urisByJobId.size).toBe(0);
  });

  test('has an unscored kick scored for its new kicker', async () => {
    const app = await installSquad({ answers: { level: 'youth' } });
    const submitKick = jest.spyOn(app.services.server, 'submitKick');
    await moveUploadingKick(app);
    expect(submitKick.mock.calls[0][2].level).toBe('youth');
  });

  test('to a kicker of its foot settles the foot', async () => {
    const app = await installSquad({ answers: { foot: 'left' } });
    app.services.engine.observedFoot = 'left';
    await app.moveToSecondKicker((await app.analyzeKick()).kickId);
    expect(app.listDoneKicks()).toMatchObject([{ foot: 'left' }]);
  });

  test('to a kicker of the other foot asks for the foot', async () => {
    const app = await installSquad({ answers: { foot: 'left' } });
    await moveUploadingKick(app);
    expect(app.getActivities()).toEqual(['needs_foot']);
  });
});

describe('when a recording moves to another kicker, its unsent kick', () => {
  async function moveRecording() {
    const app = await installSquad({}, { hasConsent: false });
    const { recording } = await app.analyzeKick();
    const { id: kickerId, answers } = app.listKickers()[1];
    await app.stores.recordings.getState().updateRecording(recording.id, { kickerId, answers });
    return { app, recording, kickerId };
  }

  test('follows once it is analysed again', async () => {
    const { app, recording, kickerId } = await moveRecording();
    await app.trackRecording(recording.id);
    await waitUntilIdle();
    expect(app.listKicks()).toMatchObject([{ kickerId, status: 'done' }]);
  });

  test('stays unsent when another kick of the recording is analysed', async () => {
    const { app, recording } = await moveRecording();
    await app.trackRecording(recording.id, [RANGES[1]]);
    await waitUntilIdle();
    expect(app.getActivities()).toEqual(['needs_consent']);
  });
});

test('a kick whose tracking failed follows its recording to a kicker without consent', async () => {
  const app = await installSquad({ hasConsent: false });
  app.services.engine.error = new Error('Inference failed.');
  const { recording } = await app.analyzeKick();
  app.services.engine.error = null;
  const { id: kickerId, answers } = app.listKickers()[1];
  await app.stores.recordings.getState().updateRecording(recording.id, { kickerId, answers });
  await app.trackRecording(recording.id);
  await waitUntilIdle();

  expect(app.services.server.jobsById.size).toBe(0);
  expect(app.listKicks()).toMatchObject([{ kickerId }]);
});

test('the waiting kick of a kicker who is not active is still sent', async () => {
  const app = await installSquad({ kicks: [{ ...KICK, status: 'uploading' }] });
  expect(app.listDoneKicks()).toHaveLength(1);
});

test('deleting a kicker removes what is theirs, and nothing else', async () => {
  const history = { kicks: [KICK], attempts: [KICK] };
  const app = await installSquad(history, history);
  const [first, second] = app.listKickers();
  await app.importRecording();
  await deleteKicker(app.stores, first);

  const { stores, services } = await app.restart();
  const expectedRows = [{ kickerId: second.id }];
  expect(stores.kickers.getState()).toMatchObject({ kickers: [second], activeKickerId: second.id });
  expect(stores.kicks.getState().days).toMatchObject([
    { kicks: expectedRows, attempts: expectedRows },
  ]);
  expect(await services.fileStore.listDirectory('kicks')).toHaveLength(1);
  expect(await services.fileStore.listDirectory('recordings')).toEqual([]);
});

describe('no name', () => {
  const expectNoName = (values) => {
    expect(values.length).toBeGreaterThan(0);
    const text = inspect(values, { depth: null, maxArrayLength: null, maxStringLength: null });
    expect(text).not.toMatch(/Zephyrine|Quillon/);
  };

  test('reaches the server', async () => {
    const app = await installSquad({}, { hasConsent: false });
    const { mediaStore, server } = app.services;
    const methodNames = Object.getOwnPropertyNames(Object.getPrototypeOf(server));
    const spies = [
      ...methodNames.map((name) => jest.spyOn(server, name)),
      jest.spyOn(mediaStore, 'put'),
    ];
    await app.moveToSecondKicker((await app.analyzeKick()).kickId);

    expect(app.listDoneKicks()).toHaveLength(1);
    expectNoName(spies.flatMap((spy) => spy.mock.calls));
  });

  test('reaches the report of a failed kick', async () => {
    const app = await installSquad();
    app.services.engine.error = new Error('Inference failed.');
    await app.analyzeKick();
    expectNoName(app.services.crashReporter.reports);
  });

  test('reaches the report of a damaged roster', async () => {
    const app = await installSquad();
    const { entries } = app.services.keyValueStore;
    entries.set('kickers', entries.get('kickers').replace('"Quillon"', '["Quillon"]'));
    await app.restart();
    expectNoName(app.services.crashReporter.reports);
  });
});
