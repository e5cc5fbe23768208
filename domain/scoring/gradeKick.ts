import { getVerdict, isFault } from './verdicts';
import type { KickScores } from '../../schemas/kick';

export type Grade = 'good' | 'fair' | 'poor' | 'unclear';

const MIN_GOOD_SCORE = 85;
export const MIN_FAIR_SCORE = 55;
const MAX_GOOD_FAULT_COUNT = 1;
const MIN_VERDICT_COUNT = 3;

/** A mean can hide two faults, or rest on checks that have no verdict. */
export function gradeKick({ overallScore, checks }: KickScores): Grade {
  const verdicts = checks.map(getVerdict).filter((verdict) => verdict !== 'unclear');
  if (verdicts.length < MIN_VERDICT_COUNT) return 'unclear';
  if (overallScore < MIN_FAIR_SCORE) return 'poor';
  const faultCount = verdicts.filter(isFault).length;
  return overallScore >= MIN_GOOD_SCORE && faultCount <= MAX_GOOD_FAULT_COUNT ? 'good' : 'fair';
}
