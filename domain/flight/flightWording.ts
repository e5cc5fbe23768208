import type { OutcomeResult } from '../../schemas/terms';

const MPH_PER_MPS = 2.23694;

/** Such as "2° left". */
export function describeDirection(directionDeg: number): string {
  const amountDeg = Math.round(Math.abs(directionDeg));
  if (amountDeg === 0) return 'Straight';
  return `${amountDeg}°\u00A0${directionDeg < 0 ? 'left' : 'right'}`;
}

/** Such as "53 mph". */
export function formatSpeed(speedMps: number): string {
  return `${Math.round(speedMps * MPH_PER_MPS)}\u00A0mph`;
}

/** `goodFromYd` ignores direction, so a kick that missed or may have missed only "had the leg". */
export function describeRange(goodFromYd: number, result: OutcomeResult | null): string {
  const distance = `about ${Math.round(goodFromYd)}\u00A0yd`;
  return result === 'good' ? `Good from ${distance}` : `Had the leg from ${distance}`;
}
