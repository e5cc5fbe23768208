// In a quarter of a swing's frames, the pose model draws the kicking leg on the other leg, an arm
// or the ground. Its heatmap mostly has a weaker peak at the true position too. A network chooses
// among the peaks, from the time, the other joints and the frames around.
import { computeProximity, listCandidateFeatures } from './candidateFeatures';
import { runNetwork, standardizeFeatures, type FeatureScaling, type Network } from './Ensemble';
import { createViewConverter, VIEW_SIDES, type ViewConverter } from './kickView';
import type { Foot } from '../../schemas/terms';
import { computeDistance } from '../../utils/geometry';
import { computeSigmoid, computeWeightedMean, findMaxBy } from '../../utils/statistics';
import type { TrackedFrame } from '../kick/TrackedKick';
import type { BodySide, CandidateJoint, Landmark } from '../pose/Pose';

/** `network` gives the log-odds that a candidate is the joint of each of `VIEW_SIDES`. */
export interface CorrectionStage extends FeatureScaling {
  joint: CandidateJoint;
  network: Network;
}

interface FrameCandidates {
  /** From contact. */
  tMs: number;
  /** In image coordinates. */
  landmarks: Landmark[];
  features: number[][];
}

/** From contact: the frames that the networks are fitted to. */
const CORRECTED_WINDOW = { startMs: -240, endMs: 475 };
/** From contact. A real kicker can step on with the plant foot sooner than any fitted one. */
const PLANT_CORRECTION_END_MS = 260;
/** Candidates of like probability share a joint, so that no small change makes it jump. */
const PROBABILITY_EXPONENT = 3;

/** For each of `frames`; null for one that is not corrected. */
export function listFrameCandidates(
  frames: TrackedFrame[],
  joint: CandidateJoint,
  { convertFrame, convertPoint }: ViewConverter,
): (FrameCandidates | null)[] {
  const viewFrames = frames.map(convertFrame);
  return frames.map(({ plant, kicking, candidates }, index) => {
    const { tMs } = viewFrames[index];
    const isInWindow = tMs >= CORRECTED_WINDOW.startMs && tMs <= CORRECTED_WINDOW.endMs;
    if (!isInWindow || candidates[joint].length === 0) return null;
    const modelLandmarks = [plant[joint], kicking[joint]];
    const landmarks = [...modelLandmarks, ...candidates[joint]];
    const viewCandidates = landmarks.map((landmark, landmarkIndex) => ({
      ...convertPoint(landmark),
      isLandmark: landmarkIndex < modelLandmarks.length,
    }));
    return {
      tMs,
      landmarks,
      features: listCandidateFeatures(viewFrames, index, joint, viewCandidates),
    };
  });
}

function combineCandidates(landmarks: Landmark[], probabilities: number[]): Landmark {
  const weights = probabilities.map((probability) => probability ** PROBABILITY_EXPONENT);
  const combineField = (field: keyof Landmark): number =>
    computeWeightedMean(
      landmarks.map((landmark) => landmark[field]),
      weights,
    );
  return {
    x: combineField('x'),
    y: combineField('y'),
    visibility: combineField('visibility'),
    // Squared, a probability has about the scale of the model's own peaks.
    heatmapPeak: Math.max(...probabilities) ** 2,
  };
}

export function applyCorrectionStage(
  frames: TrackedFrame[],
  stage: CorrectionStage,
  converter: ViewConverter,
): TrackedFrame[] {
  return listFrameCandidates(frames, stage.joint, converter).map((candidates, index) => {
    const frame = frames[index];
    if (!candidates) return frame;
    const logits = candidates.features.map((features) =>
      runNetwork(stage.network, standardizeFeatures(stage, features)),
    );
    const [plant, kicking] = VIEW_SIDES.map((side, sideIndex) => {
      if (side === 'plant' && candidates.tMs > PLANT_CORRECTION_END_MS) return frame.plant;
      const probabilities = logits.map((sideLogits) => computeSigmoid(sideLogits[sideIndex]));
      return {
        ...frame[side],
        [stage.joint]: combineCandidates(candidates.landmarks, probabilities),
      };
    });
    return { ...frame, plant, kicking };
  });
}

/** Gives `side` the foot that the model drew nearest to its ankle. A distant foot is a guess. */
function attachFoot(side: BodySide, modelFrame: TrackedFrame, legLengthPx: number): BodySide {
  const measureDistance = ({ ankle }: BodySide): number =>
    computeDistance(ankle, side.ankle) / legLengthPx;
  const foot = findMaxBy([modelFrame.plant, modelFrame.kicking], (leg) => -measureDistance(leg));
  const moveLandmark = (landmark: Landmark): Landmark => ({
    x: landmark.x + side.ankle.x - foot.ankle.x,
    y: landmark.y + side.ankle.y - foot.ankle.y,
    visibility: landmark.visibility,
    heatmapPeak: Math.min(
      side.ankle.heatmapPeak,
      landmark.heatmapPeak * computeProximity(measureDistance(foot)),
    ),
  });
  return { ...side, heel: moveLandmark(foot.heel), foot_index: moveLandmark(foot.foot_index) };
}

/** `frames` are in a level, steady image. */
export function correctLegs(
  stages: CorrectionStage[],
  frames: TrackedFrame[],
  kick: { foot: Foot; contactMs: number },
): TrackedFrame[] {
  const converter = createViewConverter(frames, kick);
  return stages
    .reduce((corrected, stage) => applyCorrectionStage(corrected, stage, converter), frames)
    .map((frame, index) => ({
      ...frame,
      plant: attachFoot(frame.plant, frames[index], converter.legLengthPx),
      kicking: attachFoot(frame.kicking, frames[index], converter.legLengthPx),
    }));
}
