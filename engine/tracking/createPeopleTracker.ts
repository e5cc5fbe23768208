import type { ClipFrame } from './ClipReader';
import { UNKNOWN_MOTION, type FrameMotion } from './createMotionDetector';
import { findPeople, isPartOf, isSamePerson } from './findPeople';
import { followPerson } from './followPerson';
import { listSearchRegions } from './searchRegions';
import { getLastSample, type PoseSample, type Track } from './Track';
import { canContinue, isCrouching, isMoving, predictRegion } from './trackMotion';
import type { Size } from '../FrameSource';
import type { Region } from '../pose/Region';

export interface PeopleTracker {
  readonly tracks: Track[];
  /**
   * Extends the tracks by a frame that is later than the last, and resolves with who is in it. The
   * models run only where `motion` shows a change.
   */
  trackFrame(frame: ClipFrame, motion?: FrameMotion): Promise<PoseSample[]>;
  discardSamplesBefore(tMs: number): void;
}

const MAX_PERSON_COUNT = 4;
const MAX_DETECTIONS_TRIED = 4;
/** A region's side, as a fraction of the frame's height: a person about a ninth of it. */
const MIN_REGION_SIDE = 0.15;
/** A track starts on a sample of this quality, and ends `TRACK_TIMEOUT_MS` after its last one. */
const CONFIRMED_QUALITY = 0.42;
export const TRACK_TIMEOUT_MS = 700;
/** How often the detector looks for newcomers while the main person moves, and stands still. */
const MOVING_SEARCH_INTERVAL_MS = 950;
const STILL_SEARCH_INTERVAL_MS = 350;
/** After this many frames with no one in them, each frame gets one search instead of all. */
const FULL_SEARCH_FRAME_COUNT = 2;

/** A person who crouches needs longer than this to stand up and kick. */
const CROUCHING_INTERVAL_MS = 1100;

function isConfirmed(sample: PoseSample): boolean {
  return sample.quality >= CONFIRMED_QUALITY;
}

function isActive(track: Track, { tMs }: ClipFrame): boolean {
  return track
    .slice(-4)
    .some((sample) => isConfirmed(sample) && tMs - sample.tMs < TRACK_TIMEOUT_MS);
}

/** Whether the last sample of `track` can stand for the next frame, which saves an inference. */
function canRepeat(track: Track, { tMs }: ClipFrame, motion: FrameMotion): boolean {
  const { pose, region } = getLastSample(track);
  if (!motion.hasPersonMoved(region)) return true;
  const isStale = track.some(
    (sample) => sample.pose === pose && tMs - sample.tMs > CROUCHING_INTERVAL_MS,
  );
  return !isStale && track.length > 1 && isCrouching(track.slice(-2));
}

/** Filmed from behind, the kicker is near the camera and moves. */
function computePriority(track: Track): number {
  const { region, quality } = getLastSample(track);
  return region.sidePx * quality * (isMoving(track) ? 3 : 1);
}

/** Follows everyone who could be the kicker through sparse frames. */
export function createPeopleTracker(frameSize: Size): PeopleTracker {
  const searches = listSearchRegions(frameSize);
  const tracks: Track[] = [];
  /** The tracks that have a sample of the current frame. */
  let seenTracks: Track[] = [];
  let searchCount = 0;
  let lastSearchMs = -Infinity;
  let emptyFrameCount = 0;

  function findSeenTrack(region: Region): Track | undefined {
    return seenTracks.find((track) => isSamePerson(getLastSample(track).region, region));
  }

  function addSample(sample: PoseSample, possibleTracks: Track[]): void {
    const seenTrack = findSeenTrack(sample.region);
    if (seenTrack) {
      if (sample.quality > getLastSample(seenTrack).quality) seenTrack.splice(-1, 1, sample);
      return;
    }
    const track =
      possibleTracks.find((other) => !seenTracks.includes(other) && canContinue(other, sample)) ??
      [];
    if (track.length === 0) {
      if (!isConfirmed(sample)) return;
      tracks.push(track);
    }
    track.push(sample);
    seenTracks.push(track);
  }

  function isFollowed(track: Track | undefined): boolean {
    return track !== undefined && seenTracks.includes(track) && isConfirmed(getLastSample(track));
  }

  function isNewcomer(region: Region): boolean {
    const samples = seenTracks.map(getLastSample).filter(isConfirmed);
    return (
      region.sidePx >= MIN_REGION_SIDE * frameSize.height &&
      !samples.some(
        (sample) => isSamePerson(sample.region, region) || isPartOf(region, sample.pose),
      )
    );
  }

  async function searchFrame(
    frame: ClipFrame,
    motion: FrameMotion,
    activeTracks: Track[],
  ): Promise<void> {
    // A person changes the picture both where they were and where they are.
    const bodyRegions = seenTracks
      .filter(isFollowed)
      .flatMap((track) => track.slice(-2).map(({ region }) => region));
    const searchRegions = searches[searchCount++ % searches.length].filter((region) =>
      motion.hasNewcomer(region, bodyRegions),
    );
    if (searchRegions.length > 0) lastSearchMs = frame.tMs;
    const people = await findPeople(frame, searchRegions);
    for (const region of people.filter(isNewcomer).slice(0, MAX_DETECTIONS_TRIED)) {
      if (!isNewcomer(region)) continue;
      let sample = await followPerson(frame, region);
      // The detector's region is rough, so a doubtful pose gets a second try in its own.
      if (sample && !isConfirmed(sample)) sample = await followPerson(frame, sample.region);
      if (sample && isConfirmed(sample)) addSample(sample, activeTracks);
    }
  }

  function isSearchDue({ tMs }: ClipFrame, mainTrack: Track): boolean {
    if (!isFollowed(mainTrack)) return true;
    const intervalMs = isMoving(mainTrack) ? MOVING_SEARCH_INTERVAL_MS : STILL_SEARCH_INTERVAL_MS;
    return tMs - lastSearchMs >= intervalMs;
  }

  async function trackFrame(frame: ClipFrame, motion = UNKNOWN_MOTION): Promise<PoseSample[]> {
    const previousTracks = seenTracks;
    seenTracks = [];
    const activeTracks = tracks
      .filter((track) => isActive(track, frame))
      .sort((a, b) => computePriority(b) - computePriority(a));
    for (const track of activeTracks.slice(0, MAX_PERSON_COUNT)) {
      const lastSample = getLastSample(track);
      const isRepeated = previousTracks.includes(track) && canRepeat(track, frame, motion);
      const sample = isRepeated
        ? { ...lastSample, frameIndex: frame.frameIndex, tMs: frame.tMs }
        : await followPerson(frame, predictRegion(track, frame.tMs));
      if (sample) addSample(sample, [track]);
    }

    if (isSearchDue(frame, activeTracks[0])) await searchFrame(frame, motion, activeTracks);
    const maxSearchCount = emptyFrameCount < FULL_SEARCH_FRAME_COUNT ? searches.length : 1;
    for (let count = 1; count < maxSearchCount && seenTracks.length === 0; count++) {
      await searchFrame(frame, motion, activeTracks);
    }
    emptyFrameCount = seenTracks.length === 0 ? emptyFrameCount + 1 : 0;
    return seenTracks.map(getLastSample);
  }

  function discardSamplesBefore(startMs: number): void {
    for (const track of tracks) track.splice(0, track.filter(({ tMs }) => tMs < startMs).length);
    tracks.splice(0, tracks.length, ...tracks.filter((track) => track.length > 0));
  }

  return { tracks, trackFrame, discardSamplesBefore };
}
