import fc from 'fast-check';

import { createObservedKick } from './createObservedKick';
import { observationSchema } from '../../../schemas/observation';
import { OBSERVATION_CATALOGUE } from '../catalogue';
import { createObservations } from '../createObservations';

function listKeptIds(ids, kickFields) {
  const selections = ids.map((id) => ({ id, tMs: 1_640 }));
  return createObservations(selections, createObservedKick(kickFields)).map(({ id }) => id);
}

test.each([
  ['youth', 'Watch your foot hit the ball. Count “one” before you look up.'],
  ['college', 'Keep your eyes on the spot until the ball has gone.'],
])('level %s gets its own cue', (level, cue) => {
  const selection = { id: 'head_up_early', tMs: 1_640 };
  expect(createObservations([selection], createObservedKick({ level }))).toMatchObject([{ cue }]);
});

test.each([
  ['falling_away', { verdicts: { contact_trunk_lean: 'within' } }],
  ['falling_away', { verdicts: { contact_trunk_lean: 'low' } }],
  ['balanced_finish', { verdicts: { contact_trunk_lean: 'high' } }],
  ['swing_across_body', { verdicts: { hip_rotation: 'low' } }],
  ['swing_at_target', { verdicts: { follow_through_height: 'low' } }],
  ['plant_too_close', { style: 'straight_on' }],
  ['settled_stance', { firstStepMs: null }],
])('%s is dropped for %j, and the other selection stays', (id, kickFields) => {
  expect(listKeptIds([id, 'ankle_locked'], kickFields)).toEqual(['ankle_locked']);
});

test.each(['high', 'unclear'])('falling_away stands beside a lean that is %s', (verdict) => {
  const kickFields = { verdicts: { contact_trunk_lean: verdict } };
  expect(listKeptIds(['falling_away'], kickFields)).toEqual(['falling_away']);
});

test.each(['head_up_early', 'head_stays_down'])('%s after head_up_early is dropped', (id) => {
  expect(listKeptIds(['head_up_early', id])).toEqual(['head_up_early']);
});

test.each([
  ['swing_across_body', 1_900, 1_900],
  ['swing_across_body', 9_000, 2_400],
  ['head_up_early', 1_300, 1_640],
  ['curved_approach', 0, 400],
])('%s at %i ms is shown at %i ms', (id, tMs, expectedMs) => {
  expect(createObservations([{ id, tMs }], createObservedKick())[0].tMs).toBe(expectedMs);
});

test('any selections give at most two valid observations, in the clip and in catalogue words', () => {
  const ids = OBSERVATION_CATALOGUE.map(({ id }) => id);
  const selection = fc.record({
    id: fc.oneof(fc.constantFrom(...ids), fc.string()),
    tMs: fc.double({ noNaN: true }),
    cue: fc.string(),
  });
  const property = fc.property(fc.array(selection), fc.integer(), (selections, firstStepMs) => {
    const kick = createObservedKick({ firstStepMs });
    const observations = createObservations(selections, kick);
    expect(observations.length).toBeLessThanOrEqual(2);
    for (const { id, title, cue, tMs } of observationSchema.array().parse(observations)) {
      expect(OBSERVATION_CATALOGUE[ids.indexOf(id)]).toMatchObject({ title, olderCue: cue });
      expect(tMs).toBeLessThanOrEqual(kick.lastFrameMs);
    }
  });
  fc.assert(property, { seed: 1 });
});
