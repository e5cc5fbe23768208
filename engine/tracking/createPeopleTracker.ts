import type { ClipFrame } from './ClipReader';
import { findPeople, isSamePerson, listSearchRegions } from './findPeople';
import { followPerson } from './followPerson';
import type { PoseSample, Track } from './Track';
import type { Size } from '../FrameSource';
import type { Region } from '../pose/Region';

export interface PeopleTracker {
  readonly tracks: Track[];
  /** Extends the tracks by one frame, which is later than the frames before it. */
  trackFrame(frame: ClipFrame): Promise<void>;
}

const MAX_PERSON_COUNT = 3;

export function createPeopleTracker(frameSize: Size): PeopleTracker {
  const searchRegions = listSearchRegions(frameSize);
  const tracks: Track[] = [];

  async function trackFrame(frame: ClipFrame): Promise<void> {
    const samples: PoseSample[] = [];
    async function followNewPerson(region: Region): Promise<PoseSample | null> {
      const sample = await followPerson(frame, region, 'landmarksLite');
      if (!sample || samples.some((other) => isSamePerson(other.region, sample.region)))
        return null;
      samples.push(sample);
      return sample;
    }

    for (const track of tracks.slice(-MAX_PERSON_COUNT)) {
      const sample = await followNewPerson(track[track.length - 1].region);
      if (sample) track.push(sample);
    }
    if (samples.length > 0) return;
    for (const region of (await findPeople(frame, searchRegions)).slice(0, MAX_PERSON_COUNT)) {
      const sample = await followNewPerson(region);
      if (sample) tracks.push([sample]);
    }
  }

  return { tracks, trackFrame };
}
