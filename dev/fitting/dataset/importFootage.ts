import { existsSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';

import type { NamedTrack, RealKick } from './Dataset';
import { readDatasetPart, writeDatasetPart } from './datasetFiles';
import { transformSample } from './transformSample';
import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { findConfirmedCandidate } from '../../../engine/kick/trackKick';
import type { ClipReader } from '../../../engine/tracking/ClipReader';
import { refineTrack } from '../../../engine/tracking/refineTrack';
import { getLastSample, getSteadySidePx, type Track } from '../../../engine/tracking/Track';
import { trackPeople } from '../../../engine/tracking/trackPeople';
import { findMaxBy } from '../../../utils/statistics';
import { findNearestIndex, listTimesMs } from '../../../utils/timeSeries';

/** About the scale of the rendered kicks, so that rounding to whole pixels loses as little. */
const REGION_SIDE_PX = 500;
const NON_KICK_INTERVAL_MS = 200 / 3;

function normalizeTrack(track: Track, originMs: number, isMirrored: boolean): Track {
  const scale = REGION_SIDE_PX / getSteadySidePx(track, originMs);
  return track.map((sample) => ({
    ...transformSample(sample, { x: isMirrored ? -scale : scale, y: scale }),
    tMs: sample.tMs - originMs,
  }));
}

async function trackRealKick(clip: ClipReader, clipPath: string): Promise<RealKick> {
  const { dir, name } = parse(clipPath);
  const truthPath = join(dir, `${name}.truth.json`);
  const labelsMs: RealKick['eventsMs'] = existsSync(truthPath)
    ? JSON.parse(readFileSync(truthPath, 'utf8')).eventsMs
    : {};
  const { track, match } = await findConfirmedCandidate(clip);
  const contactMs = labelsMs.contact ?? match.contactMs;
  const entries = Object.entries(labelsMs).map(([eventKey, tMs]) => [eventKey, tMs - contactMs]);
  return {
    name,
    eventsMs: Object.fromEntries(entries),
    track: normalizeTrack(track, contactMs, match.foot === 'left'),
  };
}

async function trackRealNonKick(clip: ClipReader, clipPath: string): Promise<NamedTrack> {
  const track = findMaxBy((await trackPeople(clip)).tracks, ({ length }) => length);
  const timesMs = listTimesMs(track[0].tMs, getLastSample(track).tMs, NON_KICK_INTERVAL_MS);
  await refineTrack(
    clip,
    track,
    timesMs.map((tMs) => findNearestIndex(clip.timestampsMs, tMs)),
    false,
  );
  return { name: parse(clipPath).name, track: normalizeTrack(track, 0, false) };
}

/** Adds the landmarks of each clip to `part`, in place of any with the same file name. */
export async function importFootage(
  part: 'realKicks' | 'realNonKicks',
  clipPaths: string[],
  readClip: (
    clipPath: string,
    trackClip: (clip: ClipReader) => Promise<NamedTrack>,
  ) => Promise<NamedTrack>,
): Promise<void> {
  const tracksByName = new Map<string, NamedTrack>(
    readDatasetPart(part).map((item) => [item.name, item]),
  );
  const trackClip = part === 'realKicks' ? trackRealKick : trackRealNonKick;
  for (const clipPath of clipPaths) {
    try {
      const item = await readClip(clipPath, (clip) => trackClip(clip, clipPath));
      tracksByName.set(item.name, item);
    } catch (error) {
      if (!(error instanceof ClipRefusedError)) throw error;
      console.warn(`Skipped ${clipPath}: refused as ${error.code}.`);
    }
  }
  writeDatasetPart(part, [...tracksByName.values()]);
}
