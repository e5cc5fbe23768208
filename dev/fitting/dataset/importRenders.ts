import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { KickMotion, RenderedKick } from './Dataset';
import { writeDatasetPart } from './datasetFiles';
import { convertJointsToBody } from './trackBatch';

/** As sample_motions.py writes it: `jointsM` is by joint, time and axis. */
type MotionEntry = Omit<KickMotion, 'bodiesM'> & { jointsM: number[][][] };

/** With fewer samples, the engine would have lost the person. */
const MIN_SAMPLE_COUNT = 13;

function readMotions(path: string): KickMotion[] {
  const entries: MotionEntry[] = JSON.parse(readFileSync(path, 'utf8'));
  return entries.map(({ jointsM, ...motion }) => ({
    ...motion,
    bodiesM: motion.timesMs.map((_, index) =>
      convertJointsToBody(jointsM.map((path) => path[index])),
    ),
  }));
}

/** Replaces the rendered parts of the dataset with the renderer's output in `directory`. */
export async function importRenders(
  directory: string,
  trackVideo: (videoPath: string) => Promise<RenderedKick[]>,
): Promise<void> {
  const listPaths = (suffix: string): string[] =>
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith(suffix))
      .sort((a, b) => parseInt(a) - parseInt(b))
      .map((fileName) => join(directory, fileName));

  const movements: RenderedKick[] = [];
  for (const videoPath of listPaths('.mp4')) movements.push(...(await trackVideo(videoPath)));
  const tracked = movements.filter(({ track }) => track.length >= MIN_SAMPLE_COUNT);
  const kicks = tracked.filter(({ truth }) => truth.style);
  const nonKicks = tracked.filter(({ truth }) => !truth.style);
  const motions = listPaths('.motions.json').flatMap(readMotions);
  if ([kicks, nonKicks, motions].some((items) => items.length === 0))
    throw new Error(`${directory} must hold batches of kicks and of non-kicks, and motions.`);

  writeDatasetPart('renderedKicks', kicks);
  writeDatasetPart(
    'renderedNonKicks',
    nonKicks.map(({ truth, track }) => ({ name: truth.take, track })),
  );
  writeDatasetPart('motions', motions);
}
