import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { TiltIndicator } from './TiltIndicator';
import { VIDEO_COLORS } from '../../constants/colors';
import { useKicker } from '../../hooks/useKicker';
import type { CameraFacing } from '../../schemas/preferences';
import { VideoCaption } from '../viewer/VideoCaption';

const CORNERS = 'M10 40V10H40M160 10H190V40M190 260V290H160M40 290H10V260';
const BODY_OUTLINE =
  'M72 96Q58 98 56 112L50 166Q54 174 60 166L68 122L70 170L66 258Q74 264 82 258L90 184L98 258Q106 264 114 258L110 170L112 122L120 166Q126 174 130 166L124 112Q122 98 108 96Z';

interface FramingOverlayProps {
  caption: string;
  facing: CameraFacing;
  /** Rendered at the bottom, above `TiltIndicator`. */
  children: ReactNode;
}

/** Outlines a kicker and the ball over the camera preview. */
export function FramingOverlay({ caption, facing, children }: FramingOverlayProps): ReactElement {
  const isLeftFooted = useKicker().answers.foot === 'left';
  return (
    <View className="absolute inset-0 gap-2 p-3">
      <View className="flex-row justify-center">
        <VideoCaption text={caption} />
      </View>
      <View aria-hidden className="flex-1">
        <Svg width="100%" height="100%" viewBox="0 0 200 300">
          <G fill="none" stroke={VIDEO_COLORS.body} strokeLinecap="round" strokeLinejoin="round">
            <Path d={CORNERS} strokeWidth={2.5} />
            <G
              transform={isLeftFooted ? 'translate(200 0) scale(-1 1)' : 'scale(1)'}
              strokeWidth={1.5}
              strokeDasharray="3 4"
            >
              <Circle cx={90} cy={77} r={14} />
              <Path d={BODY_OUTLINE} />
              <Ellipse cx={142} cy={236} rx={7} ry={12} />
            </G>
          </G>
        </Svg>
      </View>
      <View className="min-h-7 flex-row justify-center">{children}</View>
      <TiltIndicator facing={facing} />
    </View>
  );
}
