import type { ScreenScenario } from '../screenScenario';

export const showLaunchError: ScreenScenario = async (app, captureScreen) => {
  const { t, page } = app;
  // The preview opens its database only after its file worker has started.
  await page.addInitScript(() => {
    navigator.serviceWorker.register = () => Promise.reject(new Error('Injected failure'));
    addEventListener('unhandledrejection', (event) => {
      event.preventDefault();
      event.stopImmediatePropagation();
    });
  });
  await page.reload();
  await app.getControl('heading', t('problems.unreadableDatabase.title')).waitFor();
  await captureScreen('launch-error');
  await app.pressButton(t('onboarding.restore'));
  await captureScreen('launch-error-restore');
};
