import type { ClipFrame, ClipReader } from './ClipReader';
import { followPerson } from './followPerson';
import { getSteadySidePx, type PoseSample, type Track } from './Track';
import { interpolate } from '../../utils/statistics';
import { findBracket } from '../../utils/timeSeries';
import { interpolatePoint } from '../pose/interpolation';
import type { Region } from '../pose/Region';

export function getRegionAt(track: Track, tMs: number): Region {
  const timesMs = track.map((sample) => sample.tMs);
  const { fromIndex, toIndex, fraction } = findBracket(timesMs, tMs);
  const [from, to] = [track[fromIndex].region, track[toIndex].region];
  return {
    center: interpolatePoint(from.center, to.center, fraction),
    sidePx: getSteadySidePx(track, tMs),
    rotationRad: interpolate(from.rotationRad, to.rotationRad, fraction),
  };
}

export function putSample(track: Track, sample: PoseSample): void {
  const index = track.filter(({ frameIndex }) => frameIndex < sample.frameIndex).length;
  track.splice(index, track[index]?.frameIndex === sample.frameIndex ? 1 : 0, sample);
}

/** Adds a frame that lies between the samples of `track`, or just outside them. */
export async function insertFrame(
  track: Track,
  frame: ClipFrame,
  isMirrored: boolean,
): Promise<void> {
  const sample = await followPerson(frame, { ...getRegionAt(track, frame.tMs), isMirrored });
  if (sample) putSample(track, sample);
}

/** Adds to `track` the frames of `frameIndices` that it lacks, as far as the frame budget goes. */
export async function refineTrack(
  clip: ClipReader,
  track: Track,
  frameIndices: number[],
  isMirrored: boolean,
): Promise<void> {
  const missingFrames = frameIndices.filter(
    (index) =>
      !track.some((sample) => sample.frameIndex === index && sample.isMirrored === isMirrored),
  );
  await clip.readFrames(missingFrames.slice(0, clip.getRemainingCount()), (frame) =>
    insertFrame(track, frame, isMirrored),
  );
}
