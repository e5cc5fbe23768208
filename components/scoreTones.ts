import type { Tone } from './ui/tones';
import { gradeKick, MIN_FAIR_SCORE, type Grade } from '../domain/scoring/gradeKick';
import type { KickScores } from '../schemas/kick';
import type { Verdict } from '../schemas/terms';

const GRADE_TONES: Record<Grade, Tone> = {
  good: 'success',
  fair: 'warning',
  poor: 'danger',
  unclear: 'info',
};

export function getKickTone(scores: KickScores): Tone {
  return GRADE_TONES[gradeKick(scores)];
}

/** `verdict` selects the tone. `score` only grades a fault. */
export function getCheckTone(score: number, verdict: Verdict): Tone {
  if (verdict === 'unclear') return 'info';
  if (verdict === 'within') return 'success';
  return score >= MIN_FAIR_SCORE ? 'warning' : 'danger';
}
