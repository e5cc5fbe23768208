import type { ClipFrame } from './ClipReader';
import { UNKNOWN_MOTION, type FrameMotion } from './createMotionDetector';
import { findPeople, isPartOf, isSamePerson } from './findPeople';
import { followPerson } from './followPerson';
import { repeatSample } from './repeatSample';
import { listSearchRegions } from './searchRegions';
import { getLastSample, type PoseSample, type Track } from './Track';
import { canContinue, isMoving, predictRegion } from './trackMotion';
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
/** A person who walks toward the camera grows by up to this factor between two inferences. */
const MAX_OUTDATED_GROWTH = 1.5;

function isConfirmed(sample: PoseSample): boolean {
  return sample.quality >= CONFIRMED_QUALITY;
}

function isActive(track: Track, { tMs }: ClipFrame): boolean {
  return track
    .slice(-4)
    .some((sample) => isConfirmed(sample) && tMs - sample.tMs < TRACK_TIMEOUT_MS);
}

function getCoveredRegion({ region, isOutdated }: PoseSample): Region {
  return isOutdated ? { ...region, sidePx: MAX_OUTDATED_GROWTH * region.sidePx } : region;
}

/** Of two samples of the same frame, it keeps the one of higher quality. */
function prependSamples(track: Track, earlierTrack: Track): void {
  const [first, last] = [track[0], getLastSample(earlierTrack)];
  if (last.tMs === first.tMs && last.quality > first.quality) track[0] = last;
  track.unshift(...earlierTrack.filter(({ tMs }) => tMs < first.tMs));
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

  /** False also for a track that was joined to another in the current frame. */
  function isUnseen(track: Track): boolean {
    return tracks.includes(track) && !seenTracks.includes(track);
  }

  function addSample(sample: PoseSample, possibleTracks: Track[]): void {
    const seenTrack = findSeenTrack(sample.region);
    if (seenTrack) {
      if (sample.quality > getLastSample(seenTrack).quality) seenTrack.splice(-1, 1, sample);
      return;
    }
    const track =
      possibleTracks.find((other) => isUnseen(other) && canContinue(other, sample)) ?? [];
    if (track.length === 0) {
      if (!isConfirmed(sample)) return;
      tracks.push(track);
    }
    track.push(sample);
    seenTracks.push(track);
  }

  /** After a weak sample, the detector can have started a second track on the same person. */
  function extendTrack(track: Track, sample: PoseSample): void {
    const seenTrack = findSeenTrack(sample.region);
    if (seenTrack && seenTrack[0].tMs >= getLastSample(track).tMs && canContinue(track, sample)) {
      prependSamples(seenTrack, track);
      tracks.splice(tracks.indexOf(track), 1);
    }
    addSample(sample, [track]);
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
      .flatMap((track) => track.slice(-2).map(getCoveredRegion));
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
      const repeatedSample = previousTracks.includes(track) && repeatSample(track, frame, motion);
      const sample = repeatedSample || (await followPerson(frame, predictRegion(track, frame.tMs)));
      if (sample) extendTrack(track, sample);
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
