import type { ReactElement } from 'react';

import type { ProgressFigure } from './progressViewModel';
import { Card, Figure, FontScaleLimit } from '../../components/ui';

/** Four figures must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.15;

/** Each label is above its number, so that a count of 1 does not read "1 Total kicks". */
export function TotalsCard({ figures }: { figures: ProgressFigure[] }): ReactElement {
  return (
    <Card isPadded={false} className="flex-row px-1 py-4">
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        {figures.map((figure) => (
          <Figure
            key={figure.label}
            variant="title"
            isCentered
            className="flex-1 flex-col-reverse"
            {...figure}
          />
        ))}
      </FontScaleLimit>
    </Card>
  );
}
