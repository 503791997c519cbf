import { screen } from '@testing-library/react-native';

import { listChildren } from '@/db/childRepository';
import { renderApp } from '@test/renderApp';
import type { TestDevice } from '@test/testDevice';

import { fillChildForm } from '../actions/childActions';
import { openTab, pressButton } from '../actions/controlActions';
import { purchasePlus } from '../actions/paywallActions';
import { readDatabase } from '../databaseQueries';

describe('adding a second child on the free tier', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderApp();
    await openTab('Children');
    await pressButton('Add a child');
  });

  it('opens the Paywall', () => {
    expect(screen.getByText('Add a brother or sister with Plus')).toBeOnTheScreen();
  });

  it('saves the child after a purchase', async () => {
    await purchasePlus();
    await fillChildForm('Noah', '2020-09-02');
    await pressButton('Save');

    expect(await readDatabase(device, listChildren)).toMatchObject([
      { name: 'Mila' },
      { name: 'Noah' },
    ]);
  });
});
