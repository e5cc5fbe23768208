import { computeMedian } from '../../utils/statistics';
import { selectNearest } from '../../utils/timeSeries';
import type { Pose } from '../pose/Pose';
import type { Region } from '../pose/Region';

export interface PoseSample {
  frameIndex: number;
  tMs: number;
  pose: Pose;
  /** The region that fits the pose. */
  region: Region;
  /** The mean heatmap peak of the trunk and legs. Poses that the model imagines stay under 0.4. */
  quality: number;
  /** True when the model saw the frame flipped left to right. */
  isMirrored: boolean;
  /** True when `pose` is from an earlier frame, and only `region` has followed the person since. */
  isOutdated?: boolean;
}

/** One person's inferred frames, in time order. */
export type Track = PoseSample[];

export function getLastSample(track: Track): PoseSample {
  return track[track.length - 1];
}

/** Returns `track` itself when it has none, so that frames can still be inserted into it. */
export function omitOutdatedSamples(track: Track): Track {
  const samples = track.filter(({ isOutdated }) => !isOutdated);
  return samples.length === track.length ? track : samples;
}

/** Approximate, but unlike the legs in the image it does not shrink as they bend. */
const LEG_LENGTHS_PER_REGION_SIDE = 3;
const STEADY_SAMPLE_COUNT = 5;

export function getLegLengthPx({ region }: PoseSample): number {
  return region.sidePx / LEG_LENGTHS_PER_REGION_SIDE;
}

/** A median, because a region that swells to take in a neighbour would otherwise stay so. */
export function getSteadySidePx(track: Track, tMs: number): number {
  const samples = selectNearest(track, tMs, STEADY_SAMPLE_COUNT);
  return computeMedian(samples.map(({ region }) => region.sidePx));
}
