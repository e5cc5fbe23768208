import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Chip, IconButton } from '../ui';

const onPress = jest.fn();
let timestamp = 0;

function tapControl(label, { delayMs = 150, pageX = 100 } = {}) {
  timestamp += delayMs;
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX, pageY: 700, timestamp } });
}

/** Shows Cancel from the start if `isCovering`, as a sheet covers the screen's own button. */
function ReplacedButton({ isCovering = false }) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <>
      {!isPressed && <Button label="Analyse kick" onPress={() => setIsPressed(true)} />}
      {(isPressed || isCovering) && <Button label="Cancel" onPress={onPress} />}
    </>
  );
}

beforeEach(() => {
  onPress.mockClear();
  timestamp += 10_000;
});

describe('the second tap of a double tap', () => {
  test.each([
    ['button', Button],
    ['chip', Chip],
  ])('does not press a %s again', (_, Control) => {
    render(<Control label="Next" onPress={onPress} />);
    tapControl('Next');
    tapControl('Next', { pageX: 120 });
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['replaced', false],
    ['was behind', true],
  ])('does not press a control that %s the first', (_, isCovering) => {
    render(<ReplacedButton isCovering={isCovering} />);
    tapControl('Analyse kick');
    tapControl('Cancel');
    expect(onPress).not.toHaveBeenCalled();
  });

  test('steps an icon button again', () => {
    render(<IconButton icon="add" label="One yard longer" onPress={onPress} />);
    tapControl('One yard longer');
    tapControl('One yard longer');
    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

test.each([
  ['after a pause', { delayMs: 400 }],
  ['elsewhere on the screen', { pageX: 200 }],
])('a tap %s presses the control that replaced the first', (_, options) => {
  render(<ReplacedButton />);
  tapControl('Analyse kick');
  tapControl('Cancel', options);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('quick taps on neighbouring chips all count', () => {
  render(
    <>
      <Chip role="checkbox" label="Mon" onPress={onPress} />
      <Chip role="checkbox" label="Tue" onPress={onPress} />
    </>,
  );
  tapControl('Mon');
  tapControl('Tue', { pageX: 110 });
  expect(onPress).toHaveBeenCalledTimes(2);
});
