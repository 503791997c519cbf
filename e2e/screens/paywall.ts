import type { AppDriver } from '../appDriver';
import type { ScreenScenario } from '../screenScenario';
import { loadLapsedFamily, pressStoreControl } from '../storeControls';

async function openPaywall(app: AppDriver) {
  await app.openTab(app.t('tabs.children'));
  await app.pressButton(app.t('childSwitcher.add'));
}

function scrollToText(app: AppDriver, text: string) {
  return app.page
    .getByText(text)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const showPurchase: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await loadLapsedFamily(app);
  await openPaywall(app);
  await app.getControl('button', t('paywall.yearly.startTrial')).waitFor();
  await captureScreen('paywall');
  await app.pressButton(t('paywall.restore'));
  await scrollToText(app, t('checkout.nothingToRestore.title'));
  await captureScreen('paywall-nothing-to-restore');
  await app.pressButton(t('paywall.yearly.startTrial'));
  await app.getControl('heading', t('paywall.success.title')).waitFor();
  await captureScreen('paywall-success');
};

export const showUnfinishedPurchase: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await loadLapsedFamily(app);
  await pressStoreControl(app, 'radio', 'Decline');
  await openPaywall(app);
  await app.selectOption(new RegExp(`^${t('paywall.lifetime.name')}`));
  await app.pressButton(t('paywall.lifetime.buy'));
  await scrollToText(app, t('checkout.declined.title'));
  await captureScreen('paywall-declined');
  await pressStoreControl(app, 'radio', 'Pending');
  await app.pressButton(t('paywall.lifetime.buy'));
  await scrollToText(app, t('checkout.pending.title'));
  await captureScreen('paywall-pending');
};

export const showSlowStore: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await loadLapsedFamily(app);
  await pressStoreControl(app, 'radio', 'Slow');
  await openPaywall(app);
  await scrollToText(app, t('paywall.loadingPrices'));
  await captureScreen('paywall-loading');
  await scrollToText(app, t('checkout.offline.title'));
  await captureScreen('paywall-offline');
  await pressStoreControl(app, 'radio', 'Online');
  await pressStoreControl(app, 'switch', 'A minute in the payment sheet');
  await app.pressButton(t('common.retry'));
  await app.pressButton(t('paywall.yearly.startTrial'));
  await captureScreen('paywall-purchasing');
};

export const showPlans: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await loadLapsedFamily(app);
  await app.openTab(t('tabs.settings'));
  await scrollToText(app, t('plan.manage'));
  await captureScreen('plan-free');
  await app.pressButton(t('plan.getPlus'));
  await app.pressButton(t('paywall.yearly.startTrial'));
  await app.pressButton(t('paywall.success.continue'));
  await scrollToText(app, t('plan.manage'));
  await captureScreen('plan-yearly');
  await app.pressButton(t('plan.switchToLifetime'));
  await app.getControl('button', t('paywall.lifetime.buy')).waitFor();
  await captureScreen('paywall-upgrade');
  await app.pressButton(t('paywall.lifetime.buy'));
  await app.getControl('heading', t('paywall.success.title')).waitFor();
  await captureScreen('paywall-upgrade-success');
  await app.pressButton(t('paywall.success.continue'));
  await scrollToText(app, t('plan.manage'));
  await app.pressButton(t('plan.restore'));
  await captureScreen('plan-restored');
};

export const showReadOnlyChart: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await loadLapsedFamily(app);
  await app.pressButton(t('childSwitcher.title'));
  await app.selectOption(/^Noah/);
  await app.getControl('button', t('readOnly.chooseChild')).waitFor();
  await captureScreen('chart-read-only');
  await app.pressButton(t('readOnly.chooseChild'));
  await app.getControl('button', t('readOnly.confirm')).waitFor();
  await captureScreen('choose-editable-child');
};
