import type { LabelledKick } from './LabelledKick';
import { dropFrames, perturbPoints, resampleFrames } from './perturbKick';
import { createKickView, type BodyFrame } from '../../../engine/estimators/kickView';
import {
  computeEventFeatures,
  FEATURE_END_MS,
  FEATURE_START_MS,
} from '../../../engine/estimators/viewFeatures';
import { assignSides } from '../../../engine/kick/assignSides';
import { getLastSample, type Track } from '../../../engine/tracking/Track';
import { FEET, type Foot } from '../../../schemas/terms';
import { selectBetween } from '../../../utils/timeSeries';
import type { Random } from '../createRandom';
import type { Dataset, RealKick } from '../dataset/Dataset';
import type { Example } from '../fitNetwork';

/** Targets are in the order of `EVENT_OUTPUT_KEYS`. NaN is unknown. */
const NON_KICK_TARGETS = [0, NaN, NaN, NaN, NaN];
const SLOW_MOTION_TARGETS = [NaN, 1, NaN, NaN, NaN];
const SLOW_SWING_TARGETS = [NaN, 0, NaN, NaN, NaN];

/** Half speed is the most like a kick, so it has the most examples. */
const SLOW_MOTION_SCALES = [2, 2, 2, 2.5, 4, 4, 8];
/** A beginner's or a child's swing can be this much slower than a fitted one. */
const MAX_SLOW_SWING_SCALE = 1.3;

// Standard deviations. Events are found before the frame is levelled, from the template's contact.
const ROLL_DEG = 5;
const CONTACT_ERROR_MS = 42;
const LOG_TEMPO_DEVIATION = 0.08;

/** The screening pass and the scan infer every other frame. */
const SCREENING = { probability: 0.35, minIntervalMs: 50 };
/** From contact: the strides before a kick, and the landing after it. */
const NON_KICK_RANGES_MS = [
  [-500, -220],
  [220, 330],
];

/** `simulatedKicks` add variety to the events. */
export function listEventExamples(
  dataset: Dataset,
  simulatedKicks: Iterable<LabelledKick>,
  random: Random,
): Example[] {
  const { drawBoolean, drawItem, drawNormal, drawUniform } = random;
  const drawTimeScale = (): number => Math.exp(drawNormal(LOG_TEMPO_DEVIATION));

  function computeFeatures(
    frames: BodyFrame[],
    foot: Foot,
    originMs: number,
    timeScale: number,
  ): number[] {
    const shiftedFrames = frames.map((frame) => ({ ...frame, tMs: frame.tMs - originMs }));
    const nearFrames = selectBetween(shiftedFrames, FEATURE_START_MS, FEATURE_END_MS);
    const keptFrames = dropFrames(
      nearFrames,
      drawBoolean(SCREENING.probability) ? SCREENING.minIntervalMs : 0,
      random,
    );
    const perturbed = perturbPoints(
      { frames: keptFrames, ballBase: null },
      drawNormal(ROLL_DEG),
      random,
    );
    return computeEventFeatures(
      createKickView(perturbed.frames, { foot, contactMs: 0, timeScale }),
    );
  }

  function createKickExample(
    getFrames: (contactMs: number) => BodyFrame[],
    eventsMs: RealKick['eventsMs'],
  ): Example {
    const [originMs, timeScale] = [drawNormal(CONTACT_ERROR_MS), drawTimeScale()];
    const timesMs = [
      originMs - (eventsMs.contact ?? NaN),
      eventsMs.backswing ?? NaN,
      eventsMs.drive_step ?? NaN,
    ];
    return {
      features: computeFeatures(getFrames(originMs), 'right', originMs, timeScale),
      targets: [1, 0, ...timesMs.map((tMs) => -tMs / timeScale)],
    };
  }

  function createTrackedKickExample({ track, eventsMs }: Omit<RealKick, 'name'>): Example {
    return createKickExample(
      (contactMs) => assignSides(track, { foot: 'right', contactMs, timeScale: 1 }),
      eventsMs,
    );
  }

  function createNonKickExample(track: Track, contactMs: number, foot = drawItem(FEET)): Example {
    const frames = assignSides(track, { foot, contactMs, timeScale: 1 });
    return {
      features: computeFeatures(frames, foot, contactMs, drawTimeScale()),
      targets: NON_KICK_TARGETS,
    };
  }

  function createSlowedExample(frames: BodyFrame[], scale: number, targets: number[]): Example {
    const originMs = scale * drawNormal(CONTACT_ERROR_MS);
    const slowedFrames = resampleFrames(frames, (tMs) => (tMs + originMs) / scale);
    return { features: computeFeatures(slowedFrames, 'right', 0, drawTimeScale()), targets };
  }

  function listTempoExamples(frames: BodyFrame[]): Example[] {
    return [
      createSlowedExample(frames, drawItem(SLOW_MOTION_SCALES), SLOW_MOTION_TARGETS),
      createSlowedExample(frames, drawUniform(1, MAX_SLOW_SWING_SCALE), SLOW_SWING_TARGETS),
    ];
  }

  function listExamplesOfKick(kick: Omit<RealKick, 'name'>): Example[] {
    const [startMs, endMs] = drawItem(NON_KICK_RANGES_MS);
    return [
      ...repeatItems([kick], 3).map(createTrackedKickExample),
      createNonKickExample(kick.track, drawNormal(2 * CONTACT_ERROR_MS), 'left'),
      createNonKickExample(kick.track, drawUniform(startMs, endMs)),
      ...listTempoExamples(assignSides(kick.track, { foot: 'right', contactMs: 0, timeScale: 1 })),
    ];
  }

  // The smaller sets are repeated more often, each time with other perturbations.
  return [
    ...Array.from(simulatedKicks, ({ frames, truth }) =>
      createKickExample(() => frames, truth.eventsMs),
    ),
    ...repeatItems(dataset.renderedKicks, 2).flatMap(({ track, truth }) =>
      listExamplesOfKick({ track, eventsMs: truth.eventsMs }),
    ),
    ...repeatItems(dataset.realKicks, 20).flatMap(listExamplesOfKick),
    ...repeatItems(dataset.renderedNonKicks, 50).map(({ track }) =>
      createNonKickExample(track, drawUniform(-450, 330)),
    ),
    ...repeatItems(dataset.realNonKicks, 200).map(({ track }) =>
      createNonKickExample(track, drawUniform(track[0].tMs, getLastSample(track).tMs)),
    ),
  ];
}

function repeatItems<Item>(items: Item[], count: number): Item[] {
  return Array.from({ length: count }, () => items).flat();
}
