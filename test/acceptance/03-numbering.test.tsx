import { screen } from '@testing-library/react-native';

import { openTab, openTooth, pressButton, selectOption } from '@test/actions';
import { renderApp } from '@test/renderApp';
import { INCISOR } from '@test/toothFixtures';

beforeEach(() => renderApp({ settings: { numbering: 'fdi' } }));

it('labels the lower left central incisor 71 in FDI', async () => {
  await openTooth(INCISOR);

  expect(screen.getByText('71')).toBeOnTheScreen();
});

it('labels it O after a switch to Universal', async () => {
  await openTab('Settings');
  await pressButton('Tooth numbers');
  await selectOption('Universal');
  await openTab('Chart');
  await openTooth(INCISOR);

  expect(screen.getByText('O')).toBeOnTheScreen();
});
