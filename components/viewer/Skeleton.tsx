import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { toViewportPoint, type VideoLayout } from './videoLayout';
import { VIDEO_COLORS } from '../../constants/colors';
import type { PoseFrame } from '../../schemas/analysis';
import { FEET, type Foot, type JointName } from '../../schemas/terms';

const BONE_WIDTH = 2.5;
const JOINT_WIDTH = 6;

const UPPER_BODY_CHAINS: JointName[][] = [
  ['left_wrist', 'left_elbow', 'left_shoulder', 'right_shoulder', 'right_elbow', 'right_wrist'],
  ['left_shoulder', 'left_hip', 'right_hip', 'right_shoulder'],
];

function getLegChain(side: Foot): JointName[] {
  return [`${side}_hip`, `${side}_knee`, `${side}_ankle`, `${side}_foot_index`];
}

interface SkeletonProps {
  joints: PoseFrame['joints'];
  layout: VideoLayout;
  /** Colours each leg by its role. Without it the skeleton is a reference, in one colour. */
  kickingFoot?: Foot;
}

/** Draws inside an `Svg` the size of the viewport. */
export function Skeleton({ joints, layout, kickingFoot }: SkeletonProps): ReactElement | null {
  // The kicker was not found in this part of the clip.
  if (Object.values(joints).every(({ confidence }) => confidence === 0)) return null;

  function formatPoint(name: JointName): string {
    const { x, y } = toViewportPoint(layout, joints[name]);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }
  const parts = [
    { chains: UPPER_BODY_CHAINS, color: VIDEO_COLORS.body },
    ...FEET.map((side) => ({
      chains: [getLegChain(side)],
      color: side === kickingFoot ? VIDEO_COLORS.kickingLeg : VIDEO_COLORS.plantLeg,
    })),
  ];

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {parts.map(({ chains, color }, index) => {
        const stroke = kickingFoot ? color : VIDEO_COLORS.reference;
        const bones = chains.map((chain) => `M${chain.map(formatPoint).join('L')}`).join('');
        // A very short segment with round caps draws a dot.
        const dots = chains
          .flat()
          .map((name) => `M${formatPoint(name)}h0.1`)
          .join('');
        return (
          <G key={index}>
            <Path d={bones} stroke={VIDEO_COLORS.scrim} strokeWidth={BONE_WIDTH + 1.5} />
            <Path d={bones} stroke={stroke} strokeWidth={BONE_WIDTH} />
            <Path d={dots} stroke={stroke} strokeWidth={JOINT_WIDTH} />
          </G>
        );
      })}
    </G>
  );
}
