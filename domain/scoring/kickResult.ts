import { describeBand } from './checkWording';
import { rankChecks, writeCue, writeNextFocus, writeSummary } from './cues';
import { computeOverallScore, type ScoredCheck } from './scoreChecks';
import { isFault } from './verdicts';
import type { Answers } from '../../schemas/profile';
import type { KickResult } from '../../schemas/result';
import { getCorrectiveDrillId } from '../drills/correctiveDrill';

export function createKickResult(
  checks: readonly ScoredCheck[],
  { style, mainIssue }: Pick<Answers, 'style' | 'mainIssue'>,
): KickResult {
  const rankedChecks = rankChecks(checks, mainIssue);
  return {
    overallScore: computeOverallScore(checks),
    checks: rankedChecks.map(({ expectedError, ...check }) => ({
      ...check,
      tolerance: expectedError,
      isRoughEstimate: check.verdict === 'unclear',
      target: describeBand(check.checkKey, check.band),
      cue: writeCue({ ...check, expectedError }, style),
      drillId: getCorrectiveDrillId(
        check.checkKey,
        isFault(check.verdict) ? check.verdict : 'within',
        style,
      ),
    })),
    hasProvisionalBands: style === 'straight_on',
    coaching: {
      source: 'catalogue',
      summary: writeSummary(rankedChecks),
      nextFocus: writeNextFocus(rankedChecks[0], style),
    },
  };
}
