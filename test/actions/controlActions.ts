import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform, type Role } from 'react-native';

import { getPlatformRole } from '@/components/ui/platformRole';

import { DATE_PICKER_LABEL } from '../fakes/datePicker.fake';
import { waitForIdle } from '../renderApp';

type Name = string | RegExp;

export function getControl(role: Role, name: Name) {
  return screen.getByRole(getPlatformRole(role), { name });
}

export function queryControl(role: Role, name: Name) {
  return screen.queryByRole(getPlatformRole(role), { name });
}

/** A radio button is checked on Android and selected on iOS. */
export function isOptionSelected(name: Name): boolean {
  const state = Platform.OS === 'ios' ? { selected: true } : { checked: true };
  return screen.queryByRole(getPlatformRole('radio'), { name, ...state }) !== null;
}

export async function pressControl(role: Role, name: Name): Promise<void> {
  await userEvent.press(getControl(role, name));
  await waitForIdle();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Presses twice before React renders, as a fast double tap does. */
export async function doublePressButton(name: Name): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForIdle();
}

export function selectOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export function openTab(name: Name): Promise<void> {
  return pressControl('tab', name);
}

/** Replaces the content of the text field that has `label`. */
export async function enterText(label: Name, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await waitForIdle();
}

/** Opens the picker of the control that has `label`, and picks `YYYY-MM-DD` or `HH:mm`. */
export async function pickDate(label: Name, value: string): Promise<void> {
  await pressButton(label);
  await confirmPickerValue(value);
}

export async function confirmPickerValue(value: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(DATE_PICKER_LABEL), value);
  await waitForIdle();
  if (Platform.OS === 'ios') await pressButton('Done');
}
