import fc from 'fast-check';

import { createScoredChecks } from './createScoredChecks';
import { kickResultSchema } from '../../../schemas/result';
import { CHECK_KEYS, KICK_STYLES, LEVELS, MAIN_ISSUES } from '../../../schemas/terms';
import { findDrill } from '../../drills/library';
import { rankChecks, writeCue } from '../cues';
import { createKickResult } from '../kickResult';
import { scoreChecks } from '../scoreChecks';

const ANSWERS = { style: 'soccer', mainIssue: 'accuracy' };
const UNCLEAR_HIP = {
  hip_rotation: { verdict: 'unclear', score: 5, unclearReason: 'joints_missing' },
};
const LOW_FINISH = { follow_through_height: { verdict: 'low', score: 70 } };

function getRankedKeys(overrides, mainIssue = 'accuracy') {
  return rankChecks(createScoredChecks(overrides), mainIssue).map(({ checkKey }) => checkKey);
}

function writeCoaching(overrides) {
  return createKickResult(createScoredChecks(overrides), ANSWERS).coaching;
}

test('the lowest score ranks first', () => {
  const rankedKeys = getRankedKeys({ ...LOW_FINISH, backswing_height: { score: 90 } });
  expect(rankedKeys.slice(0, 2)).toEqual(['follow_through_height', 'backswing_height']);
});

test('the main problem decides between equal scores', () => {
  const overrides = { ...LOW_FINISH, plant_depth: { verdict: 'low', score: 70 } };
  expect(getRankedKeys(overrides, 'accuracy')[0]).toBe('plant_depth');
  expect(getRankedKeys(overrides, 'distance')[0]).toBe('follow_through_height');
});

test('an unclear check ranks last, even with the lowest score', () => {
  expect(getRankedKeys(UNCLEAR_HIP).at(-1)).toBe('hip_rotation');
});

test('the summary and the next focus name the worst fault', () => {
  const { summary, nextFocus } = writeCoaching({ ...UNCLEAR_HIP, ...LOW_FINISH });
  expect(summary).toContain('most to gain from your follow-through height');
  expect(nextFocus).toMatch(/^Finish higher\./);
});

test('when only an unclear check scores badly, the kicker is asked to change nothing', () => {
  const { summary, nextFocus } = writeCoaching(UNCLEAR_HIP);
  expect(summary).toContain('nothing clear to change');
  expect(nextFocus).toMatch(/^Keep /);
});

test('the summary does not name an unclear check', () => {
  expect(writeCoaching(UNCLEAR_HIP).summary).not.toContain('hip turn');
});

test('the cue of an unclear check gives the reason', () => {
  const check = { checkKey: 'plant_depth', verdict: 'unclear', unclearReason: 'ball_missing' };
  expect(writeCue(check, 'soccer')).toBe('No ball was seen. This check is measured from the ball.');
});

test('a kick with no fault is told so', () => {
  expect(writeCoaching({}).summary).toContain('Every check is on target');
});

test('each check, side and style has a cue of its own', () => {
  const cues = CHECK_KEYS.flatMap((checkKey) =>
    ['low', 'within', 'high'].flatMap((verdict) =>
      KICK_STYLES.map((style) => writeCue({ checkKey, verdict }, style)),
    ),
  );
  expect(new Set(cues).size).toBe(36);
});

test('any measurements give a valid result whose drills exist', () => {
  const valueArbitrary = fc.double({ min: -360, max: 360, noNaN: true });
  const property = fc.property(
    fc.record(Object.fromEntries(CHECK_KEYS.map((checkKey) => [checkKey, valueArbitrary]))),
    fc.record({
      level: fc.constantFrom(...LEVELS),
      style: fc.constantFrom(...KICK_STYLES),
      mainIssue: fc.constantFrom(...MAIN_ISSUES),
    }),
    (measured, answers) => {
      const checks = scoreChecks({ measured }, answers);
      const result = createKickResult(checks, answers);

      expect(kickResultSchema.parse(result)).toEqual(result);
      expect(result.checks.filter(({ drillId }) => !findDrill(drillId))).toEqual([]);
      expect(result.hasProvisionalBands).toBe(answers.style === 'straight_on');
    },
  );
  fc.assert(property, { seed: 1 });
});
