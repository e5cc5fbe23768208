import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OverallScore } from '../../components/OverallScore';
import { FontScaleLimit, MAX_BAR_FONT_SCALE, Text } from '../../components/ui';
import { ESTIMATE_DISCLAIMER } from '../../constants/disclaimers';
import { writeHeadline } from '../../domain/scoring/headline';
import type { KickResult } from '../../schemas/result';

/** The score beside the one thing to change. */
export function ScoreSummary({ result }: { result: KickResult }): ReactElement {
  const { label, title, detail } = writeHeadline(result.checks);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-4">
        <OverallScore scores={result} />
        <View className="flex-1 gap-0.5">
          <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
            <Text variant="label" color="link">
              {label}
            </Text>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="caption">{detail}</Text>
          </FontScaleLimit>
        </View>
      </View>
      <Text variant="footnote" color="secondary">
        {ESTIMATE_DISCLAIMER}
      </Text>
    </View>
  );
}
