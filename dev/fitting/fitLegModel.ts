import type { Random } from './createRandom';
import type { RenderedKick } from './dataset/Dataset';
import { drawMinIntervalMs, dropFrames } from './examples/perturbKick';
import { fitFeatureScaling, fitNetwork, standardizeExample, type Example } from './fitNetwork';
import {
  applyCorrectionStage,
  listFrameCandidates,
  type CorrectionStage,
} from '../../engine/estimators/correctLegs';
import {
  createViewConverter,
  VIEW_SIDES,
  type ViewConverter,
} from '../../engine/estimators/kickView';
import { assignSides } from '../../engine/kick/assignSides';
import { mapFrameLandmarks, type TrackedFrame } from '../../engine/kick/TrackedKick';
import type { CandidateJoint } from '../../engine/pose/Pose';
import { computeDistance } from '../../utils/geometry';
import { computeGaussianWeight, computeSigmoid } from '../../utils/statistics';

/** `exactBodies` is by `frameIndex`. */
interface PerturbedKick extends Pick<RenderedKick, 'exactBodies'> {
  frames: TrackedFrame[];
  converter: ViewConverter;
}

/** Each stage reads the joints that the stages before it corrected. */
const STAGE_JOINTS: CandidateJoint[] = ['ankle', 'knee', 'ankle'];
const COPIES_PER_KICK = 2;
/** In leg lengths. A candidate's target falls off with its distance from the true joint. */
const TARGET_SPREAD = 0.12;

// Standard deviations.
const CONTACT_ERROR_MS = 12;
const LOG_TEMPO_DEVIATION = 0.1;
const LOG_PEAK_DEVIATION = 0.15;

function perturbKick({ track, exactBodies }: RenderedKick, random: Random): PerturbedKick {
  const { drawNormal } = random;
  const hypothesis = {
    foot: 'right' as const,
    contactMs: drawNormal(CONTACT_ERROR_MS),
    timeScale: Math.exp(drawNormal(LOG_TEMPO_DEVIATION)),
  };
  const peakFactor = Math.exp(drawNormal(LOG_PEAK_DEVIATION));
  const minIntervalMs = drawMinIntervalMs(random);
  const frames = assignSides(dropFrames(track, minIntervalMs, random), hypothesis).map((frame) =>
    mapFrameLandmarks(frame, (landmark) => ({
      ...landmark,
      heatmapPeak: landmark.heatmapPeak * peakFactor,
    })),
  );
  return { frames, exactBodies, converter: createViewConverter(frames, hypothesis) };
}

function listExamples(
  { frames, exactBodies, converter }: PerturbedKick,
  joint: CandidateJoint,
): Example[] {
  return listFrameCandidates(frames, joint, converter).flatMap((candidates, index) => {
    if (!candidates) return [];
    const exactBody = exactBodies[frames[index].frameIndex];
    return candidates.landmarks.map((landmark, candidateIndex) => ({
      features: candidates.features[candidateIndex],
      targets: VIEW_SIDES.map((side) =>
        computeGaussianWeight(
          computeDistance(landmark, exactBody[side][joint]) / converter.legLengthPx,
          TARGET_SPREAD,
        ),
      ),
    }));
  });
}

function fitStage(kicks: PerturbedKick[], joint: CandidateJoint, random: Random): CorrectionStage {
  const examples = kicks.flatMap((kick) => listExamples(kick, joint));
  const scaling = fitFeatureScaling(examples);
  const problem = {
    hiddenSizes: [32, 32],
    stepCount: 6000,
    weightDecay: 0.2,
    summaryFeatureCount: 0,
    drawExample: () => standardizeExample(scaling, random.drawItem(examples)),
    outputMeans: [0, 0],
    outputDeviations: [1, 1],
    computeLossSlopes: (logits: number[], targets: number[]) =>
      logits.map((logit, index) => computeSigmoid(logit) - targets[index]),
  };
  return { joint, ...scaling, network: fitNetwork(problem, random) };
}

export function fitLegModel(renderedKicks: RenderedKick[], random: Random): CorrectionStage[] {
  const kicks = renderedKicks.flatMap((kick) =>
    Array.from({ length: COPIES_PER_KICK }, () => perturbKick(kick, random)),
  );
  return STAGE_JOINTS.map((joint) => {
    const stage = fitStage(kicks, joint, random);
    for (const kick of kicks)
      kick.frames = applyCorrectionStage(kick.frames, stage, kick.converter);
    return stage;
  });
}
