import type { ScreenScenario } from '../screenScenario';

export const showOnboarding: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await app.getControl('button', t('onboarding.start')).waitFor();
  await captureScreen('welcome');
  await app.pressButton(t('language.title'));
  await captureScreen('welcome-language');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('onboarding.start'));
  await app.pressButton(t('onboarding.openChart'));
  await captureScreen('first-child-errors');
  await app.enterText(t('childForm.name'), 'Mila');
  await app.pickDate(t('childForm.birthday'), '2021-03-10');
  await captureScreen('first-child');
  await app.pressButton(t('onboarding.openNamedChart', { name: 'Mila' }));
  await app.getControl('button', t('hints.empty.title')).waitFor();
  await captureScreen('chart-empty');
  await app.loadSampleFamily();
  await captureScreen('chart');
};
