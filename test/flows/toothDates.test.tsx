import { screen } from '@testing-library/react-native';

import { renderApp, returnToForeground } from '@test/renderApp';

import {
  getControl,
  pickDate,
  pressButton,
  pressControl,
  selectOption,
} from '../actions/controlActions';
import { openTooth, recordLostTooth } from '../actions/toothActions';
import { readToothRecord } from '../databaseQueries';
import { createChildWithIncisor, INCISOR } from '../factories/seeds';

it('records the local date at 18:00 in Los Angeles', async () => {
  const device = await renderApp({ timeZone: 'America/Los_Angeles', now: '2024-06-16T01:00Z' });

  await recordLostTooth(INCISOR);

  expect((await readToothRecord(device)).tooth.lostDate).toBe('2024-06-15');
});

describe('when the app was left open overnight', () => {
  it('defaults to the new day', async () => {
    const device = await renderApp();
    await returnToForeground('2024-06-16T07:00');

    await recordLostTooth(INCISOR);

    expect((await readToothRecord(device)).tooth.lostDate).toBe('2024-06-16');
  });

  it('stops the picker at the new day', async () => {
    const device = await renderApp();
    await returnToForeground('2024-06-16T07:00');

    await recordLostTooth(INCISOR, '2024-06-20');

    expect((await readToothRecord(device)).tooth.lostDate).toBe('2024-06-16');
  });
});

it('marks a tooth loose from today', async () => {
  const device = await renderApp();
  await openTooth(INCISOR);

  await selectOption('Wiggly');
  await pressButton('Save');

  expect((await readToothRecord(device)).tooth).toMatchObject({
    state: 'loose',
    looseDate: '2024-06-15',
  });
});

it('records no looseDate when Wiggly is only tapped on the way to Lost', async () => {
  const device = await renderApp();
  await openTooth(INCISOR);

  await selectOption('Wiggly');
  await selectOption('Lost');
  await pressButton('Save and celebrate');

  expect((await readToothRecord(device)).tooth.looseDate).toBeNull();
});

it('keeps the looseDate when a loose tooth is lost', async () => {
  const device = await renderApp({
    children: [createChildWithIncisor({ looseDate: '2024-06-01' })],
  });

  await recordLostTooth(INCISOR);

  expect((await readToothRecord(device)).tooth).toMatchObject({
    looseDate: '2024-06-01',
    lostDate: '2024-06-15',
  });
});

it('names the conflicting date when a loss precedes the wiggle', async () => {
  await renderApp({ children: [createChildWithIncisor({ looseDate: '2024-06-10' })] });
  await openTooth(INCISOR);
  await selectOption('Lost');

  await pickDate('Came out on', '2024-06-05');

  expect(
    screen.getByText('It can’t start wiggling after it came out, on June 5, 2024.'),
  ).toBeOnTheScreen();
});

it('offers Adult only after a saved loss', async () => {
  await renderApp();

  await openTooth(INCISOR);

  expect(getControl('radio', 'Adult')).toBeDisabled();
});

it('saves an adult tooth that showed before the loss', async () => {
  const device = await renderApp({
    children: [createChildWithIncisor({ lostDate: '2024-06-01' })],
  });
  await openTooth(INCISOR);

  await selectOption('Adult');
  await pickDate('Adult tooth showed on', '2024-05-20');
  await pressButton('Save');

  expect((await readToothRecord(device)).tooth).toMatchObject({
    state: 'adultErupted',
    adultEruptedDate: '2024-05-20',
  });
});

it('changes a saved date to an approximate one', async () => {
  await renderApp({ children: [createChildWithIncisor({ lostDate: '2024-06-01' })] });
  await openTooth(INCISOR);

  await pressControl('checkbox', 'I only remember the month');
  await pressButton('Came out on');
  await selectOption('April 2024');
  await pressButton('Save');
  await openTooth(INCISOR);

  expect(screen.getByText('about April 2024')).toBeOnTheScreen();
});

it('shows the typical age range', async () => {
  await renderApp();

  await openTooth('Upper left first molar');

  expect(screen.getByText('Usually out at 9–11 years')).toBeOnTheScreen();
});

it('names and numbers the premolar that follows a milk molar', async () => {
  await renderApp({ settings: { numbering: 'fdi' } });

  await openTooth('Upper left first molar');

  expect(screen.getByText('Upper left first premolar')).toBeOnTheScreen();
  expect(screen.getByText('24')).toBeOnTheScreen();
});
