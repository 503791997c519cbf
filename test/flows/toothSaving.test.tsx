import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { launchApp, pressBackButton, renderApp, sendToBackground } from '@test/renderApp';

import { doublePressButton, enterText, pressButton, selectOption } from '../actions/controlActions';
import { closeCelebration, openTooth } from '../actions/toothActions';
import { readToothRecord } from '../databaseQueries';
import { INCISOR } from '../factories/seeds';

async function startLossWithStory(story = 'An apple') {
  const device = await renderApp();
  await openTooth(INCISOR);
  await selectOption('Lost');
  await enterText('How it came out', story);
  return device;
}

it('shows the story and the photo after a restart', async () => {
  const device = await startLossWithStory();
  await pressButton('Take photo');
  await pressButton('Save and celebrate');

  await launchApp(device);
  await openTooth(INCISOR);

  expect(screen.getByLabelText('How it came out')).toHaveDisplayValue('An apple');
  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

it('keeps the form as typed when the disk is full', async () => {
  const device = await startLossWithStory();
  new Sqlite(device.databasePath)
    .exec(
      "CREATE TRIGGER fail BEFORE UPDATE ON teeth BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END",
    )
    .close();

  await pressButton('Save and celebrate');

  expect(screen.getByRole('alert', { name: /out of storage/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('How it came out')).toHaveDisplayValue('An apple');
});

it('saves once on a double tap', async () => {
  const device = await startLossWithStory();
  const sqlite = new Sqlite(device.databasePath).exec(
    'CREATE TABLE updates (id); CREATE TRIGGER log AFTER UPDATE ON teeth BEGIN INSERT INTO updates VALUES (new.id); END',
  );

  await doublePressButton('Save and celebrate');

  expect(sqlite.prepare('SELECT id FROM updates').all()).toHaveLength(1);
});

it('counts the characters of the story', async () => {
  await startLossWithStory('Apple 🍎');

  expect(screen.getByText('7 / 2,000')).toBeOnTheScreen();
});

it('refuses a story that is too long without cutting it', async () => {
  await startLossWithStory('a'.repeat(2001));

  await pressButton('Save and celebrate');

  expect(screen.getByRole('alert', { name: /up to 2,000 characters/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('How it came out')).toHaveDisplayValue('a'.repeat(2001));
});

it('does not celebrate an edit of a saved loss', async () => {
  await startLossWithStory();
  await pressButton('Save and celebrate');
  await closeCelebration();
  await openTooth(INCISOR);

  await enterText('How it came out', 'A pear');
  await pressButton('Save');

  expect(screen.getByText('1 lost, 19 to go')).toBeOnTheScreen();
});

describe('leaving the form', () => {
  it('keeps the changes after Keep editing', async () => {
    await startLossWithStory();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('How it came out')).toHaveDisplayValue('An apple');
  });

  it('saves nothing after Discard', async () => {
    const device = await startLossWithStory();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('0 lost, 20 to go')).toBeOnTheScreen();
    expect((await readToothRecord(device)).tooth.story).toBeNull();
  });

  it('closes only the question on Android’s Back', async () => {
    await startLossWithStory();
    await pressButton('Close');

    await pressBackButton();

    expect(screen.getByLabelText('How it came out')).toHaveDisplayValue('An apple');
  });

  it('does not ask when a state was only tapped and changed back', async () => {
    await startLossWithStory('');
    await selectOption('Baby tooth');

    await pressButton('Close');

    expect(screen.getByText('0 lost, 20 to go')).toBeOnTheScreen();
  });
});

describe('when the system destroys the app in the background', () => {
  it('reopens an unsaved story', async () => {
    const device = await startLossWithStory();

    await sendToBackground();
    await launchApp(device);

    expect(screen.getByLabelText('How it came out')).toHaveDisplayValue('An apple');
  });

  it('does not reopen an unchanged tooth', async () => {
    const device = await renderApp();
    await openTooth(INCISOR);

    await sendToBackground();
    await launchApp(device);

    expect(screen.getByText('0 lost, 20 to go')).toBeOnTheScreen();
  });
});
