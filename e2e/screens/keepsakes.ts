import type { AppDriver } from '../appDriver';
import type { ScreenScenario } from '../screenScenario';

type Section = 'letters' | 'certificates' | 'book' | 'cards';

async function openSection(app: AppDriver, section: Section) {
  await app.openTab(app.t('tabs.keepsakes'));
  await app.openTab(app.t(`keepsakes.sections.${section}`));
}

/** Waits until the frontmost preview shows `text`. */
function waitForPreview(app: AppDriver, text: string) {
  return app.page.locator('iframe').last().contentFrame().getByText(text).first().waitFor();
}

export const showShareCards: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await app.loadSampleFamily();
  await openSection(app, 'cards');
  for (const design of ['night', 'snapshot', 'storybook'] as const) {
    await app.selectOption(t(`keepsakes.card.designs.${design}`));
    await captureScreen(`card-${design}`);
  }
  await app.pressButton(t('keepsakes.tooth.label'));
  await captureScreen('keepsakes-tooth-picker');
  await app.selectOption(t('teeth.names.lowerLeftLateralIncisor'));
  await captureScreen('card-without-photo');
};

export const showLetters: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await app.loadSampleFamily();
  await openSection(app, 'letters');
  await captureScreen('keepsakes-cover');
  await app.pressButton(t('keepsakes.cover.open'));
  await waitForPreview(app, 'Mila');
  await captureScreen('letter');
  await app.pressButton(t('keepsakes.letter.edit'));
  await captureScreen('letter-text');
  await app.enterText(t('keepsakes.letter.text'), 'Mila!\n\nBravo!');
  await app.pressButton(t('keepsakes.letter.save'));
  await waitForPreview(app, 'Bravo!');
  await app.pressButton(t('keepsakes.paper.title'));
  await captureScreen('paper-size');
};

export const showCertificates: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await app.loadSampleFamily();
  await openSection(app, 'certificates');
  await app.pressButton(t('keepsakes.cover.open'));
  await waitForPreview(app, t('keepsakes.certificate.templates.lostTooth.title'));
  await captureScreen('certificate');
  await app.selectOption(t('keepsakes.certificate.templates.allTwenty.name'));
  await waitForPreview(app, t('keepsakes.certificate.templates.allTwenty.title'));
  await captureScreen('certificate-all-twenty');
};

export const showBook: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await app.loadSampleFamily();
  await openSection(app, 'book');
  await waitForPreview(app, t('keepsakes.book.title'));
  await captureScreen('book');
  await app.pressButton(t('keepsakes.preview.open'));
  await waitForPreview(app, t('teeth.names.lowerLeftCentralIncisor'));
  await captureScreen('book-preview');
};

export const showEmptyKeepsakes: ScreenScenario = async (app, captureScreen) => {
  await app.loadSampleFamily();
  await app.pressButton(app.t('childSwitcher.title'));
  await app.selectOption(/^Noah/);
  for (const section of ['letters', 'certificates', 'book', 'cards'] as const) {
    await openSection(app, section);
    if (section === 'letters') await app.pressButton(app.t('keepsakes.cover.open'));
    await captureScreen(`keepsakes-empty-${section}`);
  }
};

export const showToothKeepsakes: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await app.loadCompleteFamily();
  await app.openTooth(t('teeth.names.upperRightLateralIncisor'));
  await app.pressButton(t('tooth.shareCard'));
  await app.selectOption(t('keepsakes.card.designs.storybook'));
  await captureScreen('card-modal');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.forGrownUps'));
  await app.pressControl('checkbox', t('gifts.types.letter'));
  await app.pressButton(t('gifts.writeLetter'));
  await waitForPreview(app, 'Maximiliana');
  await captureScreen('letter-modal');
};
