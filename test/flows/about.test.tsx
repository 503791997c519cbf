import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '@test/renderApp';

import { pressButton } from '../actions/controlActions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

async function openLegalPage(title: string) {
  await renderApp({ initialUrl: '/about' });
  await pressButton(title);
}

it('shows the app’s version', async () => {
  await renderApp({ initialUrl: '/settings' });

  await pressButton('About');

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it('describes this platform’s device backup in the privacy policy', async () => {
  await openLegalPage('Privacy policy');

  const expectedText =
    Platform.OS === 'ios' ? /part of that backup/ : /left out of Android’s cloud/;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('states the automatic renewal in the terms', async () => {
  await openLegalPage('Terms of use');

  expect(screen.getByText(/renews automatically each year unless you cancel/)).toBeOnTheScreen();
});

it('shows a license’s copyright notices and text', async () => {
  await openLegalPage('Open-source licenses');

  await pressButton('SIL Open Font License 1.1');

  expect(screen.getByText(/The Fraunces Project Authors/)).toBeOnTheScreen();
  expect(screen.getByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeOnTheScreen();
});

it('redirects a link to an unknown legal page to About', async () => {
  await renderApp({ initialUrl: '/legal/unknown' });

  expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
});
