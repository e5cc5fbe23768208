import type { Diagram } from './Diagram';

export const CONTACT_DIAGRAMS = {
  sweet_spot_taps: {
    view: 'side',
    description:
      'With the toes pointed down, the top of the foot taps a dot just below the middle of the ball.',
    figure: { pose: 'instepContact', x: 136 },
    balls: [[172, 146]],
    arrows: [{ from: [226, 136], to: [186, 148] }],
    labels: [
      ['Just below', 250, 112],
      ['the middle', 250, 127],
      ['Toes down, ankle locked', 156, 180],
    ],
  },
  locked_toe_kicks: {
    view: 'side',
    description:
      'With the toes pulled up, the foot strikes just below the middle of the ball and sends it into a net.',
    figure: { pose: 'toeContact', x: 120 },
    equipmentPath: 'M280 158V44L306 158',
    balls: [[163, 146]],
    arrows: [{ from: [176, 134], to: [272, 72] }],
    labels: [
      ['Net', 280, 34],
      ['End over end', 208, 72],
      ['Toes up, ankle locked', 140, 180],
    ],
  },
  no_step_kicks: {
    view: 'side',
    description:
      'The plant foot stays beside the ball while the kicking leg swings back and kicks into a net.',
    figure: { pose: 'compactBackswing', x: 150 },
    equipmentPath: 'M280 158V44L306 158',
    balls: [[174, 146]],
    arrows: [{ from: [188, 132], to: [272, 72] }],
    labels: [
      ['Net', 280, 34],
      ['Plant foot stays put', 140, 180],
      ['10 yards', 244, 148],
    ],
  },
  arm_out_lean: {
    view: 'behind',
    description:
      'The plant-side arm reaches out above a cone, and the body tilts in one line from shoulders to kicking foot.',
    figure: { pose: 'leaningFromBehind', x: 152 },
    guidePath: 'M100 80V136',
    cones: [[100, 151]],
    balls: [[208, 146]],
    arrows: [{ from: [178, 42], control: [160, 22], to: [128, 30] }],
    labels: [
      ['Arm out', 66, 70],
      ['One long line', 230, 104],
    ],
  },
  tall_chest_kicks: {
    view: 'behind',
    description:
      'The kicker stays tall at contact, with the head above the plant foot and clear of a pole at the side.',
    figure: { pose: 'uprightFromBehind', x: 160 },
    equipmentPath: 'M100 146V40',
    cones: [[100, 151]],
    balls: [[202, 146]],
    arrows: [{ from: [206, 92], to: [206, 48] }],
    labels: [
      ['Pole', 76, 84],
      ['Chest up', 246, 74],
      ['Head over the plant foot', 164, 180],
    ],
  },
} satisfies Record<string, Diagram>;
