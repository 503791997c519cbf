import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '@/domain/language';
import { createLocalization } from '@/i18n/localization';
import { advanceTime, renderApp } from '@test/renderApp';

import { pressButton, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';

it('starts in the phone’s language', async () => {
  await renderApp({ children: [], deviceLocale: { languageTags: ['pt-PT'] } });

  expect(screen.getByText('Português (Brasil)')).toBeOnTheScreen();
});

it('changes the language on the Welcome screen at once', async () => {
  await renderApp({ children: [] });

  await pressButton('Language');
  await selectOption('Deutsch');

  expect(screen.getByRole('button', { name: 'Sprache' })).toBeOnTheScreen();
});

it.each(LANGUAGES)('records a tooth by roles and labels alone in %s', async (language) => {
  const { system } = await renderApp({ deviceLocale: { languageTags: [language] } });
  const { t } = createLocalization(language, system.getDeviceLocale());

  await openTooth(t('teeth.names.lowerLeftCentralIncisor').normalize('NFKC'));
  await selectOption(t('teeth.states.lost'));
  await pressButton(t('tooth.saveAndCelebrate'));
  await advanceTime(1000);
  await pressButton(t('celebration.close'));

  expect(
    screen.getByText(t('teeth.progress', { lostCount: 1, remainingCount: 19 })),
  ).toBeOnTheScreen();
});
