import { weakMapMemoize } from 'reselect';

import { describeActivity } from '../../domain/kicks/activityWording';
import type { UnfinishedKick } from '../../domain/kicks/kickActivity';
import { listDoneKicks } from '../../domain/kicks/kickLists';
import { describeOutcome } from '../../domain/kicks/outcomeWording';
import {
  getPracticeId,
  isFilmed,
  listDayEntries,
  type PracticeEntry,
} from '../../domain/practice/entries';
import { computeMakeRate } from '../../domain/progress/makeRate';
import { computeAverageScore } from '../../domain/progress/scoreStatistics';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { getVerdict, isFault } from '../../domain/scoring/verdicts';
import { isDoneKick, type DoneKick, type Kick } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import { formatCount } from '../../utils/formatCount';
import { formatLocalDate } from '../../utils/formatLocalDate';
import { formatClockTime } from '../../utils/formatTime';
import { groupBy } from '../../utils/groupBy';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

/** More than fills the tallest phone. */
export const HISTORY_PAGE_SIZE = 20;

interface HistoryInputs {
  days: readonly KickDay[];
  /** How many practices and done kicks to list. */
  rowCount: number;
  today: LocalDate;
}

interface KickItem {
  id: string;
  /** Null when the record is damaged. */
  kick: Kick | null;
  subtitle: string;
  /** Neighbouring items of one practice share a card. */
  practiceId?: string;
  /** Within its practice, from 1. Kicks from one recording all show the same time. */
  kickNumber?: number;
}

/** Heads a practice's kicks, and stands for those that have no video. */
export interface PracticeItem {
  id: string;
  practiceId: string;
  title: string;
  subtitle: string;
}

export type HistoryItem = KickItem | PracticeItem;

export interface HistorySection {
  key: string;
  title: string;
  countLabel: string;
  data: HistoryItem[];
}

export interface HistoryPage {
  sections: HistorySection[];
  hasMore: boolean;
}

function describeDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, isThisYear ? 'EEEE, MMM d' : 'EEE, MMM d, yyyy');
}

function describeChecks({ scores }: DoneKick): string {
  const topCheck = scores.checks.find((check) => isFault(getVerdict(check)));
  if (!topCheck) return 'Nothing clear to change';
  return `Work on ${CHECK_LABELS[topCheck.checkKey].toLowerCase()}`;
}

function createSection(title: string, data: HistoryItem[]): HistorySection {
  return { key: title, title, countLabel: formatCount(data.length, 'kick'), data };
}

/** `entries` is newest first. */
function createPracticeItem(practiceId: string, entries: PracticeEntry[]): PracticeItem {
  const firstEntry = entries[entries.length - 1];
  const filmedKicks = entries.filter(isFilmed);
  const unfilmedCount = entries.length - filmedKicks.length;
  const { makeCount, attemptCount } = computeMakeRate(entries);
  const averageScore = computeAverageScore(listDoneKicks(filmedKicks));
  const facts = [
    attemptCount > 0 ? `${makeCount} of ${attemptCount} made` : formatCount(entries.length, 'kick'),
    averageScore !== null && `average\u00A0${Math.round(averageScore)}`,
    unfilmedCount > 0 && `${unfilmedCount}\u00A0without\u00A0video`,
  ];
  return {
    id: `practice-${firstEntry.id}`,
    practiceId,
    title: `Practice · ${formatClockTime(firstEntry)}`,
    subtitle: facts.filter(Boolean).join(' · '),
  };
}

/** A day's only filmed kick is no practice, unless it was filmed hands-free. */
function listPracticeItems(practiceId: string, entries: PracticeEntry[]): HistoryItem[] {
  const kickItems = entries.flatMap((entry, index) => {
    if (!isFilmed(entry) || !isDoneKick(entry)) return [];
    const subtitle = describeOutcome(entry) ?? describeChecks(entry);
    return { id: entry.id, kick: entry, subtitle, practiceId, kickNumber: entries.length - index };
  });
  const isLoneKick = entries.length === 1 && isFilmed(entries[0]) && !entries[0].practiceId;
  return isLoneKick ? kickItems : [createPracticeItem(practiceId, entries), ...kickItems];
}

const listDayItems = weakMapMemoize((day: KickDay): HistoryItem[] =>
  [...groupBy(listDayEntries(day), getPracticeId)].flatMap(([practiceId, entries]) =>
    listPracticeItems(practiceId, entries),
  ),
);

/** The newest practices and done kicks, by day. */
export function buildDaySections(
  { days, rowCount, today }: HistoryInputs,
  isListed: (item: HistoryItem) => boolean = () => true,
): HistoryPage {
  const sections: HistorySection[] = [];
  let remainingCount = rowCount;
  for (const day of days) {
    const items = listDayItems(day).filter(isListed);
    const data = items.slice(0, remainingCount);
    if (data.length > 0) {
      const countLabel = formatCount(listDayEntries(day).length, 'kick');
      sections.push({ key: day.date, title: describeDay(day.date, today), countLabel, data });
    }
    remainingCount -= items.length;
    if (remainingCount < 0) break;
  }
  return { sections, hasMore: remainingCount < 0 };
}

export function buildHistorySections(
  inputs: HistoryInputs,
  unfinishedKicks: readonly UnfinishedKick[],
): HistoryPage {
  const unfinishedItems = unfinishedKicks.map((unfinished) => ({
    id: unfinished.kick.id,
    kick: unfinished.kick,
    subtitle: describeActivity(unfinished),
  }));
  const damagedItems = inputs.days
    .flatMap((day) => day.damagedKicks)
    .map(({ id }) => ({ id, kick: null, subtitle: 'Your other kicks are not affected.' }));
  const { sections, hasMore } = buildDaySections(inputs);
  const leadingSections = [
    createSection('Not scored yet', unfinishedItems.reverse()),
    createSection('Damaged', damagedItems),
  ].filter(({ data }) => data.length > 0);
  return { sections: [...leadingSections, ...sections], hasMore };
}
