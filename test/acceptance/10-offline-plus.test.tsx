import { screen } from '@testing-library/react-native';

import { listChildren } from '@/db/childRepository';
import { launchApp } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import { fillChildForm } from '../actions/childActions';
import { openTab, pressButton } from '../actions/controlActions';
import { getRenderedPageTexts } from '../actions/keepsakeActions';
import { readDatabase } from '../databaseQueries';
import { CHILD_WITH_THREE_TEETH } from '../factories/seeds';

describe('in airplane mode with a cached Lifetime entitlement', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createTestDevice({ plan: 'lifetime', children: [CHILD_WITH_THREE_TEETH] });
    device.billing.setOptions({ connection: 'offline' });
    await launchApp(device);
  });

  it('saves a second child', async () => {
    await openTab('Children');
    await pressButton('Add a child');
    await fillChildForm('Noah', '2020-09-02');
    await pressButton('Save');

    expect(await readDatabase(device, listChildren)).toHaveLength(2);
  });

  it('makes the book', async () => {
    await openTab('Keepsakes');
    await openTab('Book');

    await pressButton('Save PDF');

    expect(getRenderedPageTexts(device)).toHaveLength(4);
  });

  it('shows the offline message on Restore', async () => {
    await openTab('Settings');

    await pressButton('Restore purchase');

    expect(screen.getByText(/^Connect to buy/)).toBeOnTheScreen();
  });

  it('keeps the plan after that Restore', async () => {
    await openTab('Settings');

    await pressButton('Restore purchase');

    expect(screen.getByText('Yours to keep')).toBeOnTheScreen();
  });
});
