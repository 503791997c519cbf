import { screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../actions/controlActions';
import { getPreview, renderKeepsakes } from '../actions/keepsakeActions';
import { CHILD_WITH_THREE_TEETH, createChildWithIncisor, INCISOR } from '../factories/seeds';
import { renderApp, returnToForeground } from '../renderApp';

const children = [createChildWithIncisor()];

describe('sections', () => {
  it('opens on the share cards', async () => {
    await renderApp({ children });

    await openTab('Keepsakes');

    expect(screen.getByRole('tab', { name: 'Cards' })).toBeSelected();
  });

  it('opens on the section that a link names', async () => {
    await renderApp({ children, initialUrl: '/keepsakes?section=book' });

    expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
  });

  it.each([
    ['Letters', 'No letters yet'],
    ['Certificates', 'No certificates yet'],
    ['Book', 'A book waiting to begin'],
    ['Cards', 'No gap to show off yet'],
  ])('shows an empty state under %s while no tooth is lost', async (section, expectedTitle) => {
    await renderApp({ initialUrl: '/keepsakes' });

    await openTab(section);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });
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

  it('is closed the next morning', async () => {
    await renderKeepsakes('Letters', { now: '2024-06-15T21:30' });

    await returnToForeground('2024-06-16T07:00');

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
