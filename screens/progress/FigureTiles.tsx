import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ProgressFigure } from './progressViewModel';
import { Card, Figure, FontScaleLimit } from '../../components/ui';

/** Two tiles must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.8;

export function FigureTiles({ figures }: { figures: ProgressFigure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        {figures.map((figure) => (
          <Card key={figure.label} className="grow basis-2/5">
            <Figure variant="display" {...figure} />
          </Card>
        ))}
      </FontScaleLimit>
    </View>
  );
}
