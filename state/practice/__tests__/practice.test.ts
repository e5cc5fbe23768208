import { setUpPractice, SPOT, startPractice } from './testPractice';
import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { getKickPath } from '../../../repositories/kickFiles';
import { createGate, TODAY, waitUntilIdle } from '../../__tests__/support/testApp';

const FLIGHT = {
  directionDeg: 4.2,
  launchAngleDeg: 35,
  speedMps: 22,
  distanceYd: 35,
  goodFromYd: 40,
  crossingM: { x: 4.5, y: 6 },
  result: 'wide_right',
};
const listEarlierKicks = (count) =>
  Array(count).fill({ createdAt: `${TODAY}T09:00`, overallScore: 80 });

describe('set-up', () => {
  test('says what to change, and then that the whole body is in frame', async () => {
    const { engine, liveCamera, speaker } = await setUpPractice();
    for (const [framing, durationMs] of [
      ['too_close', 1_500],
      ['feet_cut_off', 6_000],
      ['whole_body', 6_000],
    ]) {
      engine.liveState.framing = framing;
      await liveCamera.advanceTime(durationMs);
    }
    expect(speaker.spokenTexts).toEqual([
      'Your feet are cut off. Aim the phone lower.',
      'Your whole body is in frame.',
    ]);
  });

  test('ends by reading back the spot', async () => {
    const app = await setUpPractice();
    await app.startPractice();
    expect(app.speaker.spokenTexts).toEqual(['Kicking from 35 yards, left hash.']);
  });

  test('records nothing', async () => {
    const app = await setUpPractice();
    await app.strikeKick();
    expect(app.liveCamera.recordingCount).toBe(0);
    expect(app.listKicks()).toEqual([]);
  });
});

describe('a kick', () => {
  test('becomes an ordinary scored kick of the practice', async () => {
    const app = await startPractice();
    await app.strikeKick();
    const practiceId = await app.endPractice();
    expect(app.listKicks()).toMatchObject([{ status: 'done', practiceId, spot: SPOT }]);
  });

  test('is cut from its segment at the range that detection gave', async () => {
    const app = await startPractice();
    await app.strikeKick();
    expect(await app.fileStore.readText(getKickPath(app.listKicks()[0].id, 'video'))).toBe(
      'segment 1 from 2500 to 9900 ms from 1500 to 5900 ms',
    );
  });

  test('is analysed with the measured tilt and lens, and the distance', async () => {
    const app = await startPractice();
    const analyzeClip = jest.spyOn(app.engine, 'analyzeClip');
    app.liveCamera.verticalFovDeg = 62;
    app.gravity.setAngle(3, 8);
    await app.strikeKick();
    expect(analyzeClip.mock.calls[0][1]).toMatchObject({
      camera: { rollDeg: 3, pitchDeg: 8, verticalFovDeg: 62 },
      distanceYd: SPOT.distanceYd,
    });
  });

  test('from the front camera is analysed with that lens’s tilt', async () => {
    const app = await setUpPractice();
    await app.stores.preferences.getState().setCameraFacing('front');
    await app.startPractice();
    await waitUntilIdle();
    app.gravity.setAngle(3, -8);
    await app.strikeKick();
    expect(app.listKicks()[0].camera).toMatchObject({ rollDeg: -3, pitchDeg: 8 });
  });

  test('is announced with no signal', async () => {
    const app = await startPractice({ isOnline: false });
    app.engine.analysis.flight = FLIGHT;
    await app.strikeKick();
    expect(app.speaker.spokenTexts.at(-1)).toMatch(/^Wide right\. 4 degrees right\./);
  });

  test('is shown but not spoken with speech off', async () => {
    const app = await startPractice();
    await app.stores.preferences.getState().setSpeechOn(false);
    await app.strikeKick();
    expect(app.speaker.spokenTexts).toEqual([]);
    expect(app.getAnnouncement().kind).toBe('kick');
  });

  test('is filmed while the previous one is analysed', async () => {
    const app = await startPractice();
    const gate = createGate();
    Object.assign(app.engine, {
      gate: gate.promise,
      analysis: { ...app.engine.analysis, flight: FLIGHT },
    });
    await app.strikeKick();
    await app.strikeKick();
    gate.open();
    await waitUntilIdle();
    expect(app.speaker.spokenTexts.slice(-2)).toEqual([
      expect.stringMatching(/^Kick 1\. Wide/),
      expect.stringMatching(/^Wide/),
    ]);
  });

  test('stays on screen while the kicker fetches the ball', async () => {
    const app = await startPractice();
    await app.strikeKick();
    app.engine.liveState.framing = 'too_far';
    await app.liveCamera.advanceTime(10_000);
    expect(app.getAnnouncement().kind).toBe('kick');
  });
});

