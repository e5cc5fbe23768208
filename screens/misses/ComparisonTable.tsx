import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FACTOR_LABELS, formatFactorValue } from './missWording';
import { FontScaleLimit, RowGroup, Text } from '../../components/ui';
import type { MissAnalysis } from '../../domain/progress/missAnalysis';
import { useKicker } from '../../hooks/useKicker';
import { computeMean } from '../../utils/statistics';

/** Three columns must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.3;
const ROW_CLASS_NAME = 'flex-row items-center gap-2 px-4 py-3';
const LABEL_CLASS_NAME = 'w-2/5';
const VALUE_CLASS_NAME = 'flex-1 text-right';

interface ComparisonTableProps {
  analysis: MissAnalysis;
  missLabel: string;
}

export function ComparisonTable({ analysis, missLabel }: ComparisonTableProps): ReactElement {
  const { heightIn } = useKicker().answers;
  const unitNote = heightIn === undefined ? 'Percentages are of your leg’s length. ' : '';

  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <RowGroup
        title="Your averages"
        footnote={`${unitNote}A difference is named as the cause only when it’s too big for chance.`}
      >
        <View aria-hidden className={ROW_CLASS_NAME}>
          <View className={LABEL_CLASS_NAME} />
          {['Makes', missLabel].map((label) => (
            <Text key={label} variant="footnote" color="secondary" className={VALUE_CLASS_NAME}>
              {label}
            </Text>
          ))}
        </View>
        {analysis.comparisons.map(({ factorKey, makeValues, missValues }) => {
          const isCause = factorKey === analysis.likelyCause?.factorKey;
          const variant = isCause ? 'captionStrong' : 'caption';
          const means = [makeValues, missValues].map((values) =>
            formatFactorValue(factorKey, computeMean(values), heightIn),
          );
          return (
            <View
              key={factorKey}
              accessible
              role="group"
              aria-label={`${FACTOR_LABELS[factorKey]}. Makes: ${means[0]}. ${missLabel}: ${means[1]}`}
              className={`${ROW_CLASS_NAME} ${isCause ? 'bg-tint' : 'bg-surface'}`}
            >
              <Text variant={variant} className={LABEL_CLASS_NAME}>
                {FACTOR_LABELS[factorKey]}
              </Text>
              {means.map((mean, index) => (
                <Text key={index} variant={variant} isTabular className={VALUE_CLASS_NAME}>
                  {mean}
                </Text>
              ))}
            </View>
          );
        })}
      </RowGroup>
    </FontScaleLimit>
  );
}
