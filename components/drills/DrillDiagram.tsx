import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DiagramDrawing } from './DiagramDrawing';
import { LEG_COLORS } from './marks';
import { DIAGRAM_CANVAS, type Diagram } from '../../domain/drills/diagrams/Diagram';
import { Icon, Text } from '../ui';

const VIEW_LABELS: Record<Diagram['view'], string> = {
  above: 'From above',
  side: 'From the side',
  behind: 'From behind',
};

const LEGEND = [
  { label: 'Plant leg', color: LEG_COLORS.plant },
  { label: 'Kicking leg', color: LEG_COLORS.kicking },
];

export function DrillDiagram({ diagram }: { diagram: Diagram }): ReactElement {
  const viewLabel = VIEW_LABELS[diagram.view];
  return (
    <View
      accessible
      role="img"
      aria-label={`${viewLabel}. ${diagram.description}`}
      className="gap-2"
    >
      <View
        className="w-full overflow-hidden rounded-card bg-success-tint"
        style={{ aspectRatio: DIAGRAM_CANVAS.width / DIAGRAM_CANVAS.height }}
      >
        <DiagramDrawing diagram={diagram} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="footnote" color="secondary" className="grow">
          {viewLabel}
        </Text>
        {LEGEND.map(({ label, color }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon name="ellipse" size={10} color={color} />
            <Text variant="footnote" color="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
