import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { describePattern } from './summaryWording';
import { Card, Section, Text } from '../../components/ui';
import type { ColorToken } from '../../constants/colors';
import type { CheckPattern } from '../../domain/practice/checkPatterns';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { isFault } from '../../domain/scoring/verdicts';
import { useTheme } from '../../hooks/useTheme';
import type { Verdict } from '../../schemas/terms';

const STRIP_HEIGHT = 14;
/** Of the width that each kick has. */
const BAR_WIDTH_FRACTION = 0.78;
/** Keeps the bars of a short practice narrow. */
const MIN_SLOT_COUNT = 12;

/** Heights differ, so that colour is not the only signal. */
const BARS: { label: string; verdicts: Verdict[]; color: ColorToken; height: number }[] = [
  { label: 'On target', verdicts: ['within'], color: 'success', height: 6 },
  { label: 'Off target', verdicts: ['low', 'high'], color: 'link', height: STRIP_HEIGHT },
  { label: 'Unclear', verdicts: ['unclear'], color: 'outline', height: 1.5 },
];

function VerdictStrip({ verdicts }: { verdicts: Verdict[] }): ReactElement {
  const { colors } = useTheme();
  const slotCount = Math.max(verdicts.length, MIN_SLOT_COUNT);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={STRIP_HEIGHT}
      viewBox={`0 0 ${slotCount} ${STRIP_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {BARS.map((bar) => (
        <Path
          key={bar.label}
          d={verdicts
            .map((verdict, index) =>
              bar.verdicts.includes(verdict)
                ? `M${index} ${STRIP_HEIGHT / 2}h${BAR_WIDTH_FRACTION}`
                : '',
            )
            .join('')}
          stroke={colors[bar.color]}
          strokeWidth={bar.height}
        />
      ))}
    </Svg>
  );
}

function PatternRow({ pattern }: { pattern: CheckPattern }): ReactElement {
  const label = CHECK_LABELS[pattern.checkKey];
  const description = describePattern(pattern);
  const faultColor = pattern.isFixed ? 'success' : 'link';
  return (
    <View accessible role="group" aria-label={`${label}: ${description}`} className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionStrong">{label}</Text>
        {isFault(pattern.verdict) ? (
          <Text variant="captionStrong" color={faultColor}>
            {description}
          </Text>
        ) : (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </View>
      <VerdictStrip verdicts={pattern.verdicts} />
    </View>
  );
}

export function PatternSection({ patterns }: { patterns: CheckPattern[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Section title="Your form, first kick to last">
      <Card className="gap-3">
        {patterns.map((pattern) => (
          <PatternRow key={pattern.checkKey} pattern={pattern} />
        ))}
        <View aria-hidden className="flex-row flex-wrap gap-x-4 border-t border-divider pt-3">
          {BARS.map(({ label, color, height }) => (
            <View key={label} className="flex-row items-center gap-1.5">
              <View className="w-2.5" style={{ height, backgroundColor: colors[color] }} />
              <Text variant="footnote" color="secondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
