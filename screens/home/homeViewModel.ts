import { daysInWeek } from 'date-fns/constants';

import { describeBacklog } from './describeBacklog';
import type { Drill } from '../../domain/drills/Drill';
import { describeReps } from '../../domain/drills/drillWording';
import { getDrill } from '../../domain/drills/library';
import { suggestDrill } from '../../domain/drills/suggestDrill';
import {
  listDoneKicks,
  listKicks,
  listRecentKicks,
  listUnfinishedKicks,
} from '../../domain/kicks/kickLists';
import { listWeekDates, type CurrentWeek } from '../../domain/plan/currentWeek';
import { describeWeekNo } from '../../domain/plan/planWording';
import { SAFE_WEEKLY_KICK_COUNTS } from '../../domain/plan/volume';
import { countRecentEntries } from '../../domain/practice/entries';
import { computeStreak } from '../../domain/progress/streak';
import type { KickerCategory } from '../../domain/scoring/bands';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { DAILY_ANALYSIS_LIMIT } from '../../domain/subscription/dailyLimit';
import type { KickDay } from '../../schemas/kickDay';
import { formatLocalDate } from '../../utils/formatLocalDate';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

interface HomeInputs {
  today: LocalDate;
  category: KickerCategory;
  currentWeek: CurrentWeek;
  /** The active kicker's. */
  days: readonly KickDay[];
  isHistoryLoaded: boolean;
  analysesLeftCount: number;
}

export interface StripDay {
  date: LocalDate;
  doneCount: number;
}

export interface HeroViewModel {
  weekLabel: string;
  focusTitle: string;
  remainingLabel: string;
  isLimitReached: boolean;
  /** The week's drill, then the suggested one when it differs. */
  drills: { drill: Drill; subtitle: string }[];
}

export interface HomeViewModel {
  dateLabel: string;
  hero: HeroViewModel;
  /** Null while it may reach into days that are not loaded. */
  streak: number | null;
  /** Null when every kick is scored. */
  backlogMessage: string | null;
  /** The last seven days, ending with today. */
  stripDays: StripDay[];
  /** Null while the last seven days are within the safe count. */
  volumeMessage: string | null;
}

function listDrills({ category, currentWeek, days, today }: HomeInputs): HeroViewModel['drills'] {
  const drill = getDrill(currentWeek.week.drillId);
  const subtitle = `This week’s drill · ${describeReps(drill)}`;
  const recentKicks = listRecentKicks(listKicks(days), today);
  const suggestion = suggestDrill(
    recentKicks.map(({ measurements }) => measurements),
    category,
  );
  if (!suggestion) return [{ drill, subtitle }];

  const reason = `Suggested for ${CHECK_LABELS[suggestion.checkKey].toLowerCase()}, your weakest check`;
  if (suggestion.drillId === drill.id) return [{ drill, subtitle: `${subtitle}\n${reason}` }];
  return [
    { drill, subtitle },
    { drill: getDrill(suggestion.drillId), subtitle: reason },
  ];
}

/** `kickCount` includes unscored kicks and attempts without video. */
function describeExcessVolume({ category, days, today }: HomeInputs): string | null {
  const kickCount = countRecentEntries(days, today, daysInWeek);
  const safeCount = SAFE_WEEKLY_KICK_COUNTS[category.level];
  if (kickCount <= safeCount) return null;
  return `That’s ${kickCount} kicks in seven days, past the ${safeCount} a week suggested for your level. Take a day off, or do your drill without a ball.`;
}

export function buildHomeViewModel(inputs: HomeInputs): HomeViewModel {
  const { today, currentWeek, days, isHistoryLoaded, analysesLeftCount } = inputs;
  const kicks = listKicks(days);
  const waitingCount = listUnfinishedKicks(days).length;
  const streak = computeStreak(listDoneKicks(kicks), today);
  const finalStreak = waitingCount > 0 ? computeStreak(kicks, today) : streak;
  const streakStartDate = addLocalDays(today, -finalStreak);
  const isStreakKnown = isHistoryLoaded || days.some(({ date }) => date < streakStartDate);
  const recentDates = listWeekDates(addLocalDays(today, 1 - daysInWeek));
  const stripDays = recentDates.map((date) => ({
    date,
    doneCount: listDoneKicks(days.find((day) => day.date === date)?.kicks ?? []).length,
  }));

  return {
    dateLabel: formatLocalDate(today, 'EEEE, MMM d'),
    hero: {
      weekLabel: describeWeekNo(currentWeek),
      focusTitle: currentWeek.week.focusTitle,
      remainingLabel: `${analysesLeftCount} of ${DAILY_ANALYSIS_LIMIT} left`,
      isLimitReached: analysesLeftCount === 0,
      drills: listDrills(inputs),
    },
    streak: isStreakKnown ? streak : null,
    backlogMessage: describeBacklog({
      waitingCount,
      analysesLeftCount,
      streak,
      finalStreak: isStreakKnown ? finalStreak : streak,
    }),
    stripDays,
    volumeMessage: describeExcessVolume(inputs),
  };
}
