import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/db/settingsRepository';

import {
  enterText,
  isOptionSelected,
  pressButton,
  pressControl,
  selectOption,
} from '../actions/controlActions';
import { getPreview, renderKeepsakes, saveLetterText } from '../actions/keepsakeActions';
import { closePaywall, purchasePlus } from '../actions/paywallActions';
import { openTooth } from '../actions/toothActions';
import { readDatabase, readKeepsakeDocs, readToothRecord } from '../databaseQueries';
import { CHILD_WITH_THREE_TEETH, createChildWithIncisor, INCISOR } from '../factories/seeds';
import { launchApp, renderApp } from '../renderApp';
import type { TestDevice } from '../testDevice';

const BODY = 'Dear Mimi,\n\nThe cat let me in.';
const BODY_PATTERN = /Dear Mimi, The cat let me in\. The Tooth Fairy/;

async function relaunchOnLetter(device: TestDevice): Promise<void> {
  const { tooth } = await readToothRecord(device);
  await launchApp(device, `/letter?toothId=${tooth.id}`);
}

it('counts the teeth that remained on the date of the chosen tooth', async () => {
  await renderKeepsakes('Letters', { children: [CHILD_WITH_THREE_TEETH] });

  await pressButton('Tooth');
  await selectOption(INCISOR);

  expect(getPreview()).toHaveTextContent(/Dear Mila, Your very first tooth!.* the other 19 for me/);
});

it('links a printed letter to the letter gift of its tooth', async () => {
  const device = await renderKeepsakes('Letters');

  await pressButton('Print');

  const [doc] = await readKeepsakeDocs(device);
  expect((await readToothRecord(device)).gifts).toMatchObject([
    { type: 'letter', letterDocId: doc?.id },
  ]);
});

it('keeps a letter from the gift section linked when the tooth is then saved', async () => {
  const device = await renderApp({ plan: 'lifetime', children: [createChildWithIncisor()] });
  await openTooth(INCISOR);
  await pressButton('For grown-ups');
  await pressControl('checkbox', 'Letter');
  await pressButton('Write a letter');
  await saveLetterText(BODY);
  await pressButton('Close');

  await pressButton('Save');

  const [doc] = await readKeepsakeDocs(device);
  expect((await readToothRecord(device)).gifts).toMatchObject([{ letterDocId: doc?.id }]);
});

it('explains a link to a tooth that does not exist', async () => {
  await renderApp({ initialUrl: '/letter?toothId=unknown' });

  expect(screen.getByText('This is no longer in your journal.')).toBeVisible();
});

describe('editing', () => {
  it('shows the saved text in the preview', async () => {
    await renderKeepsakes('Letters');

    await saveLetterText(BODY);

    expect(getPreview()).toHaveTextContent(BODY_PATTERN);
  });

  it('updates one row however often a letter is saved', async () => {
    const device = await renderKeepsakes('Letters');

    await saveLetterText('A first try');
    await saveLetterText(BODY);

    expect(await readKeepsakeDocs(device)).toMatchObject([{ letter: { body: BODY } }]);
  });

  it('keeps an edited letter when another occasion is printed', async () => {
    await renderKeepsakes('Letters');
    await saveLetterText(BODY);

    await selectOption('So brave');
    await pressButton('Print');
    await selectOption('First tooth');

    expect(getPreview()).toHaveTextContent(BODY_PATTERN);
  });

  it.each([
    ['too long', 'a'.repeat(701), /Up to 700 characters fit on the page/],
    ['empty', ' \n', /Write a few words first/],
  ])('refuses a text that is %s', async (_description, body, expectedMessage) => {
    const device = await renderKeepsakes('Letters');

    await saveLetterText(body);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readKeepsakeDocs(device)).toEqual([]);
  });

  it('restores the original text', async () => {
    await renderKeepsakes('Letters');
    await saveLetterText(BODY);

    await pressButton('Edit the text');
    await pressButton('Use the original text');

    expect(screen.getByLabelText('Your letter')).toHaveDisplayValue(/Your very first tooth!/);
  });

  it('asks before it discards a change', async () => {
    await renderKeepsakes('Letters');
    await pressButton('Edit the text');
    await enterText('Your letter', BODY);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  });

  it('keeps the draft when the Paywall is closed', async () => {
    await renderKeepsakes('Letters', { plan: 'none' });
    await saveLetterText(BODY);

    await closePaywall('Close');

    expect(screen.getByLabelText('Your letter')).toHaveDisplayValue(BODY);
  });

  it('saves the draft after a purchase', async () => {
    await renderKeepsakes('Letters', { plan: 'none' });
    await saveLetterText(BODY);

    await purchasePlus();

    expect(getPreview()).toHaveTextContent(BODY_PATTERN);
  });
});

describe('reopening', () => {
  it('opens on the letter that was saved last', async () => {
    const device = await renderKeepsakes('Letters');
    await pressButton('Print');
    await selectOption('Sorry I’m late');
    await saveLetterText(BODY);

    await relaunchOnLetter(device);

    expect(isOptionSelected('Sorry I’m late')).toBe(true);
  });

  it('keeps the language and character that the letter was written with', async () => {
    const device = await renderKeepsakes('Letters');
    await saveLetterText(BODY);
    await readDatabase(device, (session) =>
      updateSettings(session, { language: 'fr', toothCharacter: 'mouse' }),
    );

    await relaunchOnLetter(device);

    expect(getPreview()).toHaveTextContent(BODY_PATTERN);
  });

  it('shows a saved letter after Plus has lapsed', async () => {
    const device = await renderKeepsakes('Letters');
    await saveLetterText(BODY);
    await act(async () => device.billing.setOwnedProduct('none'));

    await relaunchOnLetter(device);

    expect(screen.getByText('Printing and saving come with Plus.')).toBeVisible();
    expect(getPreview()).toHaveTextContent(BODY_PATTERN);
  });
});
