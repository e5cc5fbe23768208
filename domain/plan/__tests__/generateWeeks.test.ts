import fc from 'fast-check';

import { planSchema } from '../../../schemas/plan';
import { DAYS_PER_WEEK, MAKE_RANGE_YD } from '../../../schemas/profile';
import { FEET, KICK_STYLES, LEVELS, MAIN_ISSUES, PHASES } from '../../../schemas/terms';
import { getDrill } from '../../drills/library';
import { generateWeeks } from '../generateWeeks';
import { SAFE_WEEKLY_KICK_COUNTS } from '../volume';

const answersArbitrary = fc.record({
  foot: fc.constantFrom(...FEET),
  level: fc.constantFrom(...LEVELS),
  style: fc.constantFrom(...KICK_STYLES),
  makeRangeYd: fc.integer(MAKE_RANGE_YD),
  mainIssue: fc.constantFrom(...MAIN_ISSUES),
  daysPerWeek: fc.integer(DAYS_PER_WEEK),
});

function assertForAnswers(assertion) {
  fc.assert(fc.property(answersArbitrary, assertion), { seed: 12 });
}

function assertForWeeks(assertion, overrides = {}) {
  assertForAnswers((answers) => {
    generateWeeks({ ...answers, ...overrides }).forEach((week) => assertion(week, answers));
  });
}

test('any answers give 12 valid weeks', () => {
  assertForAnswers((answers) => {
    expect(planSchema.shape.weeks.parse(generateWeeks(answers))).toHaveLength(12);
  });
});

test('equal answers give equal weeks', () => {
  assertForAnswers((answers) => {
    expect(generateWeeks({ ...answers })).toEqual(generateWeeks(answers));
  });
});

test.each([
  ['accuracy', 'Plant-foot placement'],
  ['distance', 'Load the leg'],
  ['consistency', 'Same start every time'],
  ['contact', 'Find the sweet spot'],
])('the main problem %s makes week 1 "%s"', (mainIssue, expectedTitle) => {
  assertForAnswers((answers) => {
    expect(generateWeeks({ ...answers, mainIssue })[0].focusTitle).toBe(expectedTitle);
  });
});

test('the weeks rotate through the phases in order', () => {
  assertForAnswers((answers) => {
    const phases = generateWeeks(answers).map(({ focusPhase }) => focusPhase);
    expect([...PHASES, ...PHASES, ...PHASES].join()).toContain(phases.join());
  });
});

test('no drill is used twice', () => {
  assertForAnswers((answers) => {
    expect(new Set(generateWeeks(answers).map(({ drillId }) => drillId)).size).toBe(12);
  });
});

test('each drill is of the week’s phase and suits the level and style', () => {
  assertForWeeks((week, { level, style }) => {
    expect(getDrill(week.drillId)).toMatchObject({
      phase: week.focusPhase,
      levels: expect.arrayContaining([level]),
      styles: expect.arrayContaining([style]),
    });
  });
});

test('drill volume is proportional to the practice days', () => {
  assertForAnswers((answers) => {
    const [oneDayWeek] = generateWeeks({ ...answers, daysPerWeek: 1 });
    const [week] = generateWeeks(answers);
    expect(week.volume.drillRepsPerWeek).toBe(
      oneDayWeek.volume.drillRepsPerWeek * answers.daysPerWeek,
    );
  });
});

test('no week passes the safe count of its level', () => {
  assertForWeeks(({ volume }, { level }) => {
    expect(volume.kickingDayCount * volume.kicksPerDay).toBeLessThanOrEqual(
      SAFE_WEEKLY_KICK_COUNTS[level],
    );
  });
});

test('youth kick at most 25 balls a day on three days, whatever the practice days', () => {
  assertForWeeks(
    ({ volume }) => {
      expect(volume.kicksPerDay).toBeLessThanOrEqual(25);
      expect(volume.kickingDayCount).toBeLessThanOrEqual(3);
    },
    { level: 'youth' },
  );
});

test('a drill’s kicks fit within the day’s count', () => {
  assertForWeeks(({ drillId, volume }) => {
    const { reps, repUnit } = getDrill(drillId);
    expect(repUnit === 'kicks' ? reps : 0).toBeLessThanOrEqual(volume.kicksPerDay);
  });
});

test('no week asks for more than the usual make distance', () => {
  assertForWeeks(({ volume }, { makeRangeYd }) => {
    expect(volume.maxDistanceYd).toBeLessThanOrEqual(makeRangeYd);
  });
});
