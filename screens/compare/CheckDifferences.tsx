import type { ReactElement } from 'react';

import { describeDifference } from './checkDifference';
import { Row, RowGroup, Text } from '../../components/ui';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import type { KickAnalysis } from '../../schemas/analysis';
import { CHECK_KEYS } from '../../schemas/terms';

interface CheckDifferencesProps {
  analysis: KickAnalysis;
  reference: KickAnalysis;
  heightIn: number | undefined;
}

export function CheckDifferences({
  analysis,
  reference,
  heightIn,
}: CheckDifferencesProps): ReactElement {
  return (
    <RowGroup
      title="How this kick differs"
      footnote={heightIn ? undefined : 'Percentages are of your leg’s length.'}
    >
      {CHECK_KEYS.map((checkKey) => {
        const { amount, description, isMeasurable } = describeDifference(
          checkKey,
          analysis,
          reference,
          heightIn,
        );
        return (
          <Row
            key={checkKey}
            title={CHECK_LABELS[checkKey]}
            subtitle={description}
            trailing={
              <Text variant="heading" color={isMeasurable ? 'primary' : 'secondary'} isTabular>
                {amount}
              </Text>
            }
          />
        );
      })}
    </RowGroup>
  );
}
