import type { ClipReader } from './ClipReader';
import { followPerson } from './followPerson';
import type { Track } from './Track';
import { findBracket } from '../math/timeSeries';
import { interpolateRegion } from '../pose/interpolation';
import type { Region } from '../pose/Region';

function getRegionAt(track: Track, tMs: number): Region {
  const timesMs = track.map((sample) => sample.tMs);
  const { fromIndex, toIndex, fraction } = findBracket(timesMs, tMs);
  return interpolateRegion(track[fromIndex].region, track[toIndex].region, fraction);
}

/** A copy of `track` with a new sample for each of `frameIndices` that shows the person. */
export async function refineTrack(
  clip: ClipReader,
  track: Track,
  frameIndices: number[],
): Promise<Track> {
  const samples = new Map(track.map((sample) => [sample.frameIndex, sample]));
  await clip.readFrames(frameIndices, async (frame) => {
    const sample = await followPerson(frame, getRegionAt(track, frame.tMs), 'landmarksFull');
    if (sample) samples.set(sample.frameIndex, sample);
  });
  return [...samples.values()].sort((a, b) => a.tMs - b.tMs);
}
