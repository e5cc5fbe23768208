import type { ClipFrame } from './ClipReader';
import { computeDistance } from '../../utils/geometry';
import type { Pose } from '../pose/Pose';
import type { Region } from '../pose/Region';
import type { Detection } from '../pose/tensorsToDetections';

/** Hip centres closer than this fraction of a region's side belong to one person. */
const SAME_PERSON_DISTANCE = 0.12;
/** A detection that leans more is no one on their feet. */
const MAX_ROTATION_RAD = 1;

export function isSamePerson(a: Region, b: Region): boolean {
  return computeDistance(a.center, b.center) < SAME_PERSON_DISTANCE * Math.max(a.sidePx, b.sidePx);
}

/** The detector also fires on parts of a body, where the landmark model then imagines a person. */
export function isPartOf({ center }: Region, { nose, left, right }: Pose): boolean {
  const joints = [nose, left.shoulder, right.shoulder, left.ankle, right.ankle];
  const isWithin = (axis: 'x' | 'y'): boolean =>
    joints.some((joint) => joint[axis] <= center[axis]) &&
    joints.some((joint) => joint[axis] >= center[axis]);
  return isWithin('x') && isWithin('y');
}

/** One region for each person that the detector sees, the most certain first. */
export async function findPeople(frame: ClipFrame, searchRegions: Region[]): Promise<Region[]> {
  const detections: Detection[] = [];
  for (const region of searchRegions) detections.push(...(await frame.detectPeople(region)));
  const people: Region[] = [];
  for (const { region } of detections.sort((a, b) => b.score - a.score)) {
    if (Math.abs(region.rotationRad) > MAX_ROTATION_RAD) continue;
    if (!people.some((person) => isSamePerson(person, region))) people.push(region);
  }
  return people;
}
