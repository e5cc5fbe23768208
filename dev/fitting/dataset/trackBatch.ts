import { readFile } from 'node:fs/promises';

import { PIXELS_PER_METER, type CameraPose, type KickTruth, type RenderedKick } from './Dataset';
import { transformSample } from './transformSample';
import {
  createBody,
  VIEW_JOINTS,
  VIEW_SIDES,
  type Body,
} from '../../../engine/estimators/kickView';
import { MEASURING_WINDOWS } from '../../../engine/kick/framePlan';
import type { PoseEstimator } from '../../../engine/pose/createPoseEstimator';
import type { ClipFrame } from '../../../engine/tracking/ClipReader';
import { followPerson } from '../../../engine/tracking/followPerson';
import { measureFrame } from '../../../engine/tracking/measureFrame';
import { getLastSample, getSteadySidePx, type Track } from '../../../engine/tracking/Track';
import type { Point } from '../../../utils/geometry';
import { findMaxBy } from '../../../utils/statistics';
import { selectBetween } from '../../../utils/timeSeries';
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
const SCREENING_FRAME_STEP = 3;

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

/** As the engine does: it follows the person through some frames, then measures the swing's. */
async function trackCrops(frames: ClipFrame[], cropSidePx: number): Promise<Track> {
  const center = { x: cropSidePx / 2, y: cropSidePx / 2 };
  const swingFrames = MEASURING_WINDOWS.flatMap(({ startMs, endMs }) =>
    selectBetween(frames, startMs, endMs),
  );
  const track: Track = [];
  for (const frame of frames) {
    if (swingFrames.includes(frame) && frame.frameIndex % SCREENING_FRAME_STEP !== 0) continue;
    const sample = await followPerson(frame, {
      center,
      sidePx:
        track.length > 0 ? getSteadySidePx(track, frame.tMs) : INITIAL_REGION_SIDE * cropSidePx,
      rotationRad: track.length > 0 ? getLastSample(track).region.rotationRad : 0,
    });
    if (sample) track.push(sample);
  }
  if (track.length === 0) return track;
  for (const frame of swingFrames) await measureFrame(track, frame, false);
  return track;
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
  const kicks: RenderedKick[] = [];
  let frameIndex = 0;
  for (const entry of entries) {
    const frames: ClipFrame[] = [];
    for (const { tMs } of entry.crops) {
      const estimator = poseEstimator(await frameSource.decodeFrame(frameIndex), frameSize);
      frames.push({ frameIndex: frameIndex++, tMs, ...estimator });
    }
    const track = await trackCrops(frames, frameSize.width);
    kicks.push(createRenderedKick(entry, track, frameSize.width));
  }
  frameSource.close();
  return kicks;
}
