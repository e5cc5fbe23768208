import { normal } from 'jstat';

import { TEST_EVIDENCE } from '../../../dev/testing/createTestAnalysis';
import { CHECK_KEYS } from '../../../schemas/terms';
import { addLocalDays } from '../../../utils/localDate';
import { getBand } from '../../scoring/bands';
import { TYPICAL_ERRORS } from '../../scoring/typicalErrors';

export const ANSWERS = { foot: 'right', style: 'soccer', level: 'high_school' };

/** The standard deviation of each measured value. */
const SPREADS = { ...TYPICAL_ERRORS, plant_width: 4, launch_angle: 3, ball_speed: 1.5 };

/** Each maps a uniform fraction to a value with a standard deviation of 1. */
export const DISTRIBUTIONS = {
  normal: (fraction) => normal.inv(fraction, 0, 1),
  logistic: (fraction) => 0.55 * Math.log(fraction / (1 - fraction)),
  exponential: (fraction) => -Math.log(fraction),
};

const MODULUS = 2 ** 31 - 1;
const QUANTILE_COUNT = 2000;
const DATES = Array.from({ length: 400 }, (_, dayIndex) => addLocalDays('2026-08-03', dayIndex));

export function listBands(answers = {}) {
  return CHECK_KEYS.map((checkKey) => ({
    checkKey,
    band: getBand(checkKey, { ...ANSWERS, ...answers }),
  }));
}

const DEFAULT_BANDS = listBands();

/** Day 0 is a Monday. The kick is filmed when it has `values` or a `score`. */
export function createKick({
  dayIndex = 0,
  outcome = null,
  distanceYd = 30,
  practiceId,
  score,
  checks = DEFAULT_BANDS,
  values = score === undefined ? undefined : SPREADS,
  engineVersion = 2,
  evidence = TEST_EVIDENCE,
  answers = ANSWERS,
} = {}) {
  return {
    localDate: DATES[dayIndex],
    outcome,
    spot: distanceYd && { distanceYd, hash: 'middle' },
    practiceId,
    answers,
    foot: answers.foot,
    scores: score === undefined ? null : { overallScore: score, checks },
    measurements: values && {
      engineVersion,
      evidence,
      measured: values,
      readouts: { plantWidthPercent: values.plant_width },
      flight: { launchAngleDeg: values.launch_angle, speedMps: values.ball_speed },
    },
  };
}

export function createEvidenceGap(checkKey) {
  return { ...TEST_EVIDENCE, [checkKey]: { expectedError: 5, gap: 'joints_missing' } };
}

/** Random histories from a fixed seed, with Lehmer's generator. */
export class KickSimulator {
  state = 20270107;

  constructor(distribution = DISTRIBUTIONS.normal) {
    this.quantiles = Array.from({ length: QUANTILE_COUNT }, (_, index) =>
      distribution((index + 0.5) / QUANTILE_COUNT),
    );
  }

  sampleFraction() {
    this.state = (this.state * 48271) % MODULUS;
    return this.state / MODULUS;
  }

  sampleInteger(min, max) {
    return min + ((this.sampleFraction() * (max - min + 1)) | 0);
  }

  sampleNoise() {
    return this.quantiles[this.sampleInteger(0, QUANTILE_COUNT - 1)];
  }

  sampleOutcome(makeProbability) {
    return this.sampleFraction() < makeProbability ? 'good' : 'short';
  }

  /** `shifts` are in standard deviations, and `noiseScale` multiplies each spread. */
  sampleValues(shifts = {}, noiseScale = 1) {
    const values = {};
    for (const key in SPREADS) {
      values[key] = 25 + SPREADS[key] * ((shifts[key] ?? 0) + noiseScale * this.sampleNoise());
    }
    return values;
  }

  shuffleItems(items) {
    return items
      .map((item) => ({ item, order: this.sampleFraction() }))
      .sort((a, b) => a.order - b.order)
      .map(({ item }) => item);
  }
}

/** The fraction of trials in which `runTrial` returns true. */
export function measureRate(trialCount, runTrial) {
  return Array.from({ length: trialCount }, runTrial).filter(Boolean).length / trialCount;
}
