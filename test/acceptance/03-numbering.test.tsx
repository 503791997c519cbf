import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import { openTab, pressButton, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { INCISOR } from '../factories/seeds';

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
