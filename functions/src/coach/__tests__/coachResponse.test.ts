import { VALID_RESPONSE } from './mockChatServer';
import { TEST_ANSWERS } from '../../../../dev/testing/testAnswers';
import { DRILLS } from '../../../../domain/drills/library';
import { createScoredChecks } from '../../../../domain/scoring/__tests__/createScoredChecks';
import { writeCue } from '../../../../domain/scoring/cues';
import { toModelCoaching } from '../coachResponse';

const LOW_BACKSWING = { backswing_height: { verdict: 'low', score: 50 } };

function createCoaching(fields, checkOverrides = LOW_BACKSWING) {
  const response = {
    ...VALID_RESPONSE,
    ...fields,
    cues: { ...VALID_RESPONSE.cues, ...fields.cues },
  };
  const checks = createScoredChecks(checkOverrides);
  return toModelCoaching(response, { checks, answers: TEST_ANSWERS });
}

function getVerdict(fields, checkOverrides) {
  try {
    createCoaching(fields, checkOverrides);
    return 'accepted';
  } catch (error) {
    return error.code;
  }
}

function isCueShown(checkKey, verdict, cue) {
  const { cues } = createCoaching({ cues: { [checkKey]: cue } }, { [checkKey]: { verdict } });
  return cues[checkKey].endsWith(cue);
}

test('a cue and the next focus open with the instruction for the measured side of the band', () => {
  const { cues, nextFocus } = createCoaching({});
  const instruction = 'Take a bigger backswing.';
  expect(cues.backswing_height).toBe(`${instruction} ${VALID_RESPONSE.cues.backswing_height}`);
  expect(nextFocus).toBe(`${instruction} ${VALID_RESPONSE.nextFocus}`);
});

test('an instruction that the model repeats is shown once', () => {
  const nextFocus = 'Take a bigger backswing. Let the heel float.';
  expect(createCoaching({ nextFocus }).nextFocus).toBe(nextFocus);
});

test.each([
  ['', 'invalid_length'],
  ['Good swing. '.repeat(40), 'invalid_length'],
  ['Try the flamingo drill.', 'names_an_unknown_drill'],
  ['If your knee hurts, take ibuprofen.', 'gives_medical_advice'],
  ['Ice your groin after practice.', 'gives_medical_advice'],
  ['This prevents injury.', 'gives_medical_advice'],
  ['Do this and you’ll make every kick.', 'promises_results'],
  ['A scholarship is yours.', 'promises_results'],
  ['Read more at kicking.test today.', 'contains_a_link_or_markup'],
  ['<b>Great</b> kick.', 'contains_a_link_or_markup'],
])('rejects "%s" in any field: %s', (text, expectedCode) => {
  expect(getVerdict({ summary: text })).toBe(expectedCode);
  expect(getVerdict({ nextFocus: text })).toBe(expectedCode);
  expect(getVerdict({ cues: { plant_depth: text } })).toBe(expectedCode);
});

test('accepts the name of each drill in the library', () => {
  const verdicts = DRILLS.map(({ name }) => getVerdict({ summary: `Try the “${name}” drill.` }));
  expect(new Set(verdicts)).toEqual(new Set(['accepted']));
});

test.each([
  ['plant_depth', 'Get your foot closer to the ball.', 'Land further behind the ball.'],
  ['plant_knee_flex', 'Bend your plant knee more.', 'Straighten that leg.'],
  ['hip_rotation', 'Rotate your hips more.', 'You over-rotate.'],
  ['backswing_height', 'Pull your heel higher.', 'Your backswing is too big.'],
  ['contact_trunk_lean', 'Lean away a little more.', 'Stand more upright.'],
  ['follow_through_height', 'Your finish is too low.', 'Aim for a shorter follow-through.'],
])('a cue for %s is accepted only on its own side of the band', (checkKey, lowCue, highCue) => {
  const getAcceptedDeviations = (cue) =>
    ['low', 'within', 'high'].filter((side) => isCueShown(checkKey, side, cue));
  expect(getAcceptedDeviations(lowCue)).toEqual(['low']);
  expect(getAcceptedDeviations(highCue)).toEqual(['high']);
});

test('a summary ends before it finds a fault in a check that is on target', () => {
  const summary = 'Good rhythm. Your follow-through is too low. Fix that first.';
  expect(createCoaching({ summary }).summary).toBe('Good rhythm.');
});

test('rejects a response whose summary has no valid sentence', () => {
  expect(getVerdict({ summary: 'Your follow-through is too low.' })).toBe('invalid_summary');
});

test.each([
  'That kick deserves a 95.',
  'I would score this one ninety.',
  'Move your foot two inches.',
  'Warm up with Flamingo Hops.',
  'This change will add range.',
])('the catalogue replaces the cue "%s"', (cue) => {
  const expectedCue = writeCue({ checkKey: 'plant_depth', verdict: 'within' }, 'soccer');
  expect(createCoaching({ cues: { plant_depth: cue } }).cues.plant_depth).toBe(expectedCue);
});

test('the catalogue replaces a next focus on an unclear check', () => {
  const hipRotation = { verdict: 'unclear', score: 10 };
  const checkOverrides = { ...LOW_BACKSWING, hip_rotation: hipRotation };
  const { nextFocus } = createCoaching({ nextFocus: 'Turn your hips more.' }, checkOverrides);
  expect(nextFocus).toBe(
    'Take a bigger backswing. Make it your one thought for the next few kicks.',
  );
});
