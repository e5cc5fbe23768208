import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { isDoneKick, type DoneKick, type Kick } from '../../schemas/kick';
import { describeActivity } from '../../state/kicks/describeActivity';
import type { KickData } from '../../state/kicks/KickState';
import { selectDoneCount } from '../../state/kicks/selectors';
import { formatCount } from '../../utils/formatCount';
import { formatLocalDate } from '../../utils/formatLocalDate';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

/** More than fills the tallest phone. */
export const HISTORY_PAGE_SIZE = 20;

type HistoryInputs = Pick<KickData, 'historyKickIds' | 'kicksById' | 'summary' | 'unfinishedKicks'>;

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

function describeKick({ outcome, result }: DoneKick): string {
  if (outcome) return `${RESULT_LABELS[outcome.result]} from ${outcome.distanceYd}\u00A0yd`;
  const [topCheck] = result.checks;
  if (topCheck.score === 100) return 'Form on target';
  return `Work on ${CHECK_LABELS[topCheck.checkKey].toLowerCase()}`;
}

function createSection(title: string, data: HistoryItem[]): HistorySection {
  return { key: title, title, countLabel: formatCount(data.length, 'kick'), data };
}

/** The loaded done kicks by day, newest first. */
export function buildDaySections(inputs: HistoryInputs, today: LocalDate): HistorySection[] {
  const sectionsByDate = new Map<LocalDate, HistorySection>();
  for (const kick of inputs.historyKickIds.map((id) => inputs.kicksById[id]).filter(isDoneKick)) {
    const date = kick.localDate;
    const doneCount = selectDoneCount(inputs, date);
    const section = sectionsByDate.get(date) ?? {
      key: date,
      title: describeDay(date, today),
      countLabel: formatCount(doneCount, 'kick'),
      data: [],
    };
    const kickNumber = doneCount - section.data.length;
    section.data.push({ id: kick.id, kick, subtitle: describeKick(kick), kickNumber });
    sectionsByDate.set(date, section);
  }
  return [...sectionsByDate.values()];
}

export function buildHistorySections(inputs: HistoryInputs, today: LocalDate): HistorySection[] {
  const unfinishedItems = inputs.unfinishedKicks.map((unfinished) => ({
    id: unfinished.kick.id,
    kick: unfinished.kick,
    subtitle: describeActivity(unfinished),
  }));
  const damagedItems = inputs.historyKickIds
    .filter((id) => !inputs.kicksById[id])
    .map((id) => ({ id, kick: null, subtitle: 'Your other kicks are not affected.' }));
  return [
    createSection('Not scored yet', unfinishedItems.reverse()),
    createSection('Damaged', damagedItems),
    ...buildDaySections(inputs, today),
  ].filter(({ data }) => data.length > 0);
}
