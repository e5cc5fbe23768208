import type { LocalDate } from './localDate';
import { EMPTY_OUTCOME_SUMMARY, updateOutcomeSummary, type Sign } from './outcomeSummary';
import type { IndexEntry, KickSummary } from '../schemas/kickIndex';

/** A change of time zone can take the local date back by up to two days. */
const RETAINED_USAGE_DAY_COUNT = 3;

export const EMPTY_KICK_SUMMARY: KickSummary = {
  days: [],
  scoreSum: 0,
  dataByteCount: 0,
  outcomes: EMPTY_OUTCOME_SUMMARY,
  usageDays: [],
};

interface KickTotals {
  kickCount: number;
  /** Rounded. Null without a done kick, as is `bestScore`. */
  averageScore: number | null;
  bestScore: number | null;
}

export function computeTotals({ days, scoreSum }: KickSummary): KickTotals {
  const kickCount = days.reduce((count, day) => count + day.doneCount, 0);
  if (kickCount === 0) return { kickCount, averageScore: null, bestScore: null };
  return {
    kickCount,
    averageScore: Math.round(scoreSum / kickCount),
    bestScore: days.reduce((best, day) => Math.max(best, day.bestScore), 0),
  };
}

/** Updates the sums over all kicks. `replaceDay` updates the entry's day. */
export function updateSums(summary: KickSummary, entry: IndexEntry, sign: Sign): KickSummary {
  return {
    ...summary,
    scoreSum: summary.scoreSum + sign * entry.overallScore,
    dataByteCount: summary.dataByteCount + sign * entry.dataByteCount,
    outcomes: updateOutcomeSummary(summary.outcomes, entry, sign),
  };
}

export function countVideoBytes(items: readonly { videoByteCount: number }[]): number {
  return items.reduce((sum, item) => sum + item.videoByteCount, 0);
}

/** `entries` holds every done kick of `date`. */
export function replaceDay(
  summary: KickSummary,
  date: LocalDate,
  entries: readonly IndexEntry[],
): KickSummary {
  const days = summary.days.filter((day) => day.date !== date);
  if (entries.length > 0) {
    const olderDayIndex = days.findIndex((day) => day.date < date);
    days.splice(olderDayIndex === -1 ? days.length : olderDayIndex, 0, {
      date,
      doneCount: entries.length,
      bestScore: Math.max(...entries.map((entry) => entry.overallScore)),
      videoByteCount: countVideoBytes(entries),
    });
  }
  return { ...summary, days };
}

export function getAnalysesCount({ usageDays }: KickSummary, date: LocalDate): number {
  return usageDays.find((day) => day.date === date)?.analysesCount ?? 0;
}

export function incrementAnalysesCount(summary: KickSummary, date: LocalDate): KickSummary {
  const usageDays = [
    { date, analysesCount: getAnalysesCount(summary, date) + 1 },
    ...summary.usageDays.filter((day) => day.date !== date),
  ];
  return { ...summary, usageDays: usageDays.slice(0, RETAINED_USAGE_DAY_COUNT) };
}
