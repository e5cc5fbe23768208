import type { ClipReader } from './ClipReader';
import { followPerson } from './followPerson';
import type { Track } from './Track';
import { findBracket } from '../math/timeSeries';
import type { LandmarkModelName } from '../pose/createPoseEstimator';
import { interpolateRegion } from '../pose/interpolation';
import type { Region } from '../pose/Region';

interface Refinement {
  frameIndices: number[];
  modelName: LandmarkModelName;
  isMirrored: boolean;
}

function getRegionAt(track: Track, tMs: number): Region {
  const timesMs = track.map((sample) => sample.tMs);
  const { fromIndex, toIndex, fraction } = findBracket(timesMs, tMs);
  return interpolateRegion(track[fromIndex].region, track[toIndex].region, fraction);
}

/** A copy of `track` with a new sample for each of `frameIndices` that shows the person. */
export async function refineTrack(
  clip: ClipReader,
  track: Track,
  { frameIndices, modelName, isMirrored }: Refinement,
): Promise<Track> {
  let samples = track;
  await clip.readFrames(frameIndices, async (frame) => {
    const region = { ...getRegionAt(samples, frame.tMs), isMirrored };
    const sample = await followPerson(frame, region, modelName);
    if (!sample) return;
    const otherSamples = samples.filter(({ frameIndex }) => frameIndex !== frame.frameIndex);
    samples = [...otherSamples, sample].sort((a, b) => a.tMs - b.tMs);
  });
  return samples;
}
