import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import type { UprightTaps } from './uprightTaps';
import { IconButton } from '../../components/ui';
import { ControlledVideo } from '../../components/viewer/ControlledVideo';
import type { Timeline } from '../../components/viewer/useTimeline';
import { useViewportHeight } from '../../components/viewer/useViewportHeight';
import {
  computeVideoLayout,
  toFramePoint,
  toViewportPoint,
  WHOLE_FRAME,
  type FrameBox,
} from '../../components/viewer/videoLayout';
import { VIDEO_COLORS } from '../../constants/colors';
import type { KickAnalysis } from '../../schemas/analysis';
import type { Point } from '../../utils/geometry';

/** The sheet's title, instructions, scrubber and button. */
const RESERVED_HEIGHT = 330;
/** The zoomed width, as a fraction of the frame's longer side. It holds posts 15 yd away. */
const ZOOMED_WIDTH = 0.36;

interface UprightsPickerProps extends UprightTaps {
  videoUri: string;
  frameSize: KickAnalysis['frameSize'];
  timeline: Timeline;
  /** `point` is in fractions of the frame. */
  onTap: (point: Point) => void;
  onReset: () => void;
}

/** The box has no height, so that its width alone decides the scale. */
function getZoomedBox({ x, y }: Point, { width, height }: KickAnalysis['frameSize']): FrameBox {
  const halfWidth = (ZOOMED_WIDTH * Math.max(width, height)) / (2 * width);
  return { left: x - halfWidth, right: x + halfWidth, top: y, bottom: y };
}

/** A paused video that takes taps, with the marks on the crossbar. */
export function UprightsPicker({
  videoUri,
  frameSize,
  timeline,
  zoomCenter,
  corners,
  onTap,
  onReset,
}: UprightsPickerProps): ReactElement {
  const [width, setWidth] = useState(0);
  const height = useViewportHeight(RESERVED_HEIGHT);
  const box = zoomCenter ? getZoomedBox(zoomCenter, frameSize) : WHOLE_FRAME;
  const layout = computeVideoLayout(frameSize, box, { width, height });
  const marks = corners.map((corner) => toViewportPoint(layout, corner));
  const tap = Gesture.Tap()
    .withTestId('uprightsTap')
    .runOnJS(true)
    .onEnd((event) => onTap(toFramePoint(layout, event)));

  return (
    <View className="overflow-hidden rounded-card bg-letterbox" style={{ height }}>
      <View className="absolute" style={layout}>
        <ControlledVideo
          uri={videoUri}
          mode={timeline.mode}
          timeMs={timeline.frame.tMs}
          onTimeUpdate={timeline.actions.moveToTime}
        />
      </View>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          aria-label="The goal posts in your video"
          className="absolute inset-0"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg
            width={width}
            height={height}
            fill="none"
            stroke={VIDEO_COLORS.tracer}
            strokeWidth={2}
          >
            <Polyline points={marks.flatMap(({ x, y }) => [x, y]).join(' ')} />
            {marks.map(({ x, y }, index) => (
              <G key={index}>
                <Circle cx={x} cy={y} r={14} stroke={VIDEO_COLORS.body} />
                <Circle cx={x} cy={y} r={2} fill={VIDEO_COLORS.tracer} />
              </G>
            ))}
          </Svg>
        </View>
      </GestureDetector>
      {zoomCenter && (
        <View className="absolute right-2 top-2">
          <IconButton icon="refresh" label="Start again" onPress={onReset} />
        </View>
      )}
    </View>
  );
}
