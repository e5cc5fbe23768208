import { readFile } from 'node:fs/promises';

import { PIXELS_PER_METER, type CameraPose, type KickTruth, type RenderedKick } from './Dataset';
import { transformSample } from './transformSample';
import {
  createBody,
  VIEW_JOINTS,
  VIEW_SIDES,
  type Body,
} from '../../../engine/estimators/kickView';
import type { PoseEstimator } from '../../../engine/pose/createPoseEstimator';
import { followPerson } from '../../../engine/tracking/followPerson';
import { getLastSample, getSteadySidePx, type Track } from '../../../engine/tracking/Track';
import type { Point } from '../../../utils/geometry';
import { findMaxBy } from '../../../utils/statistics';
import { openNodeFrameSource } from '../../analysis/openNodeFrameSource';

/** A square around the hips, from its top-left corner. Positions are at a focal length of 1. */
interface Crop extends Point {
  tMs: number;
  side: number;
  depthM: number;
  joints: Point[];
}

/** As render_batches.py writes it. The truth of a non-kick has only `take`. */
export interface BatchEntry {
  truth: KickTruth;
  camera: CameraPose;
  ballSpot: Point;
  crops: Crop[];
}

/** The engine's region as a fraction of a crop's side, until the pose model has fitted one. */
const INITIAL_REGION_SIDE = 0.85;

/** The renderer lists the joints of the plant side, then those of the kicking side. */
export function convertJointsToBody<Value>(joints: Value[]): Body<Value> {
  return createBody(
    (side, joint) =>
      joints[VIEW_SIDES.indexOf(side) * VIEW_JOINTS.length + VIEW_JOINTS.indexOf(joint)],
  );
}

/** Moves each sample of `cropTrack` from its own crop into one image. */
export function createRenderedKick(
  { truth, camera, ballSpot, crops }: BatchEntry,
  cropTrack: Track,
  cropSidePx: number,
): RenderedKick {
  const findCrop = (tMs: number): Crop => findMaxBy(crops, (crop) => -Math.abs(crop.tMs - tMs));
  const focalLengthPx = PIXELS_PER_METER * findCrop(0).depthM;
  const convertToPixel = ({ x, y }: Point): Point => ({
    x: x * focalLengthPx,
    y: y * focalLengthPx,
  });
  return {
    truth,
    eyeM: camera.eyeM,
    ballBase: convertToPixel(ballSpot),
    track: cropTrack.map((sample) => {
      const crop = findCrop(sample.tMs);
      const scale = (crop.side * focalLengthPx) / cropSidePx;
      return transformSample(sample, { x: scale, y: scale }, convertToPixel(crop));
    }),
    exactBodies: cropTrack.map(({ tMs }) =>
      convertJointsToBody(findCrop(tMs).joints.map(convertToPixel)),
    ),
  };
}

export async function trackBatch(
  poseEstimator: PoseEstimator,
  videoPath: string,
): Promise<RenderedKick[]> {
  const entries: BatchEntry[] = JSON.parse(
    await readFile(videoPath.replace(/mp4$/, 'json'), 'utf8'),
  );
  const frameSource = await openNodeFrameSource(videoPath);
  const { frameSize } = frameSource;
  const center = { x: frameSize.width / 2, y: frameSize.height / 2 };
  const kicks: RenderedKick[] = [];
  let frameIndex = 0;
  for (const entry of entries) {
    const track: Track = [];
    for (const { tMs } of entry.crops) {
      const frame = {
        frameIndex,
        tMs,
        ...poseEstimator(await frameSource.decodeFrame(frameIndex++), frameSize),
      };
      const sample = await followPerson(frame, {
        center,
        sidePx:
          track.length > 0 ? getSteadySidePx(track, tMs) : INITIAL_REGION_SIDE * frameSize.width,
        rotationRad: track.length > 0 ? getLastSample(track).region.rotationRad : 0,
      });
      if (sample) track.push(sample);
    }
    kicks.push(createRenderedKick(entry, track, frameSize.width));
  }
  frameSource.close();
  return kicks;
}
