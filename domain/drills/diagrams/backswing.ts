import type { Diagram } from './Diagram';

export const BACKSWING_DIAGRAMS = {
  pendulum_swings: {
    view: 'side',
    description:
      'Holding a fence, the kicker stands tall and swings the kicking leg back and forth in one arc.',
    figure: { pose: 'forwardSwing', x: 160 },
    equipmentPath: 'M60 158V72M52 84h72',
    arrows: [
      { from: [200, 152], control: [230, 142], to: [238, 112] },
      { from: [144, 150], control: [108, 142], to: [98, 112] },
    ],
    labels: [
      ['Chest still', 210, 50],
      ['Back', 110, 180],
      ['Through', 216, 180],
    ],
  },
  heel_to_pocket: {
    view: 'side',
    description:
      'As the plant foot lands, the kicking knee folds and the heel rises toward the back pocket.',
    figure: { pose: 'backswing', x: 196 },
    equipmentPath: 'M186 161h34',
    arrows: [{ from: [112, 138], control: [88, 84], to: [146, 86] }],
    labels: [
      ['Heel to pocket', 92, 70],
      ['Long last step', 196, 180],
    ],
  },
  compact_backswing: {
    view: 'side',
    description:
      'The back stays straight and the kicking heel stays under a line at the height of the thigh.',
    figure: { pose: 'compactBackswing', x: 186 },
    guidePath: 'M62 108H150',
    balls: [[214, 146]],
    arrows: [{ from: [120, 138], control: [136, 152], to: [172, 148] }],
    labels: [
      ['No higher', 90, 100],
      ['Ribs down', 234, 98],
    ],
  },
  open_and_close_hips: {
    view: 'above',
    description:
      'A stick across the hips starts angled, with the kicking hip behind, and turns until it is square to the target.',
    equipmentPath: 'M96 92H226',
    guidePath: 'M110 92L208 152M176 72V12',
    plantFootprints: [[128, 62, 0]],
    kickingFootprints: [[160, 162, 30]],
    arrows: [{ from: [216, 146], control: [232, 126], to: [228, 102] }],
    labels: [
      ['Stick on', 60, 90],
      ['the hips', 60, 105],
      ['Target', 204, 24],
      ['Finish square', 250, 80],
      ['Start open', 248, 168],
    ],
  },
  band_knee_drive: {
    view: 'side',
    description:
      'A band runs from a post behind the kicker to the kicking thigh, and the knee drives forward against it.',
    figure: { pose: 'kneeDrive', x: 170 },
    equipmentPath: 'M72 158V76M72 132L188 106',
    arrows: [{ from: [204, 130], control: [226, 122], to: [232, 98] }],
    labels: [
      ['Band', 114, 112],
      ['Knee leads', 256, 88],
    ],
  },
} satisfies Record<string, Diagram>;
