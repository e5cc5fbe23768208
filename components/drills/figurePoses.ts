import type { DiagramPoint, FigurePose } from '../../domain/drills/diagrams/Diagram';

/** SVG path data, from an origin on the ground under the plant ankle. */
interface FigureShape {
  head: DiagramPoint;
  trunk: string;
  arms: string;
  /** Hip, knee, ankle, toe. */
  plantLeg: string;
  kickingLeg: string;
}

const STRIDING_BODY = {
  head: [-12, -107],
  trunk: 'M-18 -58L-16 -89',
  arms: 'M-40 -68L-33 -82L-16 -90L4 -85L23 -88',
  plantLeg: 'M-18 -57L-3 -32L0 -3H11',
} as const;

const PLANTED_BODY = {
  head: [1, -107],
  trunk: 'M-4 -59L-6 -90',
  arms: 'M-34 -66L-24 -80L-6 -91L15 -85L34 -87',
  plantLeg: 'M-4 -58L4 -31L-3 -3H8',
} as const;

const TALL_BODY = {
  head: [1, -111],
  trunk: 'M0 -62L-1 -93',
  arms: 'M-36 -75L-19 -81L-1 -94L19 -87L37 -91',
  plantLeg: 'M0 -61L4 -32L0 -3H11',
} as const;

export const FIGURE_SHAPES: Record<FigurePose, FigureShape> = {
  landing: {
    head: [7, -100],
    trunk: 'M-8 -52L1 -83',
    arms: 'M-26 -66L-15 -78L1 -84L20 -74L38 -77',
    plantLeg: 'M-8 -51L13 -30L0 -3H11',
    kickingLeg: 'M-8 -51L-18 -25L-45 -28L-52 -20',
  },
  backswing: { ...STRIDING_BODY, kickingLeg: 'M-18 -57L-40 -37L-56 -60L-67 -58' },
  compactBackswing: { ...PLANTED_BODY, kickingLeg: 'M-4 -58L-20 -33L-48 -39L-55 -31' },
  kneeDrive: { ...TALL_BODY, kickingLeg: 'M0 -61L27 -50L15 -25L21 -16' },
  instepContact: { ...PLANTED_BODY, kickingLeg: 'M-4 -58L16 -38L23 -13L27 -3' },
  toeContact: { ...PLANTED_BODY, kickingLeg: 'M-4 -58L15 -36L21 -8L32 -10' },
  forwardSwing: { ...TALL_BODY, kickingLeg: 'M0 -61L22 -42L42 -22L53 -21' },
  levelFinish: { ...TALL_BODY, kickingLeg: 'M0 -61L29 -62L58 -59L69 -62' },
  highFinish: {
    head: [8, -116],
    trunk: 'M6 -67L4 -98',
    arms: 'M-28 -78L-14 -87L4 -99L25 -97L43 -102',
    plantLeg: 'M6 -66L5 -37L0 -9L9 -3',
    kickingLeg: 'M6 -66L34 -75L62 -82L72 -88',
  },
  leaningFromBehind: {
    head: [-8, -108],
    trunk: 'M9 -60L-2 -90',
    arms: 'M-50 -88L-26 -88L-2 -91L17 -83L26 -69',
    plantLeg: 'M7 -58L3 -31L0 -3',
    kickingLeg: 'M11 -59L25 -36L39 -12L46 -5',
  },
  uprightFromBehind: {
    head: [2, -111],
    trunk: 'M5 -62L3 -93',
    arms: 'M-40 -86L-20 -88L3 -94L19 -83L24 -67',
    plantLeg: 'M3 -60L0 -31L0 -3',
    kickingLeg: 'M7 -60L17 -35L26 -11L32 -4',
  },
};
