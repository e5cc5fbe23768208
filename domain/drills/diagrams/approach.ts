import type { Diagram } from './Diagram';

export const APPROACH_DIAGRAMS = {
  approach_lane: {
    view: 'above',
    description:
      'Two rows of three cones form a straight diagonal lane from the stance to the plant spot.',
    cones: [
      [80, 128],
      [110, 95],
      [140, 62],
      [124, 166],
      [154, 133],
      [184, 100],
    ],
    markers: [[190, 44]],
    plantFootprints: [
      [190, 44, 0],
      [74, 154, 42],
    ],
    kickingFootprints: [[84, 170, 42]],
    arrows: [{ from: [96, 146], to: [174, 62] }],
    labels: [
      ['Plant spot', 240, 48],
      ['1 yard wide', 206, 156],
    ],
  },
  square_hips_rails: {
    view: 'above',
    description:
      'Footprints run between two parallel rails, with the hips square across them at every step.',
    equipmentPath: 'M124 14V178M196 14V178',
    guidePath: 'M104 76H216M104 134H216',
    plantFootprints: [
      [148, 160, 0],
      [148, 56, 0],
    ],
    kickingFootprints: [[172, 112, 0]],
    arrows: [{ from: [172, 92], to: [172, 20] }],
    labels: [
      ['Hips square', 260, 80],
      ['Rail', 100, 40],
    ],
  },
  short_jab_step: {
    view: 'above',
    description:
      'The plant foot takes one short step to a strip of tape, then two longer steps lead to the ball.',
    equipmentPath: 'M106 102L132 130',
    balls: [[244, 34]],
    plantFootprints: [
      [74, 156, 48],
      [108, 126, 48],
      [214, 38, 0],
    ],
    kickingFootprints: [[164, 104, 45]],
    arrows: [
      { from: [64, 138], to: [92, 112] },
      { from: [176, 88], to: [202, 56] },
    ],
    labels: [
      ['Short jab', 52, 104],
      ['Tape', 150, 146],
      ['Long last step', 244, 92],
    ],
  },
  slow_to_quick: {
    view: 'above',
    description: 'Three steps, marked slow, smooth and quick, grow longer on the way to the ball.',
    balls: [[216, 30]],
    plantFootprints: [
      [130, 152, 25],
      [186, 34, 0],
    ],
    kickingFootprints: [[164, 112, 25]],
    arrows: [
      { from: [98, 176], to: [108, 156] },
      { from: [114, 138], to: [130, 106] },
      { from: [136, 94], to: [164, 38] },
    ],
    labels: [
      ['Slow', 166, 162],
      ['Smooth', 208, 120],
      ['Quick', 206, 68],
    ],
  },
  go_on_the_catch: {
    view: 'above',
    description:
      'A partner tosses the ball seven yards to the holder, and the kicker starts the approach as it is caught.',
    guidePath: 'M190 38L212 92',
    markers: [
      [184, 24],
      [218, 106],
    ],
    balls: [[186, 108]],
    plantFootprints: [[92, 158, 50]],
    kickingFootprints: [[96, 175, 50]],
    arrows: [{ from: [112, 150], to: [162, 114] }],
    labels: [
      ['Toss', 220, 28],
      ['Holder', 258, 110],
      ['Go on the catch', 84, 122],
    ],
  },
} satisfies Record<string, Diagram>;
