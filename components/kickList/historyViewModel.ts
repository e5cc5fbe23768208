import { weakMapMemoize } from 'reselect';

import { listDoneKicks } from '../../domain/kicks/kickLists';
import {
  getPracticeId,
  isFilmed,
  listDayEntries,
  type PracticeEntry,
} from '../../domain/practice/entries';
import { computeMakeRate, describeMakeRate } from '../../domain/progress/makeRate';
import { computeAverageScore } from '../../domain/progress/scoreStatistics';
import { isDoneKick, type Kick } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import { formatCount } from '../../utils/formatCount';
import { formatLocalDate } from '../../utils/formatLocalDate';
import { formatClockTime } from '../../utils/formatTime';
import { groupBy } from '../../utils/groupBy';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

/** Rows per page; exceeds the rows that fit the tallest phone. */
export const HISTORY_PAGE_SIZE = 20;

interface HistoryInputs {
  days: readonly KickDay[];
  /** How many practices and kicks to list. */
  rowCount: number;
  today: LocalDate;
}

/** Neighbouring items of one practice share a card. */
interface BaseItem {
  id: string;
  practiceId?: string;
}

interface KickItem extends BaseItem {
  kind: 'kick';
  kick: Kick;
  /** Within its practice, from 1. Kicks from one recording all show the same time. */
  kickNumber: number;
}

interface DamagedItem extends BaseItem {
  kind: 'damaged';
}

/** The header row of a practice. Attempts without video have no row of their own. */
export interface PracticeItem extends BaseItem {
  kind: 'practice';
  practiceId: string;
  title: string;
  subtitle: string;
}

export type HistoryItem = KickItem | DamagedItem | PracticeItem;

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

/** `entries` is newest first. */
function createPracticeItem(practiceId: string, entries: PracticeEntry[]): PracticeItem {
  const firstEntry = entries[entries.length - 1];
  const filmedKicks = entries.filter(isFilmed);
  const unfilmedCount = entries.length - filmedKicks.length;
  const makeRate = computeMakeRate(entries);
  const averageScore = computeAverageScore(listDoneKicks(filmedKicks));
  const tally =
    makeRate.attemptCount > 0 ? describeMakeRate(makeRate) : formatCount(entries.length, 'kick');
  const lines = [
    averageScore === null ? tally : `${tally}, average\u00A0${Math.round(averageScore)}`,
    unfilmedCount > 0 && `${unfilmedCount} without video`,
  ];
  return {
    kind: 'practice',
    id: `practice-${firstEntry.id}`,
    practiceId,
    title: `Practice · ${formatClockTime(firstEntry)}`,
    subtitle: lines.filter(Boolean).join('\n'),
  };
}

/** Omits the `PracticeItem` for a single filmed kick without a `practiceId`. */
function listPracticeItems(practiceId: string, entries: PracticeEntry[]): HistoryItem[] {
  const kickItems = entries.flatMap((entry, index): KickItem[] =>
    isFilmed(entry)
      ? [
          {
            kind: 'kick',
            id: entry.id,
            kick: entry,
            practiceId,
            kickNumber: entries.length - index,
          },
        ]
      : [],
  );
  const isLoneKick = entries.length === 1 && isFilmed(entries[0]) && !entries[0].practiceId;
  return isLoneKick ? kickItems : [createPracticeItem(practiceId, entries), ...kickItems];
}

const listDayItems = weakMapMemoize((day: KickDay): HistoryItem[] =>
  [...groupBy(listDayEntries(day), getPracticeId)].flatMap(([practiceId, entries]) =>
    listPracticeItems(practiceId, entries),
  ),
);

/** The newest practices and kicks, by day. */
function buildDaySections(
  { days, rowCount, today }: HistoryInputs,
  isListed: (item: HistoryItem) => boolean,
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

export function buildHistorySections(inputs: HistoryInputs): HistoryPage {
  const page = buildDaySections(inputs, () => true);
  const data = inputs.days
    .flatMap((day) => day.damagedKicks)
    .map(({ id }): DamagedItem => ({ kind: 'damaged', id }));
  if (data.length === 0) return page;
  const countLabel = formatCount(data.length, 'kick');
  return {
    ...page,
    sections: [{ key: 'damaged', title: 'Damaged', countLabel, data }, ...page.sections],
  };
}

/** Only the done kicks, other than one. */
export function buildPickerSections(inputs: HistoryInputs, excludedKickId: string): HistoryPage {
  return buildDaySections(
    inputs,
    (item) => item.kind === 'kick' && isDoneKick(item.kick) && item.id !== excludedKickId,
  );
}
