import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DiagramDrawing } from './DiagramDrawing';
import type { Drill } from '../../domain/drills/Drill';
import { Row } from '../ui';

interface DrillRowProps {
  drill: Drill;
  subtitle: string;
  onOpen: (drillId: string) => void;
}

export function DrillRow({ drill, subtitle, onOpen }: DrillRowProps): ReactElement {
  return (
    <Row
      title={drill.name}
      subtitle={subtitle}
      onPress={() => onOpen(drill.id)}
      leading={
        <View aria-hidden className="h-12 w-14 overflow-hidden rounded-xl bg-success-tint">
          <DiagramDrawing diagram={drill.diagram} isThumbnail />
        </View>
      }
    />
  );
}
