import type { Diagram } from './diagrams/Diagram';
import type { KickStyle, Level, Phase } from '../../schemas/terms';

export interface Drill {
  /** Stored with kicks and plans: never rename or remove one. */
  id: string;
  name: string;
  phase: Phase;
  purpose: string;
  equipment: readonly string[];
  steps: readonly string[];
  /** For one practice day. */
  reps: number;
  /** Only `kicks` count toward a day's kicking volume. */
  repUnit: 'kicks' | 'swings' | 'reps';
  commonMistake: string;
  levels: readonly Level[];
  styles: readonly KickStyle[];
  diagram: Diagram;
}

/** The levels of a drill that needs resistance, full effort or game speed. */
export const LEVELS_ABOVE_YOUTH: readonly Level[] = ['high_school', 'college', 'adult'];
