import { daysInWeek } from 'date-fns/constants';

import type { Drill } from '../../domain/drills/Drill';
import { describeReps } from '../../domain/drills/drillWording';
import { getDrill } from '../../domain/drills/library';
import { suggestDrill } from '../../domain/drills/suggestDrill';
import { listWeekDates, type CurrentWeek } from '../../domain/plan/currentWeek';
import { describeWeekNo } from '../../domain/plan/planWording';
import { SAFE_WEEKLY_KICK_COUNTS } from '../../domain/plan/volume';
import type { KickerCategory } from '../../domain/scoring/bands';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { DAILY_ANALYSIS_LIMIT } from '../../domain/subscription/dailyLimit';
import type { KickState } from '../../state/kicks/KickState';
import {
  selectDoneCount,
  selectRemainingAnalyses,
  selectStreak,
} from '../../state/kicks/selectors';
import { formatLocalDate } from '../../utils/formatLocalDate';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

interface HomeInputs {
  today: LocalDate;
  category: KickerCategory;
  currentWeek: CurrentWeek;
  kicks: Pick<KickState, 'summary' | 'recentDoneKicks' | 'unfinishedKicks'>;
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
  streak: number;
  /** The last seven days, ending with today. */
  stripDays: StripDay[];
  /** Null while the last seven days are within the safe count. */
  volumeMessage: string | null;
  isNewRound: boolean;
}

function listDrills({ category, currentWeek, kicks }: HomeInputs): HeroViewModel['drills'] {
  const drill = getDrill(currentWeek.week.drillId);
  const subtitle = `This week’s drill · ${describeReps(drill)}`;
  const checkResults = kicks.recentDoneKicks.flatMap(({ result }) => result.checks);
  const suggestion = suggestDrill(checkResults, category.style);
  if (!suggestion) return [{ drill, subtitle }];

  const reason = `Suggested for ${CHECK_LABELS[suggestion.checkKey].toLowerCase()}, your weakest check`;
  if (suggestion.drillId === drill.id) return [{ drill, subtitle: `${subtitle}\n${reason}` }];
  return [
    { drill, subtitle },
    { drill: getDrill(suggestion.drillId), subtitle: reason },
  ];
}

/** A kick that waits for its score has loaded the leg too, so it counts. */
function describeExcessVolume({ category, kicks }: HomeInputs, days: StripDay[]): string | null {
  const unfinishedCount = kicks.unfinishedKicks.filter(
    ({ kick }) => kick.localDate >= days[0].date,
  ).length;
  const kickCount = days.reduce((sum, { doneCount }) => sum + doneCount, unfinishedCount);
  const safeCount = SAFE_WEEKLY_KICK_COUNTS[category.level];
  if (kickCount <= safeCount) return null;
  return `That’s ${kickCount} kicks in seven days, past the ${safeCount} a week suggested for your level. Take a day off, or do your drill without a ball.`;
}

export function buildHomeViewModel(inputs: HomeInputs): HomeViewModel {
  const { today, currentWeek, kicks } = inputs;
  const remainingCount = selectRemainingAnalyses(kicks, today);
  const stripDays = listWeekDates(addLocalDays(today, 1 - daysInWeek)).map((date) => ({
    date,
    doneCount: selectDoneCount(kicks, date),
  }));

  return {
    dateLabel: formatLocalDate(today, 'EEEE, MMM d'),
    hero: {
      weekLabel: describeWeekNo(currentWeek),
      focusTitle: currentWeek.week.focusTitle,
      remainingLabel: `${remainingCount} of ${DAILY_ANALYSIS_LIMIT} left`,
      isLimitReached: remainingCount === 0,
      drills: listDrills(inputs),
    },
    streak: selectStreak(kicks, today),
    stripDays,
    volumeMessage: describeExcessVolume(inputs, stripDays),
    isNewRound: currentWeek.roundNo > 1 && currentWeek.week.weekNo === 1,
  };
}
