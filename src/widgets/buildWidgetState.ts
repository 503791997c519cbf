import { APP_SCHEME } from '@/domain/appIdentity';
import type { Child } from '@/domain/child';
import { type Entitlement, isPlusActive } from '@/domain/entitlement';
import type { PhotoFields } from '@/domain/photo';
import type { ToothCharacter } from '@/domain/settings';
import { countLostTeeth, countRemainingTeeth, listLostTeeth, type Tooth } from '@/domain/tooth';
import type { Localization } from '@/i18n/localization';
import type { WidgetContent, WidgetState } from '@/services/widgets';

export const THUMBNAIL_DIRECTORY = 'thumbnails/';

const CHART_URL = `${APP_SCHEME}:///`;
const PAYWALL_URL = `${APP_SCHEME}:///paywall?feature=widget`;

/** The part of the active child's journal that a widget shows. */
export interface WidgetJournal {
  child: Pick<Child, 'name'>;
  teeth: Tooth[];
  /** The first photo of the last lost tooth. */
  photo: PhotoFields | null;
}

export interface WidgetInput {
  /** Null when there is no child. */
  journal: WidgetJournal | null;
  entitlement: Entitlement;
  now: Date;
  toothCharacter: ToothCharacter;
  localization: Localization;
}

export function buildWidgetState(input: WidgetInput): WidgetState {
  const { journal, entitlement, now, toothCharacter, localization } = input;
  const lockedContent = buildLockedContent(localization);
  const baseState = { toothCharacter, lockedContent, expiresAt: null };
  // This precedes the tier check, because the Paywall cannot open before onboarding.
  if (!journal) {
    const message = localization.t('widgets.noChild');
    return { ...baseState, content: buildMessageContent(message, localization) };
  }
  if (!isPlusActive(entitlement, now)) return { ...baseState, content: lockedContent };
  return {
    ...baseState,
    content: buildJournalContent(journal, localization),
    expiresAt: entitlement.willAutoRenew ? null : entitlement.expiresAt,
  };
}

function buildMessageContent(message: string, { t }: Localization): WidgetContent {
  const title = t('common.appName');
  return {
    title,
    count: null,
    caption: message,
    detail: null,
    summary: message,
    accessibilityLabel: t('widgets.accessibilityLabel', { title, summary: message }),
    progress: null,
    isLocked: false,
    thumbnail: null,
    url: CHART_URL,
  };
}

function buildLockedContent(localization: Localization): WidgetContent {
  const { t } = localization;
  return {
    ...buildMessageContent(t('widgets.unlockWithPlus'), localization),
    detail: t('widgets.unlockDetail'),
    summary: t('widgets.unlock'),
    isLocked: true,
    url: PAYWALL_URL,
  };
}

export function buildJournalContent(
  { child, teeth, photo }: WidgetJournal,
  { t, formatter }: Localization,
): WidgetContent {
  const count = countRemainingTeeth(teeth);
  const lastLostTooth = listLostTeeth(teeth).at(-1);
  const summary = count > 0 ? t('widgets.toGo', { count }) : t('widgets.allOut');
  return {
    title: child.name,
    count: count > 0 ? formatter.formatNumber(count) : null,
    caption: count > 0 ? t('teeth.toGo', { count }) : summary,
    detail: lastLostTooth
      ? t('widgets.lastLoss', { date: formatter.formatLostDate(lastLostTooth) })
      : t('widgets.nothingLost'),
    summary,
    accessibilityLabel: t('widgets.accessibilityLabel', { title: child.name, summary }),
    progress: countLostTeeth(teeth) / teeth.length,
    isLocked: false,
    thumbnail: photo && {
      // A `fileUri` is never reused for another image, so the path identifies the content.
      path: THUMBNAIL_DIRECTORY + photo.fileUri,
      aspectRatio: photo.width / photo.height,
    },
    url: CHART_URL,
  };
}
