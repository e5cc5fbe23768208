import {
  chooseNextFocus,
  listCheckPatterns,
  type CheckPattern,
  type NextFocus,
} from './checkPatterns';
import { isFilmed, type PracticeEntry } from './entries';
import type { KickChecks } from './focus';
import type { Kick } from '../../schemas/kick';
import { listDoneKicks } from '../kicks/kickLists';
import { computeMakeRate, isMake, listMakeDistancesYd, type MakeRate } from '../progress/makeRate';
import { computeAverageScore } from '../progress/scoreStatistics';
import { scoreChecks } from '../scoring/scoreChecks';
import { getVerdict } from '../scoring/verdicts';

/** Of one kicker. Only `averageScore` needs the server. */
export interface PracticeSummary {
  /** Oldest first. */
  entries: PracticeEntry[];
  filmedKicks: Kick[];
  makeRate: MakeRate;
  longestMakeYd: number | null;
  averageScore: number | null;
  bestKick: Kick | undefined;
  patterns: CheckPattern[];
  nextFocus: NextFocus | null;
}

/** A scored kick keeps the verdicts that its review shows. */
function listKickChecks(kicks: readonly Kick[]): KickChecks[] {
  return kicks.flatMap(({ scores, measurements, answers }): KickChecks[] => {
    if (scores) return [scores.checks.map((check) => ({ ...check, verdict: getVerdict(check) }))];
    return measurements ? [scoreChecks(measurements, answers)] : [];
  });
}

function compareBestFirst(a: Kick, b: Kick): number {
  const isMiss = (kick: Kick): boolean => kick.outcome !== null && !isMake(kick);
  return (
    Number(isMiss(a)) - Number(isMiss(b)) ||
    (b.scores?.overallScore ?? 0) - (a.scores?.overallScore ?? 0) ||
    (b.spot?.distanceYd ?? 0) - (a.spot?.distanceYd ?? 0)
  );
}

/** `entries` is oldest first. */
export function summarizePractice(entries: PracticeEntry[]): PracticeSummary {
  const filmedKicks = entries.filter(isFilmed);
  const kickChecks = listKickChecks(filmedKicks);
  const makeDistancesYd = listMakeDistancesYd(entries);
  return {
    entries,
    filmedKicks,
    makeRate: computeMakeRate(entries),
    longestMakeYd: makeDistancesYd.length > 0 ? Math.max(...makeDistancesYd) : null,
    averageScore: computeAverageScore(listDoneKicks(filmedKicks)),
    bestKick: filmedKicks.filter((kick) => kick.scores || isMake(kick)).sort(compareBestFirst)[0],
    patterns: listCheckPatterns(kickChecks),
    nextFocus: chooseNextFocus(kickChecks),
  };
}
