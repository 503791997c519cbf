import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import { pickDate, pressButton, selectOption } from '../actions/controlActions';
import { closeCelebration, openTooth } from '../actions/toothActions';
import { INCISOR } from '../factories/seeds';

describe('when a child born on 2018-03-10 loses a tooth on 2024-06-15', () => {
  beforeEach(async () => {
    await renderApp({ now: '2024-09-01T10:00' });
    await openTooth(INCISOR);
    await selectOption('Lost');
    await pickDate('Came out on', '2024-06-15');
    await pressButton('Save and celebrate');
  });

  it('shows the age on that day in the Celebration', () => {
    expect(screen.getByText('6 y 3 m')).toBeOnTheScreen();
  });

  it('shows 19 to go on the Chart', async () => {
    await closeCelebration();

    expect(screen.getByText('1 lost, 19 to go')).toBeOnTheScreen();
  });
});
