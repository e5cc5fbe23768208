import type { PoseFeature } from './poseFeatures';

/** The centre and spread of a feature, in leg lengths. */
interface FeatureTemplate {
  /** At each of `TEMPLATE_TIMES_MS` in a kick. */
  means: number[];
  spreads: number[];
  /** In any pose, kicking or not. */
  backgroundMean: number;
  backgroundSpread: number;
}

/** From contact. */
export const TEMPLATE_TIMES_MS = [-500, -350, -250, -175, -115, -60, 0, 60, 120, 200, 300, 450];

/** Robust statistics of tracked rendered and real kicks; docs/tracking.md gives the method. */
export const KICK_TEMPLATE: Record<PoseFeature, FeatureTemplate> = {
  ankleLift: {
    means: [0.13, 0.16, 0.1, 0.21, 0.39, 0.28, 0.08, 0.31, 0.44, 0.36, 0.22, 0.11],
    spreads: [0.09, 0.1, 0.08, 0.15, 0.24, 0.19, 0.08, 0.16, 0.26, 0.3, 0.23, 0.11],
    backgroundMean: 0.08,
    backgroundSpread: 0.09,
  },
  ankleSeparation: {
    means: [0.48, 0.24, 0.27, 0.53, 0.45, 0.26, 0.33, 0.29, 0.16, 0.19, 0.28, 0.31],
    spreads: [0.24, 0.18, 0.22, 0.36, 0.37, 0.22, 0.13, 0.14, 0.13, 0.17, 0.21, 0.24],
    backgroundMean: 0.27,
    backgroundSpread: 0.22,
  },
  legSlant: {
    means: [-0.17, -0.14, -0.07, 0.01, 0.12, 0.28, 0.48, 0.45, 0.35, 0.25, 0.15, 0.11],
    spreads: [0.09, 0.13, 0.12, 0.1, 0.11, 0.11, 0.12, 0.13, 0.13, 0.14, 0.13, 0.11],
    backgroundMean: 0,
    backgroundSpread: 0.16,
  },
  raisedLegSlant: {
    means: [-0.07, -0.18, -0.05, -0.12, -0.03, 0.29, 0.62, 0.59, 0.38, 0.2, 0.02, -0.04],
    spreads: [0.29, 0.22, 0.19, 0.36, 0.32, 0.23, 0.14, 0.19, 0.2, 0.23, 0.19, 0.17],
    backgroundMean: 0,
    backgroundSpread: 0.26,
  },
  shankSlant: {
    means: [-0.24, -0.22, -0.14, -0.1, -0.05, 0.04, 0.18, 0.18, 0.13, 0.08, 0.05, 0.06],
    spreads: [0.11, 0.13, 0.11, 0.08, 0.1, 0.11, 0.08, 0.07, 0.07, 0.08, 0.1, 0.1],
    backgroundMean: 0,
    backgroundSpread: 0.14,
  },
  hipHeight: {
    means: [0.95, 0.99, 0.97, 0.91, 0.86, 0.81, 0.83, 0.89, 0.93, 0.93, 0.93, 0.93],
    spreads: [0.09, 0.08, 0.08, 0.1, 0.15, 0.15, 0.13, 0.12, 0.12, 0.11, 0.1, 0.09],
    backgroundMean: 0.96,
    backgroundSpread: 0.1,
  },
  armReach: {
    means: [0.16, 0.31, 0.53, 0.7, 0.72, 0.59, 0.34, 0.16, 0.08, 0.09, 0.08, 0.15],
    spreads: [0.13, 0.22, 0.22, 0.17, 0.16, 0.21, 0.21, 0.15, 0.14, 0.15, 0.24, 0.29],
    backgroundMean: 0.23,
    backgroundSpread: 0.19,
  },
  armHeight: {
    means: [-0.54, -0.43, -0.32, -0.26, -0.19, -0.21, -0.31, -0.48, -0.46, -0.45, -0.41, -0.3],
    spreads: [0.11, 0.15, 0.16, 0.18, 0.21, 0.25, 0.27, 0.19, 0.2, 0.22, 0.21, 0.22],
    backgroundMean: -0.51,
    backgroundSpread: 0.19,
  },
  wristSeparation: {
    means: [0.32, 0.65, 0.93, 1.17, 1.22, 1.05, 0.67, 0.39, 0.26, 0.29, 0.39, 0.53],
    spreads: [0.25, 0.36, 0.33, 0.28, 0.27, 0.33, 0.32, 0.24, 0.19, 0.21, 0.27, 0.39],
    backgroundMean: 0.44,
    backgroundSpread: 0.32,
  },
  shoulderTilt: {
    means: [0.01, 0.01, 0.03, 0.03, 0.04, 0.04, 0.05, 0.06, 0.06, 0.08, 0.09, 0.09],
    spreads: [0.05, 0.05, 0.05, 0.06, 0.06, 0.07, 0.07, 0.07, 0.08, 0.07, 0.06, 0.06],
    backgroundMean: 0,
    backgroundSpread: 0.06,
  },
};
