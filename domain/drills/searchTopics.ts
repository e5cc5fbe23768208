import { getCorrectiveDrillId } from './correctiveDrill';
import { DRILLS } from './library';
import { USUAL_CAUSES, type MissType } from './usualCauses';
import { CHECK_KEYS, KICK_STYLES, type CheckKey, type KickStyle } from '../../schemas/terms';
import { RESULT_LABELS } from '../kicks/outcomeWording';
import { FAULTS } from '../observations/faults';
import { ANGLE_LABELS, CHECK_LABELS } from '../scoring/checkWording';
import { describeVerdict } from '../scoring/verdictWording';

/** Links the app's own vocabulary to drills whose text may not contain it. */
interface SearchTopic {
  phrases: string[];
  /** The most relevant first. An id may repeat. */
  drillIds: string[];
}

function createCheckTopic(checkKey: CheckKey, ...synonyms: string[]): SearchTopic {
  return {
    phrases: [CHECK_LABELS[checkKey], ...synonyms],
    drillIds: (['low', 'high', 'within'] as const).flatMap((verdict) =>
      KICK_STYLES.map((style) => getCorrectiveDrillId(checkKey, verdict, style)),
    ),
  };
}

function createVerdictTopics(checkKey: CheckKey): SearchTopic[] {
  return (['low', 'high'] as const).map((verdict) => ({
    phrases: [describeVerdict(checkKey, verdict)],
    drillIds: KICK_STYLES.map((style) => getCorrectiveDrillId(checkKey, verdict, style)),
  }));
}

/** The drills for `style` alone precede those for both styles. */
function listStyleDrillIds(style: KickStyle): string[] {
  const drills = DRILLS.filter(({ styles }) => styles.includes(style));
  return [...drills.filter(({ styles }) => styles.length === 1), ...drills].map(({ id }) => id);
}

function listMissDrillIds(...missTypes: MissType[]): string[] {
  return KICK_STYLES.flatMap((style) =>
    missTypes.flatMap((missType) => USUAL_CAUSES[missType][style].map(({ drillId }) => drillId)),
  );
}

export const SEARCH_TOPICS: readonly SearchTopic[] = [
  createCheckTopic('plant_depth', 'Behind the ball', 'Ahead of the ball'),
  createCheckTopic('plant_knee_flex', ANGLE_LABELS.plant_knee),
  createCheckTopic('hip_rotation', ANGLE_LABELS.kicking_hip, 'Hip rotation'),
  createCheckTopic('backswing_height', ANGLE_LABELS.kicking_knee),
  createCheckTopic('contact_trunk_lean', ANGLE_LABELS.trunk_lean),
  createCheckTopic('follow_through_height'),
  { phrases: ['Plant width'], drillIds: ['plant_spot_line', 'one_step_kicks'] },
  { phrases: ['Approach time'], drillIds: ['go_on_the_catch', 'slow_to_quick'] },
  { phrases: ['Launch angle'], drillIds: ['bench_swings', 'no_step_kicks'] },
  { phrases: ['Ball speed'], drillIds: ['heel_to_pocket', 'band_knee_drive', 'slow_to_quick'] },

  ...CHECK_KEYS.flatMap(createVerdictTopics),
  ...FAULTS.map(({ title, drillIds }) => ({ phrases: [title], drillIds: Object.values(drillIds) })),

  { phrases: ['Soccer', 'Soccer style'], drillIds: listStyleDrillIds('soccer') },
  { phrases: ['Straight-on', 'Straight-on style'], drillIds: listStyleDrillIds('straight_on') },

  {
    phrases: ['Accuracy', 'I miss left or right'],
    drillIds: [
      'plant_spot_line',
      'small_target',
      'yard_line_kicks',
      'one_upright_kicks',
      'hash_to_hash',
    ],
  },
  {
    phrases: ['Distance', 'Range', 'Power', 'My kicks come up short'],
    drillIds: ['heel_to_pocket', 'band_knee_drive', 'open_and_close_hips', 'skip_through'],
  },
  {
    phrases: ['Consistency', 'Inconsistent', 'No two kicks are alike'],
    drillIds: [
      'steps_back_and_over',
      'straight_back_steps',
      'short_jab_step',
      'pendulum_swings',
      'routine_on_the_clock',
    ],
  },
  {
    phrases: ['Contact', 'Low', 'The ball comes off low or wobbles'],
    drillIds: ['sweet_spot_taps', 'locked_toe_kicks', 'no_step_kicks'],
  },

  {
    // Either side is a pull for one kicking foot and a push for the other.
    phrases: [RESULT_LABELS.wide_left, RESULT_LABELS.wide_right, 'Misses', 'Missed', 'Missing'],
    drillIds: listMissDrillIds('pull', 'push'),
  },
  { phrases: ['Hook', 'Pull'], drillIds: listMissDrillIds('pull') },
  { phrases: ['Slice', 'Push'], drillIds: listMissDrillIds('push') },
  {
    phrases: [RESULT_LABELS.short, 'Short misses'],
    drillIds: listMissDrillIds('short'),
  },
];
