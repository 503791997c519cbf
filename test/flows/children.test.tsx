import { screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '@test/renderApp';
import type { DeviceOptions } from '@test/testDevice';

import { fillChildForm, getChildSwitcher } from '../actions/childActions';
import {
  doublePressButton,
  enterText,
  openTab,
  pickDate,
  pressButton,
} from '../actions/controlActions';
import { closePaywall, purchasePlus } from '../actions/paywallActions';
import { createChildWithIncisor, MILA, NOAH } from '../factories/seeds';

const MILA_WITH_LOSS = createChildWithIncisor({ lostDate: '2024-05-01' });

function renderChildren(options?: DeviceOptions) {
  return renderApp({ initialUrl: '/children', ...options });
}

function getChildCard(name: string) {
  return screen.getByRole('button', { name });
}

describe('the list', () => {
  it('shows each child’s age and count', async () => {
    await renderChildren({ plan: 'lifetime', children: [MILA_WITH_LOSS, NOAH] });

    expect(getChildCard('Mila')).toHaveAccessibilityValue({
      text: '6 y 3 m today. 1 lost, 19 to go',
    });
    expect(getChildCard('Noah')).toHaveAccessibilityValue({
      text: '7 y 9 m today. 0 lost, 20 to go',
    });
  });

  it('opens the chart of the pressed child', async () => {
    await renderChildren({ plan: 'lifetime', children: [MILA, NOAH] });

    await pressButton('Noah');

    expect(getChildSwitcher()).toHaveTextContent(/Noah/);
  });

  it('keeps the pressed child active after a restart', async () => {
    const device = await renderChildren({ plan: 'lifetime', children: [MILA, NOAH] });
    await pressButton('Noah');

    await launchApp(device);

    expect(getChildSwitcher()).toHaveTextContent(/Noah/);
  });

  it('marks only the children beyond the free tier as read-only', async () => {
    await renderChildren({ children: [MILA, NOAH] });

    expect(getChildCard('Mila')).not.toHaveTextContent(/View only/);
    expect(getChildCard('Noah')).toHaveTextContent(/View only/);
  });
});

describe('adding a child', () => {
  it('lists the new child', async () => {
    await renderChildren({ plan: 'lifetime' });

    await pressButton('Add a child');
    await fillChildForm(' Noah ', '2016-09-02');
    await pressButton('Save');

    expect(getChildCard('Noah')).toHaveTextContent(/7 y 9 m today/);
  });

  it('adds one child on a double tap', async () => {
    await renderChildren({ plan: 'lifetime' });
    await pressButton('Add a child');
    await fillChildForm('Noah', '2016-09-02');

    await doublePressButton('Save');

    expect(screen.getAllByRole('button', { name: 'Edit Noah' })).toHaveLength(1);
  });

  it('requires a name and a birthday', async () => {
    await renderChildren({ plan: 'lifetime' });

    await pressButton('Add a child');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Choose a date.' })).toBeOnTheScreen();
  });

  it('returns to the list when the Paywall is closed', async () => {
    await renderChildren();

    await pressButton('Add a child');
    await closePaywall('Close');

    expect(screen.getByRole('heading', { name: 'Children' })).toBeOnTheScreen();
  });

  it('saves after a purchase when a link opens the form on the free tier', async () => {
    await renderApp({ initialUrl: '/child-form' });

    await fillChildForm('Noah', '2016-09-02');
    await pressButton('Save');
    await purchasePlus();

    expect(getChildSwitcher()).toHaveTextContent(/Noah/);
  });
});

describe('editing a child', () => {
  it('shows the new name on the Chart', async () => {
    await renderChildren();

    await pressButton('Edit Mila');
    await enterText('Name', 'Emilia');
    await pressButton('Save');
    await openTab('Chart');

    expect(getChildSwitcher()).toHaveTextContent(/Emilia/);
  });

  it('rejects a birthday after a recorded tooth', async () => {
    await renderChildren({ children: [MILA_WITH_LOSS] });

    await pressButton('Edit Mila');
    await pickDate('Birthday', '2024-05-02');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/A tooth is recorded on May 1, 2024/);
  });

  it('asks before discarding a change', async () => {
    await renderChildren();

    await pressButton('Edit Mila');
    await enterText('Name', 'Emilia');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Emilia');
  });

  it('offers Plus instead of the form for a read-only child', async () => {
    await renderChildren({ children: [MILA, NOAH] });

    await pressButton('Edit Noah');

    expect(screen.getByRole('button', { name: 'Get Plus' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('explains a link to an unknown child', async () => {
    await renderApp({ initialUrl: '/child-form?childId=unknown' });

    expect(screen.getByText('This is no longer in your journal.')).toBeOnTheScreen();
  });
});
