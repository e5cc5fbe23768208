import type { ClipFrame } from './ClipReader';
import type { Size } from '../FrameSource';
import { computeDistance } from '../math/geometry';
import type { Region } from '../pose/Region';
import type { Detection } from '../pose/tensorsToDetections';

/** The detector misses a person under about a third of its input's height. */
const TILE_SIDE_PER_FRAME_HEIGHT = 0.6;
const MAX_TILE_STEP = 0.75;
/** Hip centres closer than this fraction of a region's side belong to one person. */
const SAME_PERSON_DISTANCE = 0.15;

function listTileCenters(lengthPx: number, sidePx: number): number[] {
  const stepCount = Math.ceil((lengthPx - sidePx) / (MAX_TILE_STEP * sidePx));
  if (stepCount <= 0) return [lengthPx / 2];
  const stepPx = (lengthPx - sidePx) / stepCount;
  return Array.from({ length: stepCount + 1 }, (_, index) => sidePx / 2 + index * stepPx);
}

/** The whole frame, then overlapping tiles from the middle outwards. */
export function listSearchRegions({ width, height }: Size): Region[] {
  const middle = { x: width / 2, y: height / 2 };
  const sidePx = TILE_SIDE_PER_FRAME_HEIGHT * height;
  const tiles = [middle.y, sidePx / 2, height - sidePx / 2]
    .flatMap((y) => listTileCenters(width, sidePx).map((x) => ({ x, y })))
    .map((center) => ({ center, sidePx, rotationRad: 0 }));
  return [{ center: middle, sidePx: Math.max(width, height), rotationRad: 0 }, ...tiles];
}

export function isSamePerson(a: Region, b: Region): boolean {
  return computeDistance(a.center, b.center) < SAME_PERSON_DISTANCE * Math.max(a.sidePx, b.sidePx);
}

/** One region for each person that the detector sees, the most certain first. */
export async function findPeople(frame: ClipFrame, searchRegions: Region[]): Promise<Region[]> {
  const detections: Detection[] = [];
  for (const region of searchRegions) detections.push(...(await frame.detectPeople(region)));
  const people: Region[] = [];
  for (const { region } of detections.sort((a, b) => b.score - a.score)) {
    if (!people.some((person) => isSamePerson(person, region))) people.push(region);
  }
  return people;
}
