import type { AppDriver } from '../appDriver';
import type { ScreenScenario } from '../screenScenario';

/** Restarts the app with its clock running from the local time `now`. */
async function startLossAt(app: AppDriver, now: string, url: string) {
  await app.page.clock.install({ time: new Date(now) });
  await app.page.goto(url);
  await app.loadSampleFamily();
  await app.openTooth(app.t('teeth.names.lowerRightLateralIncisor'));
  await app.selectOption(app.t('teeth.states.lost'));
}

export const showReminderOffer: ScreenScenario = async (app, captureScreen) => {
  await startLossAt(app, '2024-06-15T21:30', '/');
  await app.pressButton(app.t('common.forGrownUps'));
  await app.selectOption(app.t('toothReminder.inAnHour'));
  await captureScreen('tooth-reminder-offer');
};

export const showDeniedNotifications: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await startLossAt(app, '2024-06-15T15:00', '/?notifications=denied');
  await app.pressButton(t('tooth.saveAndCelebrate'));
  await app.pressButton(t('celebration.close'));
  await app.getControl('button', t('common.openSettings')).waitFor();
  await captureScreen('chart-notifications-denied');
  await app.openTab(t('tabs.settings'));
  await app.pressButton(t('settings.toothCharacter.title'));
  await app.selectOption(t('settings.toothCharacter.mouse'));
  await captureScreen('settings-notifications-denied');
};
