import type { ClipFrame } from './ClipReader';
import { followPerson } from './followPerson';
import { getRegionAt, putSample } from './refineTrack';
import type { Track } from './Track';
import { computeLocalMean } from '../estimators/smoothing';

/** Of the region that fits the body. The model finds a swinging foot more often in a closer view. */
const SIDE_FRACTION = 0.87;
const SIDE_SPREAD_MS = 120;
const ROTATION_SPREAD_MS = 60;
/** A side that differs by more than this fraction has swollen to take in a neighbour. */
const SIDE_OUTLIER_FRACTION = 0.15;

/**
 * Infers a frame that the checks read, in place of any sample that `track` has of it. The model's
 * landmarks follow its region, so the region is an average, which another trim of the clip repeats.
 */
export async function measureFrame(
  track: Track,
  frame: ClipFrame,
  isMirrored: boolean,
): Promise<void> {
  const { tMs: centerMs } = frame;
  const averageRegions = (
    field: 'sidePx' | 'rotationRad',
    spreadMs: number,
    outlierDistance?: number,
  ): number =>
    computeLocalMean(
      track.map(({ tMs, region }) => ({ tMs, value: region[field], weight: 1 })),
      { centerMs, spreadMs },
      outlierDistance,
    );
  const { center, sidePx: medianSidePx } = getRegionAt(track, centerMs);
  const sidePx = averageRegions('sidePx', SIDE_SPREAD_MS, SIDE_OUTLIER_FRACTION * medianSidePx);
  const sample = await followPerson(frame, {
    center,
    sidePx: SIDE_FRACTION * sidePx,
    rotationRad: averageRegions('rotationRad', ROTATION_SPREAD_MS),
    isMirrored,
  });
  // The model's own side shrinks with its input, and would shrink the next frame's in turn.
  if (sample) putSample(track, { ...sample, region: { ...sample.region, sidePx } });
}
