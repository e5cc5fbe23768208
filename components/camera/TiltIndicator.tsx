import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { COLORS, VIDEO_COLORS } from '../../constants/colors';
import { convertToLensTilt, type Tilt } from '../../domain/clips/tilt';
import { useTilt } from '../../hooks/useTilt';
import type { CameraFacing } from '../../schemas/preferences';
import { Text } from '../ui';

const MAX_LEVEL_ROLL_DEG = 1;
/** Admits the typical pitch of a phone that is propped against a bag. */
const MAX_LEVEL_PITCH_DEG = 20;

/** Null when the phone is level. */
function describeCorrection(tilt: Tilt, facing: CameraFacing): string | null {
  // The user aims the lens, but turns the phone as they see its screen.
  const { pitchDeg } = convertToLensTilt(tilt, facing);
  const { rollDeg } = tilt;
  if (Math.abs(pitchDeg) > MAX_LEVEL_PITCH_DEG) return `Aim ${pitchDeg > 0 ? 'lower' : 'higher'}`;
  if (Math.abs(rollDeg) <= MAX_LEVEL_ROLL_DEG) return null;
  return `Tilt ${Math.abs(rollDeg)}° ${rollDeg > 0 ? 'left' : 'right'}`;
}

/** A line that stays with the horizon, between two marks that turn with the phone. */
export function TiltIndicator({ facing }: { facing: CameraFacing }): ReactElement | null {
  const tilt = useTilt();
  if (!tilt) return null;
  const correction = describeCorrection(tilt, facing);
  const color = correction ? 'warning' : 'success';

  return (
    <View
      accessible
      className="flex-row items-center gap-2 self-center rounded-control bg-scrim px-3"
    >
      <Svg width={72} height={28} viewBox="-36 -14 72 28">
        <G strokeWidth={2.5} strokeLinecap="round">
          <Path d="M-34 0h8M26 0h8" stroke={VIDEO_COLORS.body} />
          <Path d="M-20 0h40" stroke={COLORS.dark[color]} transform={`rotate(${-tilt.rollDeg})`} />
        </G>
      </Svg>
      <Text variant="captionStrong" color="on-accent" isTabular>
        {correction ?? 'Level'}
      </Text>
    </View>
  );
}
