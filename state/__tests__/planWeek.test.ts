import fc from 'fast-check';

import { createTestServices } from '../../dev/testing/createTestServices';
import { TEST_ANSWERS } from '../../dev/testing/testAnswers';
import { restoreTimeZone, setTimeZone, TIME_ZONES } from '../../dev/testing/timeZone';
import { getCurrentWeek } from '../../domain/plan/currentWeek';
import { createDeviceStore } from '../deviceStore';
import { loadKickerStore, selectKicker } from '../kickerStore';

/** Starts on any day of 2027 and runs for up to 60 weeks, across every daylight-saving change. */
const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  destinationTimeZone: fc.constantFrom(...TIME_ZONES),
  startDayOfYear: fc.integer({ min: 1, max: 365 }),
  startHour: fc.integer({ min: 0, max: 23 }),
  weekCount: fc.integer({ min: 0, max: 60 }),
  dayIndex: fc.integer({ min: 0, max: 6 }),
  hour: fc.integer({ min: 0, max: 23 }),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
afterEach(restoreTimeZone);

/** Calls `assertion` with the app open and the plan just started. */
function assertForScenarios(assertion) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    setTimeZone(scenario.timeZone);
    const getInstant = (dayCount, hour) =>
      new Date(2027, 0, scenario.startDayOfYear + dayCount, hour);
    const services = createTestServices();
    services.clock.setNow(getInstant(0, scenario.startHour));
    const controller = new AbortController();
    const device = createDeviceStore(services, controller.signal);
    const kickers = await loadKickerStore(services);
    await kickers.getState().addKicker(TEST_ANSWERS);
    await kickers.getState().startPlan();
    const readToday = () => device.getState().today;
    const readWeek = () => getCurrentWeek(selectKicker(kickers.getState()).plan, readToday());
    assertion({ ...scenario, clock: services.clock, getInstant, readToday, readWeek });
    controller.abort();
  });
  return fc.assert(property, { seed: 84, numRuns: 200 });
}

function countElapsedWeeks({ roundNo, week }) {
  return (roundNo - 1) * 12 + week.weekNo - 1;
}

test('the week follows local calendar days at any hour', () =>
  assertForScenarios(({ weekCount, dayIndex, hour, clock, getInstant, readWeek }) => {
    clock.setNow(getInstant(weekCount * 7 + dayIndex, hour));
    expect(countElapsedWeeks(readWeek())).toBe(weekCount);
  }));

test('the week has seven distinct dates, with today at its index', () =>
  assertForScenarios(({ weekCount, dayIndex, hour, clock, getInstant, readToday, readWeek }) => {
    clock.setNow(getInstant(weekCount * 7 + dayIndex, hour));
    const { dates } = readWeek();
    expect(new Set(dates).size).toBe(7);
    expect(dates[dayIndex]).toBe(readToday());
  }));

test('with the app open, the week changes exactly at local midnight', () =>
  assertForScenarios(({ weekCount, clock, getInstant, readWeek }) => {
    const midnight = getInstant((weekCount + 1) * 7, 0);
    jest.advanceTimersByTime(midnight - clock.getNow() - 1);
    expect(countElapsedWeeks(readWeek())).toBe(weekCount);
    jest.advanceTimersByTime(1);
    expect(countElapsedWeeks(readWeek())).toBe(weekCount + 1);
  }));

test('after travel, weeks still begin on the weekday of the start', () =>
  assertForScenarios((scenario) => {
    const { weekCount, dayIndex, hour, clock, getInstant, readWeek } = scenario;
    setTimeZone(scenario.destinationTimeZone);
    clock.setNow(getInstant(weekCount * 7 + dayIndex, hour));
    expect(countElapsedWeeks(readWeek())).toBe(weekCount);
  }));

test('a clock set before the start shows week 1', () =>
  assertForScenarios(({ weekCount, dayIndex, hour, clock, getInstant, readWeek }) => {
    clock.setNow(getInstant(-(weekCount * 7 + dayIndex), hour));
    expect(countElapsedWeeks(readWeek())).toBe(0);
  }));
