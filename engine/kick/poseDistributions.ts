import { KICK_STYLES, type KickStyle } from '../../schemas/terms';
import { createRecord } from '../../utils/createRecord';
import { interpolate } from '../../utils/statistics';
import { findBracket, listTimesMs } from '../../utils/timeSeries';
import FITTED_TEMPLATE from '../estimators/fitted/kickTemplate.json';

/** In leg lengths, in the order of `POSE_FEATURES`. */
export interface PoseDistribution {
  means: number[];
  spreads: number[];
}

export interface KickTemplate {
  /** From contact. */
  timesMs: number[];
  /** At each of `timesMs`. */
  kicks: Record<KickStyle, PoseDistribution[]>;
  /** Of any pose, kicking or not. */
  background: PoseDistribution;
}

const { timesMs, kicks, background }: KickTemplate = FITTED_TEMPLATE;

export const BACKGROUND_DISTRIBUTION = background;
export const TEMPLATE_START_MS = timesMs[0];
export const TEMPLATE_END_MS = timesMs[timesMs.length - 1];
const TABLE_STEP_MS = 5;

function interpolateDistribution(style: KickStyle, tMs: number): PoseDistribution {
  const { fromIndex, toIndex, fraction } = findBracket(timesMs, tMs);
  const [from, to] = [kicks[style][fromIndex], kicks[style][toIndex]];
  return createRecord(['means', 'spreads'], (statistic) =>
    from[statistic].map((value, index) => interpolate(value, to[statistic][index], fraction)),
  );
}

const TABLES = createRecord(KICK_STYLES, (style) =>
  listTimesMs(TEMPLATE_START_MS, TEMPLATE_END_MS, TABLE_STEP_MS).map((tMs) =>
    interpolateDistribution(style, tMs),
  ),
);

/** `offsetMs` is from contact, between `TEMPLATE_START_MS` and `TEMPLATE_END_MS`. */
export function getKickDistribution(style: KickStyle, offsetMs: number): PoseDistribution {
  return TABLES[style][Math.round((offsetMs - TEMPLATE_START_MS) / TABLE_STEP_MS)];
}
