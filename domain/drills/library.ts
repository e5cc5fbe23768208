import { APPROACH_DRILLS } from './catalogue/approach';
import { BACKSWING_DRILLS } from './catalogue/backswing';
import { CONTACT_DRILLS } from './catalogue/contact';
import { DRIVE_STEP_DRILLS } from './catalogue/driveStep';
import { FOLLOW_THROUGH_DRILLS } from './catalogue/followThrough';
import { SETUP_DRILLS } from './catalogue/setup';
import type { Drill } from './Drill';
import type { KickerCategory } from '../scoring/bands';

/** In phase order. */
export const DRILLS: readonly Drill[] = [
  ...SETUP_DRILLS,
  ...APPROACH_DRILLS,
  ...DRIVE_STEP_DRILLS,
  ...BACKSWING_DRILLS,
  ...CONTACT_DRILLS,
  ...FOLLOW_THROUGH_DRILLS,
];

export function findDrill(drillId: string): Drill | undefined {
  return DRILLS.find(({ id }) => id === drillId);
}

/** For an id that the app itself chose. Throws when the library lacks it. */
export function getDrill(drillId: string): Drill {
  const drill = findDrill(drillId);
  if (!drill) throw new Error(`DRILLS has no drill with the id "${drillId}".`);
  return drill;
}

export function isDrillSuitable(drill: Drill, { level, style }: KickerCategory): boolean {
  return drill.levels.includes(level) && drill.styles.includes(style);
}
