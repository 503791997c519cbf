import { screen } from '@testing-library/react-native';

import { getControl, openTab, pressButton, selectOption } from '../actions/controlActions';
import { getPreview, getRenderedPageTexts, renderKeepsakes } from '../actions/keepsakeActions';
import { CHILD_WITH_THREE_TEETH, createChildWithIncisor, INCISOR, MILA } from '../factories/seeds';
import { renderApp, returnToForeground, sendToBackground } from '../renderApp';

const children = [createChildWithIncisor()];

describe('sections', () => {
  it('opens on the share cards', async () => {
    await renderApp({ children });

    await openTab('Keepsakes');

    expect(getControl('tab', 'Cards')).toBeSelected();
  });

  it('opens on the section that a link names', async () => {
    await renderApp({ children, initialUrl: '/keepsakes?section=book' });

    expect(getControl('tab', 'Book')).toBeSelected();
  });

  it.each([
    ['Letters', 'No letters yet'],
    ['Certificates', 'No certificates yet'],
    ['Book', 'A book waiting to begin'],
    ['Cards', 'No gap to show off yet'],
  ] as const)(
    'shows an empty state under %s while no tooth is lost',
    async (section, expectedTitle) => {
      await renderKeepsakes(section, { children: [MILA] });

      expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
    },
  );
});

describe('the privacy cover', () => {
  it.each(['Letters', 'Certificates'])('hides %s at first', async (section) => {
    await renderApp({ children, initialUrl: '/keepsakes' });

    await openTab(section);

    expect(screen.getByRole('heading', { name: 'For grown-ups' })).toBeVisible();
    expect(screen.queryByText(/Tooth Fairy/, { includeHiddenElements: true })).toBeNull();
  });

  it('closes when the parent leaves the tab', async () => {
    await renderKeepsakes('Letters');

    await openTab('Chart');
    await openTab('Keepsakes');
    await openTab('Letters');

    expect(screen.getByRole('heading', { name: 'For grown-ups' })).toBeVisible();
  });

  it('hides the empty state of Letters too', async () => {
    await renderApp({ initialUrl: '/keepsakes?section=letters' });

    expect(screen.getByRole('heading', { name: 'For grown-ups' })).toBeVisible();
  });

  it('stays open during a minute in the background, as for a purchase', async () => {
    await renderKeepsakes('Letters', { now: '2024-06-15T21:30' });

    await sendToBackground();
    await returnToForeground('2024-06-15T21:31');

    expect(screen.getByRole('button', { name: 'Print' })).toBeVisible();
  });

  it('closes after ten minutes in the background', async () => {
    await renderKeepsakes('Letters', { now: '2024-06-15T21:30' });

    await sendToBackground();
    await returnToForeground('2024-06-15T21:40');

    expect(screen.getByRole('heading', { name: 'For grown-ups' })).toBeVisible();
  });
});

describe('certificates', () => {
  it('names the child, and the date and age of the chosen tooth', async () => {
    await renderKeepsakes('Certificates', { children: [CHILD_WITH_THREE_TEETH] });

    await pressButton('Tooth');
    await selectOption(INCISOR);

    expect(getPreview()).toHaveTextContent(
      /Mila .* Tooth Lower left central incisor Date January 5, 2024 Age 5 years, 9 months/,
    );
  });

  it('is signed by the chosen character', async () => {
    await renderKeepsakes('Certificates', { settings: { toothCharacter: 'mouse' } });

    expect(getPreview()).toHaveTextContent(/The Tooth Mouse/);
  });

  it('leaves the last date and age of "All twenty" blank while teeth remain', async () => {
    await renderKeepsakes('Certificates', { children: [CHILD_WITH_THREE_TEETH] });

    await selectOption('All twenty');

    expect(getPreview()).toHaveTextContent(/First tooth January 5, 2024 Last tooth Age The Tooth/);
  });

  it('counts the teeth that remain for "All twenty"', async () => {
    await renderKeepsakes('Certificates', { children: [CHILD_WITH_THREE_TEETH] });

    await selectOption('All twenty');

    expect(screen.getByText(/^17 teeth to go/)).toBeVisible();
  });
});

describe('an approximate date', () => {
  const options = {
    children: [createChildWithIncisor({ lostDate: '2024-05-15', isLostDateApproximate: true })],
  };

  it('stays approximate on a card', async () => {
    await renderKeepsakes('Cards', options);

    expect(screen.getByText('about May 2024 · 6 y 2 m')).toBeVisible();
  });

  it.each(['Certificates', 'Book'] as const)(
    'stays approximate in print under %s',
    async (section) => {
      const device = await renderKeepsakes(section, options);

      await pressButton('Print');

      expect(getRenderedPageTexts(device).at(-1)).toContain('about May 2024');
    },
  );
});
