import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '../../utils/clamp';

const MIN_HEIGHT = 220;
const MAX_HEIGHT = 480;

/** The height of a video that leaves `reservedHeight` points of the screen for everything else. */
export function useViewportHeight(reservedHeight: number): number {
  const { top, bottom } = useSafeAreaInsets();
  return clamp(
    useWindowDimensions().height - top - bottom - reservedHeight,
    MIN_HEIGHT,
    MAX_HEIGHT,
  );
}
