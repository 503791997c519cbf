import { fireEvent, screen } from '@testing-library/react-native';

import { TOOTH_POSITIONS } from '@/domain/toothPositions';
import { advanceTime, renderApp, waitForIdle } from '@test/renderApp';

import { recordLostTooth } from '../actions/toothActions';
import { createChildWithIncisor, INCISOR, MILA } from '../factories/seeds';

it.each([
  ['Wiggly', { looseDate: '2024-06-01' }],
  ['Lost', { lostDate: '2024-06-01' }],
  ['Adult', { lostDate: '2024-06-01', adultEruptedDate: '2024-06-10' }],
])(
  'tells a screen reader a tooth’s name, number and the state %s',
  async (stateName, toothSeed) => {
    await renderApp({ children: [createChildWithIncisor(toothSeed)] });

    expect(screen.getByRole('button', { name: `${INCISOR}, O, ${stateName}` })).toBeOnTheScreen();
  },
);

it('opens the nearest tooth for a tap on the gum', async () => {
  await renderApp();
  const diagram = screen.getByTestId('mouth-diagram');

  fireEvent(diagram, 'pressIn', { nativeEvent: { locationX: 160, locationY: 5 } });
  fireEvent.press(diagram);
  await waitForIdle();

  expect(screen.getByRole('heading', { name: 'Upper right central incisor' })).toBeOnTheScreen();
});

it('updates the age at midnight', async () => {
  await renderApp({ now: '2024-06-09T23:59' });

  await advanceTime(60_000);

  expect(screen.getByText('6 y 3 m today')).toBeOnTheScreen();
});

it('has a finished look when all twenty teeth are out', async () => {
  const teeth = Object.fromEntries(
    TOOTH_POSITIONS.map((position) => [position, { lostDate: '2024-01-01' }]),
  );

  await renderApp({ children: [{ ...MILA, teeth }] });

  expect(screen.getByText('All 20 are out!')).toBeOnTheScreen();
});

describe('the hint card', () => {
  it('prompts for a tap while nothing is recorded', async () => {
    await renderApp();

    expect(screen.getByText('Tap a tooth when it wiggles')).toBeOnTheScreen();
  });

  it('says how long a tooth has been loose', async () => {
    await renderApp({ children: [createChildWithIncisor({ looseDate: '2024-06-09' })] });

    expect(screen.getByText(`${INCISOR}, for 6 days`)).toBeOnTheScreen();
  });

  it('announces tooth night after a loss today', async () => {
    await renderApp();

    await recordLostTooth(INCISOR);

    expect(screen.getByText('Tonight is tooth night')).toBeOnTheScreen();
  });

  it('otherwise names the tooth that usually goes next', async () => {
    await renderApp({ children: [createChildWithIncisor({ lostDate: '2024-06-01' })] });

    expect(screen.getByRole('button', { name: 'Often next, at 6–7 years' })).toHaveTextContent(
      /Lower right central incisor/,
    );
  });
});
