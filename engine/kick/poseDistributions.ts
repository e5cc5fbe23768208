import { KICK_TEMPLATE, TEMPLATE_TIMES_MS } from './kickTemplate';
import { POSE_FEATURES, type PoseFeature } from './poseFeatures';
import type { KickStyle } from '../../schemas/terms';
import { interpolate } from '../../utils/statistics';
import { findBracket, interpolateAt, listTimesMs } from '../../utils/timeSeries';

/** In the order of `POSE_FEATURES`. */
export interface PoseDistribution {
  means: number[];
  spreads: number[];
}

export const TEMPLATE_START_MS = TEMPLATE_TIMES_MS[0];
export const TEMPLATE_END_MS = TEMPLATE_TIMES_MS[TEMPLATE_TIMES_MS.length - 1];
const TABLE_STEP_MS = 5;
/** A straight-on kicker has about this much of the lean and arm swing, and follows through higher. */
const STRAIGHT_ON_AMPLITUDE = 0.35;
const STRAIGHT_ON_FOLLOW_THROUGH = 1.5;

export const BACKGROUND_DISTRIBUTION: PoseDistribution = {
  means: POSE_FEATURES.map((feature) => KICK_TEMPLATE[feature].backgroundMean),
  spreads: POSE_FEATURES.map((feature) => KICK_TEMPLATE[feature].backgroundSpread),
};

/** How far a style departs from the background, where the fitted soccer-style template is 1. */
function getAmplitude(style: KickStyle, feature: PoseFeature, tMs: number): number {
  if (style === 'soccer') return 1;
  if (feature !== 'ankleLift') return STRAIGHT_ON_AMPLITUDE;
  return tMs > 0 ? STRAIGHT_ON_FOLLOW_THROUGH : 1;
}

function tabulateTemplate(style: KickStyle): PoseDistribution[] {
  return listTimesMs(TEMPLATE_START_MS, TEMPLATE_END_MS, TABLE_STEP_MS).map((tMs) => {
    const bracket = findBracket(TEMPLATE_TIMES_MS, tMs);
    const listValues = (statistic: keyof PoseDistribution): number[] =>
      POSE_FEATURES.map((feature, index) =>
        interpolate(
          BACKGROUND_DISTRIBUTION[statistic][index],
          interpolateAt(KICK_TEMPLATE[feature][statistic], bracket),
          getAmplitude(style, feature, tMs),
        ),
      );
    return { means: listValues('means'), spreads: listValues('spreads') };
  });
}

const TABLES: Record<KickStyle, PoseDistribution[]> = {
  soccer: tabulateTemplate('soccer'),
  straight_on: tabulateTemplate('straight_on'),
};

/** `offsetMs` is from contact, between `TEMPLATE_START_MS` and `TEMPLATE_END_MS`. */
export function getKickDistribution(style: KickStyle, offsetMs: number): PoseDistribution {
  return TABLES[style][Math.round((offsetMs - TEMPLATE_START_MS) / TABLE_STEP_MS)];
}
