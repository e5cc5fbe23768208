import type { CheckKey, KickStyle, Phase, Verdict } from '../../schemas/terms';

export interface ObservationDefinition {
  /** Stored with results: never reuse one for another observation. */
  id: string;
  /** A kick gets one observation of a topic, so that a strength never meets its own fault. */
  topic:
    | 'stance'
    | 'first_step'
    | 'path'
    | 'tempo'
    | 'plant_direction'
    | 'plant_width'
    | 'plant_stability'
    | 'leg_action'
    | 'arm'
    | 'head'
    | 'ankle'
    | 'chest'
    | 'swing_direction'
    | 'finish';
  phase: Phase;
  title: string;
  /** What the model looks for in a video filmed from behind. */
  criterion: string;
  youthCue: string;
  olderCue: string;
  /** The observation applies only to the styles that have a drill here. */
  drillIds: Partial<Record<KickStyle, string>>;
  /** The measured verdicts beside which the observation or its cue would be a contradiction. */
  conflictingVerdicts?: Partial<Record<CheckKey, Verdict[]>>;
}

export function assignToBothStyles(drillId: string): Record<KickStyle, string> {
  return { soccer: drillId, straight_on: drillId };
}
