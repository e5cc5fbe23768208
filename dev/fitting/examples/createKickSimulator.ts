// Rendering and inferring a kick costs ten times as much as sampling its motion. So most fitted
// kicks are exact joints, given the errors that the pose model made on a similar rendered kick.
import type { LabelledKick, LabelledRender } from './LabelledKick';
import { projectMotion } from './projectMotion';
import { computeCenter, createBody, type Body } from '../../../engine/estimators/kickView';
import { interpolatePoint } from '../../../engine/pose/interpolation';
import { computeDistance, type Point } from '../../../utils/geometry';
import { findBracket } from '../../../utils/timeSeries';
import type { Random } from '../createRandom';
import { PIXELS_PER_METER, type CameraPose, type KickMotion } from '../dataset/Dataset';

type BodyPath = (tMs: number) => Body<Point>;

/** Each phase takes its frames from its own reference kick, matched at `matchTimesMs`. */
const PHASES = [
  { startMs: -Infinity, endMs: -200, matchTimesMs: [-400, -250] },
  { startMs: -200, endMs: 40, matchTimesMs: [-130, -70, 0] },
  { startMs: 40, endMs: Infinity, matchTimesMs: [90, 180, 300] },
];
/** A random factor of up to this on each squared distance varies the choice among the nearest. */
const MAX_DISTANCE_FACTOR = 1.6;
/** A landmark this far from its joint was guessed, so it would not follow the joint elsewhere. */
const GUESS_DISTANCE_PX = 0.2 * PIXELS_PER_METER;
/** The pose model hardly sees the pelvis turn or tilt. */
const HIP_SENSITIVITY = 0.3;

function createBodyPath(timesMs: number[], bodies: Body<Point>[]): BodyPath {
  return (tMs) => {
    const { fromIndex, toIndex, fraction } = findBracket(timesMs, tMs);
    return createBody((side, joint) =>
      interpolatePoint(bodies[fromIndex][side][joint], bodies[toIndex][side][joint], fraction),
    );
  };
}

/** For each phase, the joints relative to the hips. */
function describePostures(getBody: BodyPath): number[][] {
  return PHASES.map(({ matchTimesMs }) =>
    matchTimesMs.map(getBody).flatMap((body) => {
      const hips = computeCenter(body, 'hip');
      const joints = [body.plant, body.kicking].flatMap((side) => [
        side.shoulder,
        side.knee,
        side.ankle,
      ]);
      return joints.flatMap(({ x, y }) => [x - hips.x, y - hips.y]);
    }),
  );
}

function computeSquaredDistance(a: number[], b: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) {
    const difference = a[index] - b[index];
    sum += difference * difference;
  }
  return sum;
}

/** Where the model would put `landmarks`, which it found for the joints `from`, for the joints `to`. */
function transferLandmarks(landmarks: Body, from: Body<Point>, to: Body<Point>): Body {
  const [fromHips, toHips] = [computeCenter(from, 'hip'), computeCenter(to, 'hip')];
  return createBody((side, joint) => {
    const landmark = landmarks[side][joint];
    const errorRatio = computeDistance(landmark, from[side][joint]) / GUESS_DISTANCE_PX;
    const sensitivity = (joint === 'hip' ? HIP_SENSITIVITY : 1) / (1 + errorRatio ** 4);
    const transferAxis = (axis: keyof Point): number =>
      landmark[axis] +
      sensitivity * (to[side][joint][axis] - from[side][joint][axis]) +
      (1 - sensitivity) * (toHips[axis] - fromHips[axis]);
    return { x: transferAxis('x'), y: transferAxis('y'), heatmapPeak: landmark.heatmapPeak };
  });
}

export function createKickSimulator(
  renderedKicks: LabelledRender[],
  random: Random,
): (motion: KickMotion, camera: CameraPose) => LabelledKick {
  const references = renderedKicks.map((kick) => ({
    ...kick,
    postures: describePostures(
      createBodyPath(
        kick.frames.map(({ tMs }) => tMs),
        kick.exactBodies,
      ),
    ),
  }));

  function drawSimilarKick(posture: number[], phaseIndex: number): LabelledRender {
    let [nearest, minDistance] = [references[0], Infinity];
    for (const reference of references) {
      const distance = computeSquaredDistance(posture, reference.postures[phaseIndex]);
      if (distance >= minDistance) continue;
      const variedDistance = distance * random.drawUniform(1, MAX_DISTANCE_FACTOR);
      if (variedDistance < minDistance) [nearest, minDistance] = [reference, variedDistance];
    }
    return nearest;
  }

  return (motion, camera) => {
    const { bodies, ballBase } = projectMotion(motion, camera);
    const getBody = createBodyPath(motion.timesMs, bodies);
    const matches = describePostures(getBody).map((posture, phaseIndex) =>
      drawSimilarKick(posture, phaseIndex),
    );
    const frames = matches.flatMap((match, phaseIndex) =>
      match.frames.flatMap((frame, index) => {
        const { tMs } = frame;
        if (tMs < PHASES[phaseIndex].startMs || tMs >= PHASES[phaseIndex].endMs) return [];
        return { tMs, ...transferLandmarks(frame, match.exactBodies[index], getBody(tMs)) };
      }),
    );
    const sourceTakes = [motion, ...matches].map(({ truth }) => truth.take);
    return { truth: motion.truth, eyeM: camera.eyeM, ballBase, frames, sourceTakes };
  };
}
