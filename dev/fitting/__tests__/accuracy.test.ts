// The engine, with its committed fit, on landmarks that the fit has never read.
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { scoreChecks } from '../../../domain/scoring/scoreChecks';
import verdictMargin from '../../../domain/scoring/verdictMargin.json';
import { correctKick } from '../../../engine/checks/correctKick';
import { measureChecks } from '../../../engine/checks/measureChecks';
import legModel from '../../../engine/estimators/fitted/legModel.json';
import { assignSides } from '../../../engine/kick/assignSides';
import { examineTrack } from '../../../engine/kick/examineCandidate';
import { MIN_KICK_EVIDENCE } from '../../../engine/kick/kickEvidence';
import { CHECK_KEYS } from '../../../schemas/terms';
import { createRecord } from '../../../utils/createRecord';
import { computeMean } from '../../../utils/statistics';
import { DATA_DIRECTORY, readDatasetPart, splitHeldOut } from '../dataset/datasetFiles';
import { labelRenderedKick } from '../examples/LabelledKick';
import { scoreLegs } from '../scoreLegs';
import { scoreCheck, scoreVerdicts } from '../scoreTrials';

/** As far from contact as the sparse pass often is. */
const CANDIDATE_OFFSET_MS = 50;
const CONTACT_MS = 5000;

function analyzeTrack({ track: storedTrack, truth, ballBase = null }) {
  const track = storedTrack.map((sample) => ({ ...sample, tMs: sample.tMs + CONTACT_MS }));
  const { match, eventsMs, evidence } = examineTrack({
    track,
    match: { contactMs: CONTACT_MS + CANDIDATE_OFFSET_MS, timeScale: 1 },
  });
  const kick = { foot: match.foot, eventsMs, frames: assignSides(track, match), rollErrorDeg: 0.4 };
  const checks = measureChecks(correctKick(kick), { base: ballBase, isMissing: false });
  const estimates = createRecord(CHECK_KEYS, (checkKey) => ({
    value: checks.measured[checkKey],
    error: checks.evidence[checkKey].expectedError,
  }));
  return { ...kick, truth, checks, estimates, isAccepted: evidence >= MIN_KICK_EVIDENCE };
}

function computeShare(items, isCounted) {
  return computeMean(items.map((item) => Number(isCounted(item))));
}

describe('held-out rendered kicks', () => {
  const { heldOut } = splitHeldOut(readDatasetPart('renderedKicks'));
  const results = heldOut.map(analyzeTrack);
  const trials = results.filter(({ isAccepted }) => isAccepted);

  test.each([
    ['style', 'soccer'],
    ['style', 'straight_on'],
    ['approach', 'one_step'],
    ['approach', 'no_step'],
  ])('of %s %s are accepted, with the right foot', (key, value) => {
    const group = results.filter(({ truth }) => truth[key] === value);
    expect(
      computeShare(group, ({ isAccepted, foot }) => isAccepted && foot === 'right'),
    ).toBeGreaterThan(0.85);
  });

  test.each([
    ['contact', 0.93],
    ['drive_step', 0.85],
  ])('have %s within 34 ms', (eventKey, minShare) => {
    const isNear = ({ eventsMs, truth }) =>
      Math.abs(eventsMs[eventKey] - CONTACT_MS - truth.eventsMs[eventKey]) <= 34;
    expect(computeShare(trials, isNear)).toBeGreaterThan(minShare);
  });

  test('have a third fewer misplaced kicking ankles once the legs are corrected', () => {
    const [before, after] = [undefined, legModel].map(
      (model) => scoreLegs(heldOut.map((kick) => labelRenderedKick(kick, model))).kickingAnkle,
    );
    expect(after / before).toBeLessThan(2 / 3);
  });

  describe.each([
    ['plant_depth', 10],
    ['plant_knee_flex', 7],
    ['hip_rotation', 6],
    ['backswing_height', 7],
    ['contact_trunk_lean', 3],
    ['follow_through_height', 11],
  ])('%s', (checkKey, maxMeanError) => {
    const { meanError, constantGuessError, correlation, coverage } = scoreCheck(trials, checkKey);

    test(`errs by under ${maxMeanError}, which a constant guess does not`, () => {
      expect(meanError).toBeLessThan(maxMeanError);
      expect(constantGuessError).toBeGreaterThan(maxMeanError);
    });

    test('follows the true value', () => {
      expect(correlation).toBeGreaterThan(0.7);
    });

    test('is within twice its stated error', () => {
      expect(coverage).toBeGreaterThan(0.8);
    });
  });

  test('get a verdict on most checks, and seldom a wrong one', () => {
    const { givenShare, correctShare } = scoreVerdicts(trials, verdictMargin.errorFraction);
    expect(givenShare).toBeGreaterThan(0.7);
    expect(correctShare).toBeGreaterThan(0.88);
  });
});

test('no held-out run, march or other movement is a kick', () => {
  const { heldOut } = splitHeldOut(readDatasetPart('renderedNonKicks'));
  expect(heldOut.filter((item) => analyzeTrack(item).isAccepted).map(({ name }) => name)).toEqual(
    [],
  );
});

// The form networks have seen no real kick.
describe.each(['field_goal_holder', 'field_goal_stand'])('the trained kicker of %s', (clipName) => {
  const { checks } = analyzeTrack(
    readDatasetPart('realKicks').find(({ name }) => name === clipName),
  );
  const scoredChecks = scoreChecks(checks, { level: 'high_school', style: 'soccer' });

  test('has a plausible plant knee', () => {
    expect(checks.measured.plant_knee_flex).toBeGreaterThan(15);
    expect(checks.measured.plant_knee_flex).toBeLessThan(55);
  });

  test('gets no correction of the lean', () => {
    const { verdict } = scoredChecks.find(({ checkKey }) => checkKey === 'contact_trunk_lean');
    expect(['within', 'unclear']).toContain(verdict);
  });

  test('gets at least three verdicts', () => {
    expect(
      scoredChecks.filter(({ verdict }) => verdict !== 'unclear').length,
    ).toBeGreaterThanOrEqual(3);
  });
});

test('the dataset takes at most 8 MB', () => {
  const sizes = readdirSync(DATA_DIRECTORY).map(
    (fileName) => statSync(join(DATA_DIRECTORY, fileName)).size,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(8e6);
});
