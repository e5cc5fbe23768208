import type { Diagram } from './Diagram';

export const DRIVE_STEP_DIAGRAMS = {
  plant_spot_line: {
    view: 'above',
    description:
      'A line of tape leads from the stance to a mark beside the ball, and the plant foot lands on the mark.',
    equipmentPath: 'M76 172L156 70',
    markers: [[166, 54]],
    balls: [[206, 52]],
    plantFootprints: [[166, 54, 0]],
    kickingFootprints: [[126, 140, 38]],
    arrows: [{ from: [140, 122], to: [166, 84] }],
    labels: [
      ['Plant spot', 116, 48],
      ['Tape', 84, 124],
      ['Push off', 172, 152],
    ],
  },
  plant_stop_line: {
    view: 'above',
    description:
      'A strip of tape lies across the approach beside the ball, and the whole plant foot stays behind it.',
    equipmentPath: 'M126 48H182',
    balls: [[200, 64]],
    plantFootprints: [[158, 66, 0]],
    kickingFootprints: [[120, 152, 30]],
    arrows: [{ from: [128, 134], to: [150, 88] }],
    labels: [
      ['Stop line', 154, 36],
      ['Stay behind it', 96, 76],
    ],
  },
  soft_landing: {
    view: 'side',
    description:
      'The kicker lands on a marker on the plant foot and holds a shallow one-leg squat.',
    figure: { pose: 'landing', x: 176 },
    equipmentPath: 'M164 161h34',
    arrows: [{ from: [68, 146], control: [84, 90], to: [128, 104] }],
    labels: [
      ['Knee gives', 238, 132],
      ['Hold for 2 seconds', 180, 180],
    ],
  },
  firm_plant_leg: {
    view: 'side',
    description:
      'The plant knee stays only slightly bent, and the hips stay level as the kicking leg swings through.',
    figure: { pose: 'forwardSwing', x: 150 },
    equipmentPath: 'M72 158V72M98 158V72M64 84h50M64 126h42',
    guidePath: 'M120 97H262',
    arrows: [{ from: [134, 150], to: [134, 110] }],
    labels: [
      ['Hips stay high', 250, 88],
      ['Press the ground away', 156, 180],
    ],
  },
  one_step_kicks: {
    view: 'above',
    description:
      'One stride leads from the kicking foot to the plant spot beside the ball, and the kick goes to the posts.',
    goalPosts: [186, 54],
    markers: [[152, 108]],
    balls: [[186, 108]],
    plantFootprints: [[152, 108, 0]],
    kickingFootprints: [[116, 168, 35]],
    arrows: [
      { from: [126, 152], to: [142, 126] },
      { from: [186, 90], to: [186, 62] },
    ],
    labels: [['One stride', 178, 156]],
  },
} satisfies Record<string, Diagram>;
