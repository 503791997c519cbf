import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import type { ChildSeed } from '../../dev/seedChildren';
import { enterText, pickDate, pressButton } from '../actions/controlActions';
import { MILA } from '../factories/seeds';

const TEETH: ChildSeed['teeth'] = {
  lowerLeftCanine: {
    lostDate: '2024-01-20',
    story: 'An apple',
    photoCount: 2,
    gifts: [{ type: 'money', amountMinor: 735, currency: 'USD' }],
  },
  upperLeftCanine: { lostDate: '2024-04-02', photoCount: 1 },
  upperRightCanine: { lostDate: '2024-06-15', isLostDateApproximate: true },
};

function renderJournal(teeth = TEETH) {
  return renderApp({ children: [{ ...MILA, teeth }], initialUrl: '/journal' });
}

function listEntryLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^\w+ tooth, / })
    .map((entry) => String(entry.props.accessibilityLabel));
}

it('has an empty state', async () => {
  await renderJournal({});

  expect(screen.getByText('The first page is waiting')).toBeOnTheScreen();
});

it('lists the teeth newest first, with ordinal, date and age', async () => {
  await renderJournal();

  expect(listEntryLabels()).toEqual([
    '3rd tooth, Upper right canine, about June 2024 · 6 y 3 m',
    '2nd tooth, Upper left canine, April 2, 2024 · 6 y 0 m',
    '1st tooth, Lower left canine, January 20, 2024 · 5 y 10 m',
  ]);
});

it('groups the teeth by year of age', async () => {
  await renderJournal();

  const headings = screen.getAllByRole('heading', { name: /^Age/ });

  expect(headings.map((heading) => heading.children)).toEqual([['Age 6'], ['Age 5']]);
});

it.each([
  [/^1st tooth/, /An apple$/],
  [/^2nd tooth/, /Add the story$/],
  [/^3rd tooth/, /Add a photo or the story$/],
])('ends the entry %s with %s', async (name, expectedEnding) => {
  await renderJournal();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedEnding);
});

it('shows no gift amount', async () => {
  await renderJournal();

  expect(screen.queryByText(/7\.35/)).toBeNull();
});

it('pages through the photos of all teeth in date order', async () => {
  await renderJournal();
  await pressButton('View photo: 2nd tooth');
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();

  await pressButton('Previous photo');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getAllByText('Lower left canine')).toHaveLength(2);
});

it('renumbers the teeth after a date is edited', async () => {
  await renderJournal();

  await pressButton(/^2nd tooth/);
  await pickDate('Came out on', '2023-12-01');
  await pressButton('Save');

  expect(listEntryLabels().at(-1)).toMatch(/^1st tooth, Upper left canine/);
});

it('renumbers the teeth after a loss is undone', async () => {
  await renderJournal();

  await pressButton(/^1st tooth/);
  await pressButton('Delete this record');
  await pressButton('Delete');

  expect(listEntryLabels()[0]).toMatch(/^2nd tooth, Upper right canine/);
});

it('keeps the order of teeth lost on one day when a story is edited', async () => {
  await renderJournal({
    upperLeftCanine: { lostDate: '2024-04-02' },
    lowerLeftCanine: { lostDate: '2024-04-02' },
  });
  const originalLabels = listEntryLabels();

  await pressButton(/^1st tooth/);
  await enterText('How it came out', 'A pear');
  await pressButton('Save');

  expect(listEntryLabels()).toEqual(originalLabels);
});
