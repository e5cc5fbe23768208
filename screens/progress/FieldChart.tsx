import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { Text } from '../../components/ui';
import { HASH_LABELS } from '../../domain/kicks/outcomeWording';
import type { DistanceRange } from '../../domain/progress/distanceRanges';
import { describeMakeRate, type MakeRate } from '../../domain/progress/makeRate';
import { useTheme } from '../../hooks/useTheme';
import { HASHES } from '../../schemas/kick';

/** Three zones and a distance must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.2;
/** The centres of the left and right thirds of the field. */
const HASH_POSITIONS = ['16.67%', '83.33%'];
const MARKER_STYLES = [
  { minPercent: 0, label: 'Under 50%', fillClassName: 'border-danger bg-danger', color: 'surface' },
  { minPercent: 50, label: '50–79%', fillClassName: 'border-outline bg-surface', color: 'primary' },
  { minPercent: 80, label: '80%+', fillClassName: 'border-success bg-success', color: 'surface' },
] as const;

function AxisLabel({ text, className }: { text: string; className: string }): ReactElement {
  return (
    <Text
      aria-hidden
      variant="footnote"
      color="secondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={className}
    >
      {text}
    </Text>
  );
}

function ZoneMarker({ label, rate }: { label: string; rate: MakeRate }): ReactElement | null {
  const { makeCount, attemptCount, percent } = rate;
  const style = MARKER_STYLES.findLast(
    ({ minPercent }) => percent !== null && percent >= minPercent,
  );
  if (!style) return null;
  const { fillClassName, color } = style;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${describeMakeRate(rate)}`}
      className={`rounded-full border px-2 py-1 ${fillClassName}`}
    >
      <Text
        variant="footnote"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="font-extrabold"
      >
        {makeCount}/{attemptCount}
      </Text>
    </View>
  );
}

function MarkerKey(): ReactElement {
  return (
    <View className="items-center gap-1 pt-3">
      <Text variant="footnote" color="secondary">
        Made / attempted from each spot
      </Text>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3">
        {MARKER_STYLES.map(({ label, fillClassName }) => (
          <View key={label} className="flex-row items-center">
            <View className={`h-3 w-3 rounded-full border ${fillClassName}`} />
            <AxisLabel text={label} className="pl-1" />
          </View>
        ))}
      </View>
    </View>
  );
}

/** The field from above, goal posts at the top, with makes over attempts in each zone. */
export function FieldChart({ ranges }: { ranges: DistanceRange[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <View aria-hidden className="flex-row items-end">
        <AxisLabel text="Yards" className="w-12 pb-1" />
        <View className="flex-1 items-center">
          <Svg width={52} height={44} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d="M4 2V30H48V2M26 30V44" stroke={colors.primary} strokeWidth={3} />
          </Svg>
        </View>
      </View>
      <View className="gap-0.5">
        {ranges.map((range, rowIndex) => (
          <View key={range.label} className="flex-row items-center">
            <AxisLabel text={range.label} className="w-12" />
            <View
              className={`min-h-11 flex-1 flex-row items-center bg-success-tint ${rowIndex === 0 ? 'rounded-t-xl' : ''} ${rowIndex === ranges.length - 1 ? 'rounded-b-xl' : ''}`}
            >
              <View aria-hidden className="absolute inset-0">
                <Svg width="100%" height="100%">
                  {HASH_POSITIONS.map((x) => (
                    <Line
                      key={x}
                      x1={x}
                      x2={x}
                      y1={7}
                      y2="90%"
                      stroke={colors.success}
                      strokeOpacity={0.3}
                      strokeWidth={10}
                      strokeDasharray="1.5 8"
                    />
                  ))}
                </Svg>
              </View>
              {range.zones.map(({ hash, makeRate }) => (
                <View key={hash} className="flex-1 items-center">
                  <ZoneMarker
                    label={`${HASH_LABELS[hash]}, ${range.label} yards`}
                    rate={makeRate}
                  />
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row pl-12 pt-1">
        {HASHES.map((hash) => (
          <AxisLabel key={hash} text={HASH_LABELS[hash]} className="flex-1 text-center" />
        ))}
      </View>
      <MarkerKey />
    </View>
  );
}
