import type { ViewProps } from 'react-native';

interface SliderDescription {
  label: string;
  value: number;
  maxValue: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** The props that let a screen reader read and adjust a slider. Values are whole numbers. */
export function createSliderProps({
  label,
  value,
  maxValue,
  valueText,
  onStep,
}: SliderDescription): ViewProps {
  return {
    accessible: true,
    // iOS maps only `accessibilityRole` to its adjustable trait; `role="slider"` gives none.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxValue,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
