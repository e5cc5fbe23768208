import { describeBand } from './checkWording';
import { rankChecks, type Coaching } from './cues';
import { computeOverallScore, type ScoredCheck } from './scoreChecks';
import { isFault } from './verdicts';
import type { Answers } from '../../schemas/profile';
import type { KickResult } from '../../schemas/result';
import { getCorrectiveDrillId } from '../drills/correctiveDrill';

/** Coaching supplies words only: scores, order, targets and drills all follow from `checks`. */
export function createKickResult(
  checks: readonly ScoredCheck[],
  { style, mainIssue }: Pick<Answers, 'style' | 'mainIssue'>,
  { cues, ...coaching }: Coaching,
): KickResult {
  return {
    overallScore: computeOverallScore(checks),
    checks: rankChecks(checks, mainIssue).map(({ expectedError, ...check }) => ({
      ...check,
      tolerance: expectedError,
      isRoughEstimate: check.verdict === 'unclear',
      target: describeBand(check.checkKey, check.band),
      cue: cues[check.checkKey],
      drillId: getCorrectiveDrillId(
        check.checkKey,
        isFault(check.verdict) ? check.verdict : 'within',
        style,
      ),
    })),
    hasProvisionalBands: style === 'straight_on',
    coaching,
  };
}
