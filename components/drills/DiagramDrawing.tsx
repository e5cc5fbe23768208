import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import {
  ArrowMark,
  BallMark,
  ConeMark,
  FigureMark,
  FootprintMark,
  GoalPostsMark,
  SpotMark,
} from './marks';
import { DIAGRAM_CANVAS, type Diagram } from '../../domain/drills/diagrams/Diagram';
import { useKicker } from '../../hooks/useKicker';
import { useTheme } from '../../hooks/useTheme';

const { width, height, groundY } = DIAGRAM_CANVAS;

interface DiagramDrawingProps {
  diagram: Diagram;
  /** Fills its parent by cropping the sides, and leaves out the labels. */
  isThumbnail?: boolean;
}

/** Mirrored for a left-footed kicker. */
export const DiagramDrawing = memo(function DiagramDrawing({
  diagram,
  isThumbnail = false,
}: DiagramDrawingProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useKicker().answers.foot === 'left';

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio={isThumbnail ? 'xMidYMid slice' : 'xMidYMid meet'}
    >
      <G
        transform={isMirrored ? `translate(${width} 0) scale(-1 1)` : 'scale(1)'}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G stroke={colors.secondary} strokeOpacity={0.8}>
          {diagram.view !== 'above' && <Path d={`M0 ${groundY}H${width}`} strokeWidth={1} />}
          {diagram.guidePath && (
            <Path d={diagram.guidePath} strokeWidth={1.5} strokeDasharray="4 5" />
          )}
          {diagram.equipmentPath && <Path d={diagram.equipmentPath} strokeWidth={3.5} />}
        </G>
        {diagram.goalPosts && <GoalPostsMark point={diagram.goalPosts} />}
        {diagram.markers?.map((point, index) => (
          <SpotMark key={index} point={point} />
        ))}
        {diagram.cones?.map((point, index) => (
          <ConeMark key={index} point={point} />
        ))}
        {diagram.figure && <FigureMark {...diagram.figure} />}
        {diagram.balls?.map((point, index) => (
          <BallMark key={index} point={point} />
        ))}
        {diagram.plantFootprints?.map((footprint, index) => (
          <FootprintMark key={index} footprint={footprint} leg="plant" />
        ))}
        {diagram.kickingFootprints?.map((footprint, index) => (
          <FootprintMark key={index} footprint={footprint} leg="kicking" />
        ))}
        {diagram.arrows?.map((arrow, index) => (
          <ArrowMark key={index} {...arrow} />
        ))}
      </G>
      {!isThumbnail &&
        diagram.labels.map(([text, x, y], index) => (
          <SvgText
            key={index}
            x={isMirrored ? width - x : x}
            y={y}
            textAnchor="middle"
            fontFamily="System, sans-serif"
            fontSize={13}
            fontWeight="600"
            fill={colors.primary}
          >
            {text}
          </SvgText>
        ))}
    </Svg>
  );
});
