import type { ClipFrame } from './ClipReader';
import { findPeople, isSamePerson } from './findPeople';
import { followPerson } from './followPerson';
import { listSearchRegions } from './searchRegions';
import { getLastSample, type PoseSample, type Track } from './Track';
import type { Size } from '../FrameSource';
import { computeDistance } from '../math/geometry';
import { interpolatePoint } from '../pose/interpolation';
import type { Region } from '../pose/Region';

export interface PeopleTracker {
  readonly tracks: Track[];
  /** Extends the tracks by one frame, which is later than the frames before it. */
  trackFrame(frame: ClipFrame): Promise<void>;
}

const MAX_PERSON_COUNT = 4;
const MAX_DETECTIONS_TRIED = 3;
/** A region's side, as a fraction of the frame's height: a person about a ninth of it. */
const MIN_REGION_SIDE = 0.15;
/** A track starts on a sample of this quality, and ends `TRACK_TIMEOUT_MS` after its last one. */
const CONFIRMED_QUALITY = 0.42;
const TRACK_TIMEOUT_MS = 700;
/** The detector searches on every frame while no one moves, and otherwise this often. */
const SEARCH_INTERVAL_MS = 600;
/** In region sides a second. */
const MIN_MOVING_SPEED = 0.15;
const MAX_RUNNING_SPEED = 2.5;

function isConfirmed(sample: PoseSample): boolean {
  return sample.quality >= CONFIRMED_QUALITY;
}

function isActive(track: Track, tMs: number): boolean {
  return track
    .slice(-6)
    .some((sample) => isConfirmed(sample) && tMs - sample.tMs < TRACK_TIMEOUT_MS);
}

function isMoving(track: Track): boolean {
  const [from, to] = track.slice(-2);
  if (!to) return true;
  const distancePx = Math.max(
    computeDistance(from.pose.left.ankle, to.pose.left.ankle),
    computeDistance(from.pose.right.ankle, to.pose.right.ankle),
  );
  return distancePx / to.region.sidePx > (MIN_MOVING_SPEED * (to.tMs - from.tMs)) / 1000;
}

function predictRegion(track: Track, tMs: number): Region {
  const [from, to] = track.slice(-2);
  if (!to) return from.region;
  const fraction = (tMs - from.tMs) / (to.tMs - from.tMs);
  // Only x has momentum: the hips bob up and down with each stride.
  const { x } = interpolatePoint(from.region.center, to.region.center, fraction);
  return { ...to.region, center: { x, y: to.region.center.y } };
}

function canContinue(track: Track, { region, tMs }: PoseSample): boolean {
  const last = getLastSample(track);
  const reachPx = (MAX_RUNNING_SPEED * region.sidePx * Math.min(tMs - last.tMs, 250)) / 1000;
  return (
    computeDistance(last.region.center, region.center) < reachPx &&
    Math.abs(Math.log(last.region.sidePx / region.sidePx)) < 0.4
  );
}

/** Follows everyone who could be the kicker through sparse frames, with the fastest model. */
export function createPeopleTracker(frameSize: Size): PeopleTracker {
  const searches = listSearchRegions(frameSize);
  const tracks: Track[] = [];
  let searchCount = 0;
  let lastSearchMs = -Infinity;

  function listSeenTracks({ tMs }: ClipFrame): Track[] {
    return tracks.filter((track) => getLastSample(track).tMs === tMs);
  }

  function findSeenTrack(frame: ClipFrame, region: Region): Track | undefined {
    return listSeenTracks(frame).find((track) => isSamePerson(getLastSample(track).region, region));
  }

  function addDetectedSample(frame: ClipFrame, sample: PoseSample): void {
    const seenTrack = findSeenTrack(frame, sample.region);
    if (seenTrack) {
      if (sample.quality > getLastSample(seenTrack).quality) seenTrack.splice(-1, 1, sample);
      return;
    }
    const lostTrack = tracks.find(
      (track) => isActive(track, frame.tMs) && canContinue(track, sample),
    );
    if (lostTrack) lostTrack.push(sample);
    else tracks.push([sample]);
  }

  async function searchFrame(frame: ClipFrame): Promise<void> {
    lastSearchMs = frame.tMs;
    const people = await findPeople(frame, searches[searchCount++ % searches.length]);
    const newPeople = people.filter((region) => {
      const seenTrack = findSeenTrack(frame, region);
      const isTracked = seenTrack && isConfirmed(getLastSample(seenTrack));
      return !isTracked && region.sidePx >= MIN_REGION_SIDE * frameSize.height;
    });
    for (const region of newPeople.slice(0, MAX_DETECTIONS_TRIED)) {
      const sample = await followPerson(frame, region, 'landmarksLite');
      if (sample && isConfirmed(sample)) addDetectedSample(frame, sample);
    }
  }

  async function trackFrame(frame: ClipFrame): Promise<void> {
    const getPriority = (track: Track): number =>
      getLastSample(track).region.sidePx * getLastSample(track).quality * (isMoving(track) ? 2 : 1);
    const activeTracks = tracks
      .filter((track) => isActive(track, frame.tMs))
      .sort((a, b) => getPriority(b) - getPriority(a))
      .slice(0, MAX_PERSON_COUNT);
    for (const track of activeTracks) {
      const sample = await followPerson(frame, predictRegion(track, frame.tMs), 'landmarksLite');
      if (sample && !findSeenTrack(frame, sample.region)) track.push(sample);
    }

    const [mainTrack] = activeTracks;
    const isFollowing =
      listSeenTracks(frame).includes(mainTrack) &&
      isConfirmed(getLastSample(mainTrack)) &&
      isMoving(mainTrack);
    if (!isFollowing || frame.tMs - lastSearchMs >= SEARCH_INTERVAL_MS) await searchFrame(frame);
  }

  return { tracks, trackFrame };
}