test('a practice swing leaves nothing, and neither does its practice', async () => {
  const app = await startPractice();
  app.engine.error = new ClipRefusedError('no_ball');
  await app.strikeKick();
  expect(await app.endPractice()).toBeNull();
  expect(app.fileStore.files.size).toBe(0);
  expect(app.stores.kicks.getState().days).toMatchObject([{ kicks: [], practices: [] }]);
});

test('a doubtful kick is kept as a recording of the practice', async () => {
  const app = await startPractice();
  app.engine.error = new ClipRefusedError('body_not_visible');
  await app.strikeKick();
  expect(app.speaker.spokenTexts.at(-1)).toMatch(/^Whole body not visible/);
  expect(app.listRecordings()).toMatchObject([{ practiceId: await app.endPractice(), spot: SPOT }]);
});

test('stopping is suggested once, at the safe count', async () => {
  const app = await startPractice({ answers: { level: 'youth' }, kicks: listEarlierKicks(23) });
  for (let count = 0; count < 3; count += 1) await app.strikeKick();
  expect(app.speaker.spokenTexts.filter((text) => text.includes('stop'))).toEqual([
    'That’s 25 kicks today, enough for your level. Time to stop.',
  ]);
});

test.each([true, false])('the daily limit stops the practice (online: %s)', async (isOnline) => {
  const app = await startPractice({ isOnline, kicks: listEarlierKicks(59) });
  await app.strikeKick();
  expect(app.speaker.spokenTexts.at(-1)).toBe('Practice paused. Daily limit reached.');
  expect(app.listTemporaryPaths()).toEqual([]);
});

describe('with two analyses left and two movements queued', () => {
  /** Resolves once the first is announced. The second stays in analysis until `gate` opens. */
  async function analyzeFirstMovement() {
    const app = await startPractice({ kicks: listEarlierKicks(58) });
    const [firstGate, gate] = [createGate(), createGate()];
    app.engine.gate = firstGate.promise;
    await app.strikeKick();
    await app.strikeKick();
    app.engine.gate = gate.promise;
    firstGate.open();
    await waitUntilIdle();
    return { app, gate };
  }

  test('a practice swing does not reach the daily limit', async () => {
    const { app, gate } = await analyzeFirstMovement();
    app.engine.error = new ClipRefusedError('no_ball');
    gate.open();
    await waitUntilIdle();
    expect(app.getPauseReason()).toBeNull();
  });

  test('the daily limit is announced after the last kick’s feedback', async () => {
    const { app, gate } = await analyzeFirstMovement();
    gate.open();
    await waitUntilIdle();
    expect(app.speaker.spokenTexts.slice(-2)).toEqual([
      expect.stringMatching(/^Kick 2\./),
      'Practice paused. Daily limit reached.',
    ]);
  });
});

test('an hour needs no more temporary files or frames than six minutes', async () => {
  const app = await startPractice();
  const usages = [];
  for (let minute = 1; minute <= 60; minute += 1) {
    if (minute % 2 === 1) await app.strikeKick();
    app.engine.liveState.activity = minute % 3 === 0 ? 'idle' : 'person_in_view';
    await app.liveCamera.advanceTime(60_000);
    usages.push({
      fileCount: app.listTemporaryPaths().length,
      frameCount: app.liveCamera.unreleasedFrameCount,
    });
  }
  expect(app.listDoneKicks()).toHaveLength(30);
  expect(usages).toEqual(Array(60).fill({ fileCount: 2, frameCount: 0 }));
});
