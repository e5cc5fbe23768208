import { DAILY_ANALYSIS_LIMIT } from '../../domain/subscription/dailyLimit';
import { formatCount } from '../../utils/formatCount';

interface Backlog {
  waitingCount: number;
  analysesLeftCount: number;
  streak: number;
  /** The streak once every waiting kick is scored. */
  finalStreak: number;
}

function describeAnalysesUse({ waitingCount, analysesLeftCount }: Backlog): string {
  const waiting = formatCount(waitingCount, 'waiting kick');
  if (waitingCount <= analysesLeftCount)
    return `${waiting} will use ${waitingCount} of today’s analyses.`;
  const later = `after midnight, up to ${DAILY_ANALYSIS_LIMIT} a day`;
  return analysesLeftCount === 0
    ? `${waiting} will use your analyses ${later}.`
    : `${waiting} will use the ${analysesLeftCount} left today, and more ${later}.`;
}

/** When the waiting kicks will use analyses, and what they do for the streak. Null without any. */
export function describeBacklog(backlog: Backlog): string | null {
  const { waitingCount, streak, finalStreak } = backlog;
  if (waitingCount === 0) return null;
  const analysesUse = describeAnalysesUse(backlog);
  if (finalStreak === streak) return analysesUse;
  return `${analysesUse} Once scored, your streak is ${formatCount(finalStreak, 'day')}.`;
}
