import type { Drill } from './Drill';
import { KICK_STYLES, type KickStyle } from '../../schemas/terms';

const STYLE_RESTRICTIONS: Record<KickStyle, string> = {
  soccer: 'Soccer style only',
  straight_on: 'Straight-on only',
};

export function describeReps({ reps, repUnit }: Drill): string {
  return `${reps}\u00a0${repUnit}`;
}

/** Empty for a drill that suits every kicker. */
export function listRestrictions({ levels, styles }: Drill): string[] {
  return [
    ...(styles.length < KICK_STYLES.length ? [STYLE_RESTRICTIONS[styles[0]]] : []),
    ...(levels.includes('youth') ? [] : ['High school and up']),
  ];
}
