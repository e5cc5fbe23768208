import type { Diagram } from './Diagram';

export const FOLLOW_THROUGH_DIAGRAMS = {
  bench_swings: {
    view: 'side',
    description:
      'The kicking foot brushes the grass, then rises over a low bench to above hip height.',
    figure: { pose: 'highFinish', x: 116 },
    equipmentPath: 'M186 138h52M194 138v20M230 138v20',
    arrows: [{ from: [136, 150], control: [184, 134], to: [200, 82] }],
    labels: [
      ['Up and over', 248, 94],
      ['Bench', 212, 180],
    ],
  },
  hold_the_finish: {
    view: 'side',
    description:
      'The kicking leg stops at hip height, and the kicker stays balanced inside a box of cones.',
    figure: { pose: 'levelFinish', x: 136 },
    guidePath: 'M214 98H288',
    cones: [
      [104, 151],
      [178, 151],
    ],
    labels: [
      ['Hip height', 252, 90],
      ['Land in the box and hold', 142, 180],
    ],
  },
  yard_line_kicks: {
    view: 'above',
    description:
      'The ball sits on a yard line and is kicked straight along it, inside a corridor two yards to each side.',
    equipmentPath: 'M160 0V14M160 160V190',
    guidePath: 'M120 10V110M200 10V110',
    balls: [[160, 146]],
    plantFootprints: [[130, 148, 0]],
    arrows: [{ from: [160, 128], to: [160, 22] }],
    labels: [
      ['Within', 236, 54],
      ['2 yards', 236, 69],
      ['Yard line', 198, 180],
    ],
  },
  skip_through: {
    view: 'side',
    description:
      'The rising leg carries the kicker in a small skip from the plant spot to a marker toward the target.',
    figure: { pose: 'highFinish', x: 168 },
    equipmentPath: 'M162 161h30M88 161h30',
    arrows: [{ from: [104, 150], control: [130, 112], to: [158, 144] }],
    labels: [
      ['Skip', 128, 120],
      ['Plant', 102, 180],
      ['Land', 178, 180],
    ],
  },
  one_upright_kicks: {
    view: 'side',
    description:
      'From 15 yards along the end line, the ball is kicked at the top half of the near upright.',
    figure: { pose: 'highFinish', x: 76 },
    equipmentPath: 'M250 14V96q20 0 20 22v40',
    balls: [[176, 56]],
    arrows: [{ from: [190, 50], control: [214, 38], to: [240, 38] }],
    labels: [
      ['Upright', 282, 44],
      ['15 yards', 176, 180],
    ],
  },
} satisfies Record<string, Diagram>;
