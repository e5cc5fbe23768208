import type { Diagram } from './Diagram';

export const SETUP_DIAGRAMS = {
  steps_back_and_over: {
    view: 'above',
    description:
      'Three steps go straight back from the ball, then two go square to the plant side and end on a mark.',
    guidePath: 'M210 8V24',
    balls: [[210, 40]],
    markers: [[92, 158]],
    plantFootprints: [
      [180, 42, 0],
      [88, 132, 45],
    ],
    kickingFootprints: [
      [210, 70, 0],
      [92, 158, 45],
    ],
    arrows: [
      { from: [210, 90], to: [210, 154] },
      { from: [200, 160], to: [114, 160] },
    ],
    labels: [
      ['3 steps back', 260, 126],
      ['2 steps over', 158, 150],
      ['Mark', 54, 164],
    ],
  },
  straight_back_steps: {
    view: 'above',
    description:
      'The ball and the kicking foot stay on one painted line while the kicker takes three steps straight back.',
    equipmentPath: 'M160 0V190',
    balls: [[160, 36]],
    plantFootprints: [[138, 162, 0]],
    kickingFootprints: [
      [160, 66, 0],
      [160, 150, 0],
    ],
    arrows: [{ from: [188, 66], to: [188, 150] }],
    labels: [
      ['3 steps back', 238, 112],
      ['Kicking foot', 106, 100],
      ['on the line', 106, 115],
    ],
  },
  small_target: {
    view: 'above',
    description:
      'One straight line runs from the ball, over a marker, between the uprights to a small target beyond them.',
    guidePath: 'M160 150V84M160 60V28',
    goalPosts: [160, 82],
    markers: [
      [160, 18],
      [160, 122],
    ],
    balls: [[160, 164]],
    labels: [
      ['Small target', 216, 22],
      ['Marker', 200, 126],
    ],
  },
  hash_to_hash: {
    view: 'above',
    description:
      'Balls on both hashes and in the middle each have their own line to the center of the posts.',
    equipmentPath: 'M72 90h16M72 120h16M72 180h16M232 90h16M232 120h16M232 180h16',
    goalPosts: [160, 62],
    balls: [
      [80, 150],
      [160, 150],
      [240, 150],
    ],
    arrows: [
      { from: [92, 134], to: [138, 72] },
      { from: [160, 130], to: [160, 74] },
      { from: [228, 134], to: [182, 72] },
    ],
    labels: [
      ['Hash', 46, 154],
      ['Hash', 274, 154],
    ],
  },
  routine_on_the_clock: {
    view: 'above',
    description:
      'The kicker jogs from the sideline to the ball, takes the usual steps and kicks within 20 seconds.',
    equipmentPath: 'M60 0V190',
    goalPosts: [210, 60],
    balls: [[210, 124]],
    plantFootprints: [[38, 138, 90]],
    kickingFootprints: [[38, 156, 90]],
    arrows: [
      { from: [70, 148], control: [150, 168], to: [196, 138] },
      { from: [210, 106], to: [210, 70] },
    ],
    labels: [
      ['Sideline', 92, 44],
      ['20 seconds', 130, 138],
    ],
  },
} satisfies Record<string, Diagram>;
