import fc from 'fast-check';

import { DAILY_ANALYSIS_LIMIT } from '../../../../domain/subscription/dailyLimit';
import { DAY_MS, HOUR_MS, USAGE_RETENTION_MS } from '../../durations';
import { DAILY_ABANDONED_JOB_LIMIT, getCurrentUsage, reserveAnalysis } from '../usage';

const NEW_YORK = -300;
const TOKYO = 540;
const NOON_MS = Date.parse('2026-01-15T12:00:00-05:00');
const MIDNIGHT_MS = Date.parse('2026-01-16T00:00:00-05:00');

function createUsage({ finishedCount = 0, activeCount = 0, abandonedCount = 0 }) {
  const createIds = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}-${index}`);
  return {
    ...getCurrentUsage(undefined, NEW_YORK, NOON_MS),
    finishedJobIds: createIds('finished', finishedCount),
    reservations: Object.fromEntries([
      ...createIds('active', activeCount).map((jobId) => [jobId, MIDNIGHT_MS + 1]),
      ...createIds('abandoned', abandonedCount).map((jobId) => [jobId, NOON_MS]),
    ]),
  };
}

function getReservationOutcome(counts, reservationId = 'new') {
  try {
    reserveAnalysis(createUsage(counts), { reservationId, endMs: NOON_MS + HOUR_MS }, NOON_MS);
    return 'ok';
  } catch (error) {
    return error.code;
  }
}

describe('getCurrentUsage', () => {
  const stored = createUsage({ finishedCount: 3, activeCount: 1, abandonedCount: 1 });
  const offsets = fc.array(fc.integer({ min: -720, max: 840 }), { maxLength: 30 });
  const getEndMs = ({ expiresAtMs }) => expiresAtMs - USAGE_RETENTION_MS;

  test('keeps the day and its offset until local midnight, whatever offset is sent', () => {
    expect(getCurrentUsage(stored, TOKYO, MIDNIGHT_MS - 1)).toBe(stored);
  });

  test('starts an empty day at local midnight, with an offset that is an hour ahead', () => {
    const usage = getCurrentUsage(stored, NEW_YORK + 60, MIDNIGHT_MS);
    expect(usage).toMatchObject({ finishedJobIds: [], utcOffsetMinutes: NEW_YORK + 60 });
  });

  test('carries only active reservations into the new day', () => {
    const { reservations } = getCurrentUsage(stored, NEW_YORK, MIDNIGHT_MS);
    expect(Object.keys(reservations)).toEqual(['active-0']);
  });

  test('an offset at which it is 23:59 does not open a one-minute day', () => {
    const usage = getCurrentUsage(stored, NEW_YORK - 1, MIDNIGHT_MS);
    expect(getCurrentUsage(usage, NEW_YORK - 2, MIDNIGHT_MS + DAY_MS)).toBe(usage);
  });

  test('takes any offset after a day without use', () => {
    expect(getCurrentUsage(stored, TOKYO, MIDNIGHT_MS + DAY_MS).utcOffsetMinutes).toBe(TOKYO);
  });

  test('the offsets -720, 719 and 840 around 12:00 UTC cross one midnight', () => {
    const firstDay = getCurrentUsage(undefined, -720, Date.parse('2026-01-15T11:59:30Z'));
    const secondDay = getCurrentUsage(firstDay, 719, Date.parse('2026-01-15T12:00:30Z'));
    expect(getCurrentUsage(secondDay, 840, Date.parse('2026-01-15T12:01:30Z'))).toBe(secondDay);
  });

  test('no sequence of offsets ends two days less than 23 hours apart', () => {
    const property = fc.property(offsets, (offsetsMinutes) => {
      let usage = stored;
      for (const offsetMinutes of offsetsMinutes) {
        const startMs = getEndMs(usage);
        usage = getCurrentUsage(usage, offsetMinutes, startMs);
        expect(getCurrentUsage(usage, 840, startMs + 23 * HOUR_MS - 1)).toBe(usage);
      }
    });
    fc.assert(property, { seed: 1 });
  });

  test('no sequence of offsets gains more than the 26 hours that offsets span', () => {
    const property = fc.property(offsets, (offsetsMinutes) => {
      const lastDay = offsetsMinutes.reduce(
        (usage, offsetMinutes) => getCurrentUsage(usage, offsetMinutes, getEndMs(usage)),
        stored,
      );
      const gainMs = offsetsMinutes.length * DAY_MS - (getEndMs(lastDay) - MIDNIGHT_MS);
      expect(gainMs).toBeLessThanOrEqual(26 * HOUR_MS);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('reserveAnalysis', () => {
  const lastCount = DAILY_ANALYSIS_LIMIT - 1;

  test('allows the last analysis of the day', () => {
    expect(getReservationOutcome({ finishedCount: lastCount })).toBe('ok');
  });

  test('counts active reservations against the limit', () => {
    const counts = { finishedCount: lastCount, activeCount: 1 };
    expect(getReservationOutcome(counts)).toBe('daily_limit_reached');
  });

  test('does not count abandoned jobs against the limit', () => {
    expect(getReservationOutcome({ finishedCount: lastCount, abandonedCount: 9 })).toBe('ok');
  });

  test('allows a repeat of an active reservation at the limit', () => {
    expect(getReservationOutcome({ finishedCount: lastCount, activeCount: 1 }, 'active-0')).toBe(
      'ok',
    );
  });

  test('refuses the retry of an abandoned job at the limit', () => {
    const counts = { finishedCount: DAILY_ANALYSIS_LIMIT, abandonedCount: 1 };
    expect(getReservationOutcome(counts, 'abandoned-0')).toBe('daily_limit_reached');
  });

  test('at the cap on abandoned jobs, refuses new jobs but allows retries', () => {
    const counts = { abandonedCount: DAILY_ABANDONED_JOB_LIMIT };
    expect(getReservationOutcome(counts)).toBe('too_many_attempts');
    expect(getReservationOutcome(counts, 'abandoned-0')).toBe('ok');
  });
});
