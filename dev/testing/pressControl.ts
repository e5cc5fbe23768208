import { act, fireEvent, screen } from '@testing-library/react-native';

async function pressControl(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

/** Waits for an enabled button, presses it, and lets the updates that follow settle. */
export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}
