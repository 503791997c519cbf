import type { ScreenScenario } from '../screenScenario';

export const showWidgetGuide: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  const preview = app.page.getByRole('img', {
    name: t('widgetGuide.previewLabel', { summary: '' }),
  });

  async function captureGuide(title: string, name: string) {
    await app.openTab(t('tabs.settings'));
    await app.pressButton(title);
    await preview.waitFor();
    await captureScreen(name);
    await app.pressButton(t('common.close'));
    await preview.waitFor({ state: 'hidden' });
  }

  await app.pressButton(t('onboarding.start'));
  await app.enterText(t('childForm.name'), 'Mila');
  await app.pickDate(t('childForm.birthday'), '2018-03-10');
  await app.pressButton(t('onboarding.openNamedChart', { name: 'Mila' }));
  await captureGuide(t('widgetGuide.homeScreen'), 'widget-guide-free');
  await app.loadSampleFamily();
  await captureGuide(t('widgetGuide.homeScreen'), 'widget-guide');
  await captureGuide(t('widgetGuide.lockScreen'), 'widget-guide-lock-screen');
};
