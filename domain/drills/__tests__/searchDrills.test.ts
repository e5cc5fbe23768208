import { CHOICES } from '../../../components/questionnaire/questions';
import { TEST_ANSWERS } from '../../../dev/testing/testAnswers';
import { CHECK_KEYS, FEET, KICK_STYLES, MAIN_ISSUES } from '../../../schemas/terms';
import { RESULT_LABELS } from '../../kicks/outcomeWording';
import { FAULTS } from '../../observations/faults';
import { generateWeeks } from '../../plan/generateWeeks';
import { ANGLE_LABELS, CHECK_LABELS } from '../../scoring/checkWording';
import { describeVerdict } from '../../scoring/verdictWording';
import { getCorrectiveDrillId } from '../correctiveDrill';
import { DRILLS } from '../library';
import { searchDrills } from '../searchDrills';
import { SEARCH_TOPICS } from '../searchTopics';
import { getMissType, USUAL_CAUSES } from '../usualCauses';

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

test.each(CHECK_KEYS)('the label of %s lists its corrective drills first', (checkKey) => {
  const expectedIds = new Set(
    KICK_STYLES.flatMap((style) => [
      getCorrectiveDrillId(checkKey, 'low', style),
      getCorrectiveDrillId(checkKey, 'high', style),
    ]),
  );
  const firstIds = searchIds(CHECK_LABELS[checkKey]).slice(0, expectedIds.size);
  expect(new Set(firstIds)).toEqual(expectedIds);
});

describe.each(CHECK_KEYS)('a fault in %s', (checkKey) => {
  test.each(['low', 'high'])('finds its corrective drills by the wording of %s', (verdict) => {
    const expectedIds = KICK_STYLES.map((style) => getCorrectiveDrillId(checkKey, verdict, style));
    expect(searchIds(describeVerdict(checkKey, verdict))).toEqual(
      expect.arrayContaining(expectedIds),
    );
  });
});

test.each(FAULTS)('the AI coach’s fault $title finds its drills', ({ title, drillIds }) => {
  expect(searchIds(title)).toEqual(expect.arrayContaining(Object.values(drillIds)));
});

test.each(Object.values(ANGLE_LABELS))('the angle label %j finds drills', (label) => {
  expect(searchIds(label)).not.toEqual([]);
});

describe.each([
  ['soccer', 'soccer'],
  [CHOICES.style.soccer.label, 'soccer'],
  [CHOICES.style.straight_on.label, 'straight_on'],
  ['straight on', 'straight_on'],
])('the style query %j', (query, style) => {
  test('lists that style’s own drills first', () => {
    const expectedDrills = DRILLS.filter(({ styles }) => styles.join() === style);
    expect(searchDrills(query, null).slice(0, expectedDrills.length)).toEqual(expectedDrills);
  });

  test('excludes the other style’s drills, also beside another word', () => {
    const drills = searchDrills(`${query} hips`, null);
    expect(drills).not.toEqual([]);
    expect(drills.filter(({ styles }) => !styles.includes(style))).toEqual([]);
  });
});

describe.each(MAIN_ISSUES)('the main problem %s', (mainIssue) => {
  test.each(['label', 'description'])('finds its week 1 drill first by its %s', (field) => {
    const [firstWeek] = generateWeeks({ ...TEST_ANSWERS, style: 'soccer', mainIssue });
    expect(searchIds(CHOICES.mainIssue[mainIssue][field])[0]).toBe(firstWeek.drillId);
  });
});

test.each(['wide_left', 'wide_right', 'short'])(
  'the label of %s finds the drills for its usual causes, for each foot and style',
  (result) => {
    const expectedIds = FEET.flatMap((foot) =>
      Object.values(USUAL_CAUSES[getMissType(result, foot)]).flat(),
    ).map(({ drillId }) => drillId);
    expect(searchIds(RESULT_LABELS[result])).toEqual(expect.arrayContaining(expectedIds));
  },
);

test('a partly typed topic finds its drills', () => {
  expect(searchIds('accur').sort()).toEqual(searchIds('accuracy').sort());
});

test('every topic names only drills of the library', () => {
  const topicDrillIds = SEARCH_TOPICS.flatMap(({ drillIds }) => drillIds);
  expect(DRILLS.map(({ id }) => id)).toEqual(expect.arrayContaining(topicDrillIds));
});
