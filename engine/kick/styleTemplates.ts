import { KICK_TEMPLATE, type FeatureTemplate } from './kickTemplate';
import { POSE_FEATURES } from './poseFeatures';
import type { KickStyle } from '../../schemas/terms';
import { interpolate } from '../math/statistics';

/** A straight-on kicker lifts the foot as high, with about this much of the lean and arm swing. */
const STRAIGHT_ON_AMPLITUDE = 0.35;

function attenuateTemplate(template: FeatureTemplate): FeatureTemplate {
  const { means, spreads, backgroundMean, backgroundSpread } = template;
  return {
    ...template,
    means: means.map((mean) => interpolate(backgroundMean, mean, STRAIGHT_ON_AMPLITUDE)),
    spreads: spreads.map((spread) => interpolate(backgroundSpread, spread, STRAIGHT_ON_AMPLITUDE)),
  };
}

/** In the order of `POSE_FEATURES`. */
export const STYLE_TEMPLATES: Record<KickStyle, FeatureTemplate[]> = {
  soccer: POSE_FEATURES.map((feature) => KICK_TEMPLATE[feature]),
  straight_on: POSE_FEATURES.map((feature) =>
    feature === 'ankleLift' ? KICK_TEMPLATE[feature] : attenuateTemplate(KICK_TEMPLATE[feature]),
  ),
};
