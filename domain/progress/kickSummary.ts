import { EMPTY_OUTCOME_SUMMARY, updateOutcomeSummary, type Sign } from './outcomeSummary';
import { computeStreak } from './streak';
import type { IndexEntry, KickDay, KickSummary } from '../../schemas/kickIndex';
import type { LocalDate } from '../../utils/localDate';

/** A change of time zone can take the local date back by up to two days. */
const RETAINED_USAGE_DAY_COUNT = 3;

/** The newest days are never merged: Settings sums the videos that are older than 90 days. */
export const ROOT_DAY_COUNT = 92;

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

export function countDoneKicks(days: readonly KickDay[]): number {
  return days.reduce((count, day) => count + day.doneCount, 0);
}

function findBestScore(days: readonly KickDay[]): number {
  return days.reduce((best, day) => Math.max(best, day.bestScore), 0);
}

export function computeTotals({ days, scoreSum }: KickSummary): KickTotals {
  const kickCount = countDoneKicks(days);
  if (kickCount === 0) return { kickCount, averageScore: null, bestScore: null };
  const averageScore = Math.round(scoreSum / kickCount);
  return { kickCount, averageScore, bestScore: findBestScore(days) };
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

export function getMergedRow(days: readonly KickDay[]): KickDay | undefined {
  const lastRow = days[days.length - 1];
  return lastRow?.mergedStreak === undefined ? undefined : lastRow;
}

/** One row that gives the same totals and streak as `days`, which is newest first. */
export function mergeDays(days: readonly KickDay[]): KickDay {
  const [{ date }] = days;
  return {
    date,
    doneCount: countDoneKicks(days),
    bestScore: findBestScore(days),
    videoByteCount: countVideoBytes(days),
    mergedStreak: computeStreak(days, date),
  };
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
