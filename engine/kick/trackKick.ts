import type { TrackedKick } from './TrackedKick';
import { ClipRefusedError } from '../../domain/clipRefusal';
import { computeDistance } from '../math/geometry';
import { findMaxBy } from '../math/statistics';
import { findNearestIndex, listTimesMs } from '../math/timeSeries';
import type { ClipReader } from '../tracking/ClipReader';
import { createPeopleTracker } from '../tracking/createPeopleTracker';
import { refineTrack } from '../tracking/refineTrack';
import type { PoseSample } from '../tracking/Track';

/** How far the ankles are to the right of the shoulders; it peaks at contact. */
function computeSlant({ pose: { left, right }, region }: PoseSample): number {
  return (left.ankle.x + right.ankle.x - left.shoulder.x - right.shoulder.x) / region.sidePx;
}

export async function trackKick(clip: ClipReader): Promise<TrackedKick> {
  const { frameSize, timestampsMs } = clip;
  const listFrames = (startMs: number, endMs: number, stepMs: number): number[] => [
    ...new Set(listTimesMs(startMs, endMs, stepMs).map((t) => findNearestIndex(timestampsMs, t))),
  ];
  const tracker = createPeopleTracker(frameSize);
  const sparseFrames = listFrames(0, timestampsMs[timestampsMs.length - 1], 167);
  await clip.readFrames(sparseFrames, tracker.trackFrame);
  const samples = tracker.tracks.flat().filter(({ pose }) => pose.left.ankle.y < frameSize.height);
  if (samples.length < 0.7 * sparseFrames.length) throw new ClipRefusedError('body_not_visible');

  const peak = findMaxBy(samples, (sample) => Math.abs(computeSlant(sample)));
  if (Math.abs(computeSlant(peak)) < 0.2) throw new ClipRefusedError('no_kick');
  const sparseTrack = tracker.tracks.find((track) => track.includes(peak)) ?? [];
  const track = await refineTrack(
    clip,
    sparseTrack,
    listFrames(peak.tMs - 300, peak.tMs + 350, 33),
  );
  const foot = computeSlant(peak) > 0 ? 'right' : 'left';
  const contact = findMaxBy(
    track.filter(({ tMs }) => Math.abs(tMs - peak.tMs) < 200),
    ({ pose: { left, right } }) =>
      computeDistance(left.ankle, right.ankle) - 1.5 * Math.abs(left.ankle.y - right.ankle.y),
  ).tMs;
  return {
    foot,
    eventsMs: {
      drive_step: Math.max(0, contact - 115),
      backswing: Math.max(0, contact - 72),
      contact,
    },
    frameSize,
    frames: track.map(({ frameIndex, tMs, pose }) => ({
      frameIndex,
      tMs,
      nose: pose.nose,
      plant: pose[foot === 'left' ? 'right' : 'left'],
      kicking: pose[foot],
    })),
  };
}
