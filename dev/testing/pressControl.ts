import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, type Role } from 'react-native';

import type { TabParamList } from '../../navigation/routes';

async function pressControl(role: Role, name: string | RegExp): Promise<void> {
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

export function toggleCheckbox(name: string | RegExp): Promise<void> {
  return pressControl('checkbox', name);
}

export function openTab(name: keyof TabParamList): Promise<void> {
  // iOS has no tab role: React Navigation puts it in a button's label.
  return Platform.OS === 'ios'
    ? pressControl('button', new RegExp(`^${name}, tab, `))
    : pressControl('tab', name);
}
