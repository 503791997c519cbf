import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TOOTH_POSITIONS } from '@/domain/toothPositions';
import { renderApp } from '@test/renderApp';

import { pressButton, selectOption } from '../actions/controlActions';
import { closeCelebration, openTooth } from '../actions/toothActions';
import { createChildWithIncisor, INCISOR, MILA } from '../factories/seeds';

const { useReducedMotion } = jest.requireMock<{ useReducedMotion: jest.Mock }>(
  'react-native-reanimated',
);

afterEach(() => useReducedMotion.mockReturnValue(false));

async function celebrateLoss(ordinal: number) {
  const earlierPositions = TOOTH_POSITIONS.filter(
    (position) => position !== 'lowerLeftCentralIncisor',
  ).slice(0, ordinal - 1);
  const teeth = Object.fromEntries(
    earlierPositions.map((position) => [position, { lostDate: '2024-01-01' }]),
  );
  await renderApp({ children: [{ ...MILA, teeth }] });
  await openTooth(INCISOR);
  await selectOption('Lost');
  await pressButton('Save and celebrate');
}

it.each([
  [1, 'Your very first tooth!'],
  [10, 'Ten teeth! You’re halfway there.'],
  [20, 'That’s all twenty. What a grown-up smile!'],
])('gives tooth number %i its own line', async (ordinal, expectedLine) => {
  await celebrateLoss(ordinal);

  expect(screen.getByText(expectedLine)).toBeOnTheScreen();
});

it('announces the tooth and the count to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await celebrateLoss(19);

  expect(announce).toHaveBeenCalledWith(`Hooray, Mila! ${INCISOR}. 1 tooth to go.`);
});

it.each([
  [false, 1],
  [true, 0],
])('with Reduce Motion %s has %i layers of confetti', async (isMotionReduced, expectedCount) => {
  useReducedMotion.mockReturnValue(isMotionReduced);

  await celebrateLoss(1);

  expect(screen.queryAllByTestId('confetti', { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});

it('replays with the count at the time of that tooth', async () => {
  const teeth = {
    lowerLeftCentralIncisor: { lostDate: '2024-01-01' },
    upperLeftCanine: { lostDate: '2024-05-01' },
  };
  await renderApp({ children: [{ ...MILA, teeth }] });
  await openTooth(INCISOR);

  await pressButton('Celebrate again');

  expect(screen.getByLabelText('19 teeth to go')).toBeOnTheScreen();
});

it('returns from a replay to the tooth', async () => {
  await renderApp({ children: [createChildWithIncisor({ lostDate: '2024-01-01' })] });
  await openTooth(INCISOR);
  await pressButton('Celebrate again');

  await closeCelebration();

  expect(screen.getByRole('heading', { name: INCISOR })).toBeOnTheScreen();
});

it('ignores the second tap of a double tap on Save', async () => {
  await celebrateLoss(1);

  await pressButton('Tap anywhere to close');

  expect(screen.getByText('Hooray, Mila!')).toBeOnTheScreen();
});

it('does not call an earlier age the child’s age', async () => {
  await renderApp({ children: [createChildWithIncisor({ lostDate: '2024-01-01' })] });
  await openTooth(INCISOR);

  await pressButton('Celebrate again');

  expect(screen.getByText('your age then')).toBeOnTheScreen();
});
