import { describeActivity } from '../../domain/kicks/activityWording';
import type { UnfinishedKick } from '../../domain/kicks/kickActivity';
import { listDoneKicks } from '../../domain/kicks/kickLists';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { getVerdict, isFault } from '../../domain/scoring/verdicts';
import type { DoneKick, Kick } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import { formatCount } from '../../utils/formatCount';
import { formatLocalDate } from '../../utils/formatLocalDate';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

/** More than fills the tallest phone. */
export const HISTORY_PAGE_SIZE = 20;

interface HistoryInputs {
  days: readonly KickDay[];
  /** How many done kicks to list. */
  kickCount: number;
  today: LocalDate;
}

interface HistoryItem {
  id: string;
  /** Null when the record is damaged. */
  kick: Kick | null;
  subtitle: string;
  /** Among the done kicks of its day, from 1. Kicks from one recording all show the same time. */
  kickNumber?: number;
}

export interface HistorySection {
  key: string;
  title: string;
  countLabel: string;
  data: HistoryItem[];
}

function describeDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, isThisYear ? 'EEEE, MMM d' : 'EEE, MMM d, yyyy');
}

function describeKick({ outcome, spot, scores }: DoneKick): string {
  if (outcome && spot) return `${RESULT_LABELS[outcome]} from ${spot.distanceYd}\u00A0yd`;
  if (outcome) return RESULT_LABELS[outcome];
  const topCheck = scores.checks.find((check) => isFault(getVerdict(check)));
  if (!topCheck) return 'Nothing clear to change';
  return `Work on ${CHECK_LABELS[topCheck.checkKey].toLowerCase()}`;
}

function createSection(title: string, data: HistoryItem[]): HistorySection {
  return { key: title, title, countLabel: formatCount(data.length, 'kick'), data };
}

/** The newest done kicks, by day. */
export function buildDaySections({ days, kickCount, today }: HistoryInputs): HistorySection[] {
  const sections: HistorySection[] = [];
  let remainingCount = kickCount;
  for (const { date, kicks } of days) {
    if (remainingCount <= 0) break;
    const doneKicks = listDoneKicks(kicks);
    sections.push({
      key: date,
      title: describeDay(date, today),
      countLabel: formatCount(doneKicks.length, 'kick'),
      data: doneKicks.slice(0, remainingCount).map((kick, index) => ({
        id: kick.id,
        kick,
        subtitle: describeKick(kick),
        kickNumber: doneKicks.length - index,
      })),
    });
    remainingCount -= doneKicks.length;
  }
  return sections;
}

export function buildHistorySections(
  inputs: HistoryInputs,
  unfinishedKicks: readonly UnfinishedKick[],
): HistorySection[] {
  const unfinishedItems = unfinishedKicks.map((unfinished) => ({
    id: unfinished.kick.id,
    kick: unfinished.kick,
    subtitle: describeActivity(unfinished),
  }));
  const damagedItems = inputs.days
    .flatMap((day) => day.damagedKicks)
    .map(({ id }) => ({ id, kick: null, subtitle: 'Your other kicks are not affected.' }));
  return [
    createSection('Not scored yet', unfinishedItems.reverse()),
    createSection('Damaged', damagedItems),
    ...buildDaySections(inputs),
  ].filter(({ data }) => data.length > 0);
}
