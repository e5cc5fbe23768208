import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

/** Lays the slider out `width` points wide, and drags to `x` points from its left edge. */
export async function dragSlider(
  label: string,
  { width, x }: { width: number; x: number },
): Promise<void> {
  const detector = within(screen.getByLabelText(label)).UNSAFE_getByType(GestureDetector);
  const [touchArea] = detector.findAll(({ props }: typeof detector) => 'onLayout' in props);
  await act(async () => fireEvent(touchArea, 'layout', { nativeEvent: { layout: { width } } }));
  const [drag] = detector.props.gesture.toGestureArray();
  await act(async () => fireGestureHandler(drag, [{ x: 0 }, { x: 0 }, { x }]));
}
