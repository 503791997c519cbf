import { screen } from '@testing-library/react-native';

import { launchApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';

import { pressButton, selectOption } from '../actions/controlActions';
import { purchasePlus } from '../actions/paywallActions';
import { openTooth, undoToothLoss } from '../actions/toothActions';
import { INCISOR, MILA, NOAH } from '../factories/seeds';

const NOTICE_TITLE = 'This journal is view-only';

async function switchChild(name: string) {
  await pressButton('Switch child');
  await selectOption(new RegExp(`^${name}`));
}

async function chooseActiveChild() {
  await pressButton('Choose this child');
  await pressButton('Yes, this journal');
}

describe('the second child after a lapse', () => {
  beforeEach(async () => {
    const teeth = {
      lowerLeftCentralIncisor: { lostDate: '2023-02-01', story: 'In an apple', photoCount: 2 },
    };
    const device = await createTestDevice({ plan: 'yearly', children: [MILA, { ...NOAH, teeth }] });
    device.billing.setOwnedProduct('none');
    await launchApp(device);
    await switchChild('Noah');
  });

  it('has a notice on the Chart', () => {
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('still shows a tooth’s story and all its photos', async () => {
    await openTooth(INCISOR);

    expect(screen.getByDisplayValue('In an apple')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(2);
  });

  it('has no control that edits a tooth', async () => {
    await openTooth(INCISOR);

    expect(screen.queryByRole('button', { name: /^(Save|Take photo|Choose photo)/ })).toBeNull();
  });

  it('can have a record deleted', async () => {
    await undoToothLoss(INCISOR);

    expect(screen.getByText('0 lost, 20 to go')).toBeOnTheScreen();
  });

  it('becomes editable after a purchase', async () => {
    await pressButton('Get Plus');

    await purchasePlus();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  it('becomes editable when it is chosen', async () => {
    await chooseActiveChild();

    await openTooth(INCISOR);

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('leaves no second choice once it is chosen', async () => {
    await chooseActiveChild();

    await switchChild('Mila');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose this child' })).toBeNull();
  });
});
