import type { ResourceKey } from 'i18next';

import type { Language } from '../domain/language';
import backup from '../locales/en/backup.json';
import core from '../locales/en/core.json';
import keepsakes from '../locales/en/keepsakes.json';
import paywall from '../locales/en/paywall.json';
import settings from '../locales/en/settings.json';
import widgets from '../locales/en/widgets.json';

const english = { ...core, ...settings, ...paywall, ...keepsakes, ...backup, ...widgets };

export type Translations = typeof english;

export function loadTranslations(language: Language): ResourceKey {
  return language === 'en' ? english : {};
}
