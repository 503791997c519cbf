import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import { fillChildForm } from '../actions/childActions';
import { pressButton } from '../actions/controlActions';

describe('after the first child is saved on a fresh install', () => {
  beforeEach(async () => {
    await renderApp({ children: [] });
    await pressButton('Get started');
    await fillChildForm('Mila', '2018-03-10');
    await pressButton('Open Mila’s chart');
  });

  it('shows 20 teeth that are in', () => {
    expect(screen.getAllByRole('button', { name: /, Baby tooth$/ })).toHaveLength(20);
  });

  it('counts none lost and 20 to go', () => {
    expect(screen.getByText('0 lost, 20 to go')).toBeOnTheScreen();
  });
});
