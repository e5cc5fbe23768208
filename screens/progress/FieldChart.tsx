import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import type { DistanceRow, MakeRate } from './outcomesViewModel';
import { getScoreTone } from '../../components/ScoreBadge';
import { Text } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';

/** Three zones and a distance must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.2;
/** The centres of the left and right thirds of the field. */
const HASH_POSITIONS = ['16.67%', '83.33%'];
const MARKER_STYLES = {
  success: { fillClassName: 'border-success bg-success', color: 'surface' },
  warning: { fillClassName: 'border-outline bg-surface', color: 'primary' },
  danger: { fillClassName: 'border-danger bg-danger', color: 'surface' },
} as const;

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

function ZoneMarker({ row, zone }: { row: DistanceRow; zone: MakeRate }): ReactElement {
  const { label, makeCount, attemptCount, percent } = zone;
  const { fillClassName, color } = MARKER_STYLES[getScoreTone(percent)];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${row.label} yards: ${makeCount} of ${attemptCount} made`}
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

/** The field from above, goal posts at the top, with makes over attempts in each zone. */
export function FieldChart({ rows }: { rows: DistanceRow[] }): ReactElement {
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
        {rows.map((row, rowIndex) => (
          <View key={row.label} className="flex-row items-center">
            <AxisLabel text={row.label} className="w-12" />
            <View
              className={`min-h-11 flex-1 flex-row items-center bg-success-tint ${rowIndex === 0 ? 'rounded-t-xl' : ''} ${rowIndex === rows.length - 1 ? 'rounded-b-xl' : ''}`}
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
              {row.hashes.map((zone) => (
                <View key={zone.label} className="flex-1 items-center">
                  {zone.attemptCount > 0 && <ZoneMarker row={row} zone={zone} />}
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row pl-12 pt-1">
        {rows[0].hashes.map(({ label }) => (
          <AxisLabel key={label} text={label} className="flex-1 text-center" />
        ))}
      </View>
    </View>
  );
}
