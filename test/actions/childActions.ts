import { screen } from '@testing-library/react-native';

import { enterText, pickDate } from './controlActions';

export async function fillChildForm(name: string, birthDate: string): Promise<void> {
  await enterText('Name', name);
  await pickDate('Birthday', birthDate);
}

/** Returns the button that shows the active child's name. */
export function getChildSwitcher() {
  return screen.getByRole('button', { name: 'Switch child' });
}
