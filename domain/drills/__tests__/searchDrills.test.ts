import { DRILLS } from '../library';
import { searchDrills } from '../searchDrills';

function searchIds(query, phase = null) {
  return searchDrills(query, phase).map(({ id }) => id);
}

test.each(['', '   ', '“”'])('the blank query %j lists the whole library', (query) => {
  expect(searchDrills(query, null)).toEqual(DRILLS);
});

test('each drill is the first result for its own name', () => {
  expect(DRILLS.map(({ name }) => searchIds(name)[0])).toEqual(DRILLS.map(({ id }) => id));
});

test.each([
  ['upper case', 'ONE-STEP'],
  ['composed accents', 'óne-stép'],
  ['decomposed accents', 'one-ste\u0301p'],
  ['stray spaces', '  one \u00a0 step\n'],
  ['an en dash', 'one–step'],
  ['curly quotes', '“one-step”'],
  ['a full stop', 'One step.'],
])('a query with %s gives the plain query’s results', (_, query) => {
  expect(searchIds(query)).toEqual(searchIds('one step'));
  expect(searchIds(query)[0]).toBe('one_step_kicks');
});

test.each(["holder's cue", 'holder’s cue', 'holders cue'])(
  '%j matches whatever the apostrophe',
  (query) => {
    expect(searchIds(query)).toEqual(['go_on_the_catch']);
  },
);

test.each([
  ['onestep', 'one_step_kicks'],
  ['back swing', 'compact_backswing'],
  ['pendu', 'pendulum_swings'],
  ['resistance', 'band_knee_drive'],
  ['bench swings', 'bench_swings'],
])('%j finds %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('a term does not match the middle of a word', () => {
  expect(searchIds('endulum')).toEqual([]);
});

test('a query in another script matches nothing', () => {
  expect(searchIds('キック')).toEqual([]);
});

test('the phase narrows a query', () => {
  expect(searchIds('fence', 'drive_step')).toEqual(['firm_plant_leg']);
});
