import type { Level, PostWidth } from '../../schemas/terms';

/** 10 ft. */
export const CROSSBAR_HEIGHT_M = 3.048;

/** Between the uprights: 23 ft 4 in, and 18 ft 6 in. */
export const POST_WIDTHS_M: Record<PostWidth, number> = { high_school: 7.112, college: 5.639 };

export const DEFAULT_POST_WIDTHS: Record<Level, PostWidth> = {
  youth: 'high_school',
  high_school: 'high_school',
  college: 'college',
  adult: 'college',
};
