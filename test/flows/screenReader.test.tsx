import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../actions/controlActions';
import { renderApp } from '../renderApp';

it('reads the teeth clockwise, from A to T', async () => {
  await renderApp();

  const teeth = screen.getAllByRole('button', { name: /, Baby tooth$/ });

  const numbers = teeth.map((tooth) => String(tooth.props.accessibilityLabel).split(', ')[1]);
  expect(numbers.join('')).toBe('ABCDEFGHIJKLMNOPQRST');
});

it('moves the focus into a sheet', async () => {
  await renderApp();
  const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockClear();

  await pressButton('Switch child');

  expect(sendEvent.mock.calls.map(([, eventType]) => eventType)).toEqual(['focus']);
});

it('hides the screen behind a sheet', async () => {
  await renderApp();

  await pressButton('Switch child');

  expect(screen.queryByText('0 lost, 20 to go')).toBeNull();
});

it('announces a field’s error', async () => {
  await renderApp({ children: [] });
  await pressButton('Get started');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await pressButton('Open the chart');

  expect(announce).toHaveBeenCalledWith('Enter a name.');
});
