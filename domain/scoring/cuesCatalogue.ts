import type { ScoredCheck } from './scoreChecks';
import type { Deviation } from './verdicts';
import type { UnclearReason } from '../../schemas/result';
import type { CheckKey, KickStyle } from '../../schemas/terms';

interface CatalogueCue {
  /** One sentence that says which way to change, or to change nothing. */
  instruction: string;
  /** How to do it, or why. */
  explanation: string;
}

interface CatalogueEntry extends Record<KickStyle, string> {
  instruction: string;
}

/** An instruction for each check and side of its band, with an explanation for each style. */
const CATALOGUE: Record<CheckKey, Record<Deviation, CatalogueEntry>> = {
  plant_depth: {
    low: {
      instruction: 'Plant further forward.',
      soccer: 'Carry your last step up to the ball, so you don’t have to reach for it.',
      straight_on: 'Land your toe about a shoe’s length from the ball, so you don’t reach for it.',
    },
    within: {
      instruction: 'Keep that plant spot.',
      soccer: 'It gives your leg room to swing up through the ball.',
      straight_on: 'It lets your toe meet the ball just as the swing starts to rise.',
    },
    high: {
      instruction: 'Plant further back.',
      soccer: 'Running past the ball traps it under you. End your last step sooner.',
      straight_on: 'Leave about a shoe’s length to the ball, so your toe meets it on the way up.',
    },
  },
  plant_knee_flex: {
    low: {
      instruction: 'Soften your plant knee.',
      soccer: 'Land like a spring, so your hips can swing through without a jolt.',
      straight_on: 'A little give as you land keeps your head level and your toe under the ball.',
    },
    within: {
      instruction: 'Keep that plant-knee bend.',
      soccer: 'It takes your run-up and still gives you a post to swing around.',
      straight_on: 'It holds you at the same height all the way through the ball.',
    },
    high: {
      instruction: 'Firm up your plant leg.',
      soccer: 'Push the ground away as you swing, so your kicking foot clears the turf.',
      straight_on: 'Push the ground away as you swing, so your toe finds the same spot each time.',
    },
  },
  hip_rotation: {
    low: {
      instruction: 'Bring your kicking hip through.',
      soccer: 'Let the hip lead the leg, and finish with your belt buckle facing the posts.',
      straight_on: 'It is hanging back. Send both hip bones at the posts together.',
    },
    within: {
      instruction: 'Keep your hips as they are.',
      soccer: 'They come round to the posts in time with your leg.',
      straight_on: 'They face the posts, so your leg swings down the line.',
    },
    high: {
      instruction: 'Turn your hips less.',
      soccer: 'Stop your belt buckle at the posts, so your leg doesn’t drag across the ball.',
      straight_on: 'Picture headlights on your hips, and hold both beams on the posts.',
    },
  },
  backswing_height: {
    low: {
      instruction: 'Take a bigger backswing.',
      soccer: 'Stretch your last step and let your heel fold up toward your back pocket.',
      straight_on: 'Let your heel fold straight up behind you before the knee snaps through.',
    },
    within: {
      instruction: 'Keep that backswing.',
      soccer: 'Your leg loads fully and still gets to the ball on time.',
      straight_on: 'It loads your knee without pulling you off your line.',
    },
    high: {
      instruction: 'Shorten your backswing.',
      soccer: 'Let your last step load the leg for you, so your foot gets to the ball on time.',
      straight_on: 'A compact swing is easier to bring straight through the ball.',
    },
  },
  contact_trunk_lean: {
    low: {
      instruction: 'Shift your shoulders toward your plant side.',
      soccer: 'Reach your plant-side arm out wide, to make room for a long kicking leg.',
      straight_on: 'You are tipping over your kicking leg. Stack your head over your plant foot.',
    },
    within: {
      instruction: 'Keep that posture at contact.',
      soccer: 'A tall chest over your plant leg leaves you balanced.',
      straight_on: 'With your shoulders over your hips, your leg swings straight.',
    },
    high: {
      instruction: 'Stay taller at contact.',
      soccer: 'You are falling away from the ball. Carry your chest toward the posts.',
      straight_on: 'Hold your shoulders level, so your leg swings straight at the posts.',
    },
  },
  follow_through_height: {
    low: {
      instruction: 'Finish higher.',
      soccer: 'Swing up through the ball and let your leg carry you into a skip.',
      straight_on: 'Hold your toe up and send it at the crossbar after the ball has gone.',
    },
    within: {
      instruction: 'Keep that finish.',
      soccer: 'Your leg carries its speed through the ball and on toward the posts.',
      straight_on: 'Your leg swings through the ball instead of stabbing at it.',
    },
    high: {
      instruction: 'Finish lower.',
      soccer: 'Send your foot out toward the posts, and land in balance.',
      straight_on: 'Drive your toe out at the posts, so you don’t rock back on your heel.',
    },
  },
};

/** These say why a check has no verdict, and neither praise nor correct the swing. */
const UNCLEAR_CUES: Record<UnclearReason, CatalogueCue> = {
  near_edge: {
    instruction: 'Too close to call.',
    explanation: 'The camera can’t tell if this was just inside the target or just outside.',
  },
  joints_missing: {
    instruction: 'Part of you was hard to see.',
    explanation: 'Film in good light, with your whole body in view.',
  },
  frames_missing: {
    instruction: 'The video missed this moment.',
    explanation: 'Film at normal speed, and keep the whole swing in the trim.',
  },
  ball_missing: {
    instruction: 'No ball was seen.',
    explanation: 'This check is measured from the ball.',
  },
  unlike_fitted_kicks: {
    instruction: 'The camera couldn’t read this one.',
    explanation: 'It reads a kick best from straight behind, with the phone held still.',
  },
};

export function getCatalogueCue(
  { checkKey, verdict, unclearReason }: Pick<ScoredCheck, 'checkKey' | 'verdict' | 'unclearReason'>,
  style: KickStyle,
): CatalogueCue {
  if (verdict === 'unclear') return UNCLEAR_CUES[unclearReason ?? 'near_edge'];
  const entry = CATALOGUE[checkKey][verdict];
  return { instruction: entry.instruction, explanation: entry[style] };
}
