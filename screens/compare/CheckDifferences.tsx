import type { ReactElement } from 'react';

import { describeDifference } from './checkDifference';
import { Row, RowGroup, Text } from '../../components/ui';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import type { KickAnalysis } from '../../schemas/analysis';
import { CHECK_KEYS } from '../../schemas/terms';

interface CheckDifferencesProps {
  analysis: KickAnalysis;
  reference: KickAnalysis;
}

export function CheckDifferences({ analysis, reference }: CheckDifferencesProps): ReactElement {
  return (
    <RowGroup title="How this kick differs" footnote="Percentages are of your leg’s length.">
      {CHECK_KEYS.map((checkKey) => {
        const { amount, direction } = describeDifference(
          checkKey,
          analysis.measured[checkKey],
          reference.measured[checkKey],
        );
        return (
          <Row
            key={checkKey}
            title={CHECK_LABELS[checkKey]}
            subtitle={direction ? `This kick: ${direction}` : 'Too close to tell apart'}
            trailing={
              <Text variant="heading" color={direction ? 'primary' : 'secondary'} isTabular>
                {amount}
              </Text>
            }
          />
        );
      })}
    </RowGroup>
  );
}
