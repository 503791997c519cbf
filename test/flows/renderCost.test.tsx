import { fireEvent, screen } from '@testing-library/react-native';
import type { TextProps } from 'react-native';

import { advanceTime, renderApp, waitForIdle } from '@test/renderApp';

import { enterText, openTab, pressButton, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { createChildWithIncisor, INCISOR } from '../factories/seeds';

/** Every visible part of a screen has a `Text`, so its renders show which parts were rendered. */
const mockRenderedTexts: unknown[] = [];

jest.mock('@/components/ui/Text', () => {
  const { Text } =
    jest.requireActual<typeof import('@/components/ui/Text')>('@/components/ui/Text');
  return {
    Text(props: TextProps) {
      mockRenderedTexts.push(props.children);
      return <Text {...props} />;
    },
  };
});

const reanimated =
  jest.requireMock<typeof import('react-native-reanimated')>('react-native-reanimated');

async function startLoss() {
  await renderApp();
  await openTooth(INCISOR);
  await selectOption('Lost');
}

it('renders only the story field and its counter on a keystroke', async () => {
  await startLoss();
  await enterText('How it came out', 'A');
  mockRenderedTexts.length = 0;

  fireEvent.changeText(screen.getByLabelText('How it came out'), 'An');
  await waitForIdle();

  expect(new Set(mockRenderedTexts)).toEqual(new Set(['How it came out', '2 / 2,000']));
});

it('renders only the close button while the Celebration plays', async () => {
  await startLoss();
  await pressButton('Save and celebrate');
  mockRenderedTexts.length = 0;

  await advanceTime(7000);

  expect(mockRenderedTexts).toEqual(['Tap anywhere to close']);
});

it('stops the wiggle when the Chart is off screen', async () => {
  await renderApp({ children: [createChildWithIncisor({ looseDate: '2024-06-01' })] });
  const cancelAnimation = jest.spyOn(reanimated, 'cancelAnimation');

  await openTab('Settings');

  expect(cancelAnimation).toHaveBeenCalledTimes(1);
});

it('starts no wiggle under Reduce Motion', async () => {
  jest.mocked(reanimated.useReducedMotion).mockReturnValue(true);
  const withRepeat = jest.spyOn(reanimated, 'withRepeat');

  await renderApp({ children: [createChildWithIncisor({ looseDate: '2024-06-01' })] });

  expect(withRepeat).not.toHaveBeenCalled();
});
