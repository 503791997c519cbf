import { fireEvent, screen } from '@testing-library/react-native';

import type { ToothSeed } from '../../dev/seedChildren';
import { pressButton, selectOption } from '../actions/controlActions';
import { renderKeepsakes } from '../actions/keepsakeActions';
import { openTooth } from '../actions/toothActions';
import { readToothRecord } from '../databaseQueries';
import { createChildWithIncisor, INCISOR } from '../factories/seeds';
import { renderApp } from '../renderApp';

const CARD_TEXT = [
  '1st tooth',
  'Mila lost a tooth!',
  'Lower left central incisor',
  'June 15, 2024 · 6 y 3 m',
].join('');

const renderCards = (toothSeed?: ToothSeed) =>
  renderKeepsakes('Cards', {
    plan: 'none',
    children: [createChildWithIncisor({ lostDate: '2024-06-15', ...toothSeed })],
  });
const getPhoto = () => screen.getByTestId('card-photo');
const getShareButton = () => screen.getByRole('button', { name: 'Share card' });

it.each(['Starry night', 'Snapshot', 'Storybook'])(
  'shows the tooth, date and age, and no gift, on %s',
  async (design) => {
    await renderCards({ gifts: [{ type: 'money', amountMinor: 200, currency: 'EUR' }] });

    await selectOption(design);

    expect(screen.getByRole('img')).toHaveTextContent(CARD_TEXT);
  },
);

it('shares a JPEG with a readable name on the free tier', async () => {
  const { sharing } = await renderCards();

  await pressButton('Share card');

  expect(sharing.getSharedFiles()).toMatchObject([
    { name: 'Mila-Card-2024-06-15.jpg', mimeType: 'image/jpeg' },
  ]);
});

it('shares an image of 1080 by 1350 pixels', async () => {
  const { sharing } = await renderCards();

  await pressButton('Share card');

  expect(sharing.getSharedFiles().map(({ bytes }) => Buffer.from(bytes).toString())).toEqual([
    '1080x1350',
  ]);
});

it('cannot be shared until its photo has loaded', async () => {
  await renderCards({ photoCount: 1 });
  expect(getShareButton()).toBeDisabled();

  fireEvent(getPhoto(), 'load', { nativeEvent: {} });

  expect(getShareButton()).toBeEnabled();
});

it('can be shared without a photo whose file is missing', async () => {
  await renderCards({ photoCount: 1 });

  fireEvent(getPhoto(), 'error', { nativeEvent: {} });

  expect(screen.queryByTestId('card-photo')).toBeNull();
  expect(getShareButton()).toBeEnabled();
});

it('switches to the next photo of the tooth', async () => {
  const device = await renderCards({ photoCount: 2 });
  const { photos } = await readToothRecord(device);

  await pressButton('Use the next photo');

  expect(getPhoto()).toHaveProp('source', [
    { uri: `${device.files.documentDirectory}${photos[1]?.fileUri}` },
  ]);
});

it('reports a failed capture', async () => {
  const { printer } = await renderCards();
  jest.spyOn(printer, 'renderJpeg').mockRejectedValue(new Error('The view cannot be captured'));

  await pressButton('Share card');

  expect(screen.getByRole('alert')).toHaveTextContent(/please try again/);
});

it('is one tap away from the detail of a lost tooth', async () => {
  await renderApp({ children: [createChildWithIncisor()] });
  await openTooth(INCISOR);

  await pressButton('Share a card');

  expect(screen.getByRole('img')).toHaveTextContent(CARD_TEXT);
});
