import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Skeleton } from './Skeleton';
import { Tracer } from './Tracer';
import { computeVideoLayout, findFramedBox, type ViewportFraming } from './videoLayout';
import type { KickAnalysis, PoseFrame } from '../../schemas/analysis';

export interface PoseViewportProps {
  analysis: KickAnalysis;
  frame: PoseFrame;
  /** Another kick's pose, in this frame's coordinates. */
  referenceJoints?: PoseFrame['joints'] | null;
  label: string;
  height: number;
  framing?: ViewportFraming;
  /** True draws the ball's whole path. `frame` must then be the one at contact. */
  isTracerComplete?: boolean;
  /** The video or image of the frame. It fills a box of the frame's aspect ratio. */
  children: ReactNode;
}

/** Places the picture and the skeleton by one layout, so that they agree at any aspect ratio. */
export function PoseViewport({
  analysis,
  frame,
  referenceJoints,
  label,
  height,
  framing = 'kicker',
  isTracerComplete = false,
  children,
}: PoseViewportProps): ReactElement {
  const [width, setWidth] = useState(0);
  const box = useMemo(() => findFramedBox(analysis, framing), [analysis, framing]);
  const layout = computeVideoLayout(analysis.frameSize, box, { width, height });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-card bg-letterbox"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View className="absolute" style={layout}>
        {children}
      </View>
      <View className="absolute inset-0">
        <Svg width={width} height={height}>
          {analysis.ballTrack && (
            <Tracer
              track={analysis.ballTrack}
              frameMs={frame.tMs}
              isComplete={isTracerComplete}
              layout={layout}
            />
          )}
          {referenceJoints && <Skeleton joints={referenceJoints} layout={layout} />}
          <Skeleton joints={frame.joints} layout={layout} kickingFoot={analysis.foot} />
        </Svg>
      </View>
    </View>
  );
}
