import type { TimeOfDay, Timestamp } from './calendarDate';
import type { Language } from './language';
import type { Numbering } from './numbering';

export const APPEARANCES = ['automatic', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const TOOTH_CHARACTERS = ['fairy', 'mouse'] as const;
export type ToothCharacter = (typeof TOOTH_CHARACTERS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export interface Settings {
  numbering: Numbering;
  language: Language;
  appearance: Appearance;
  reminderEnabled: boolean;
  reminderTime: TimeOfDay;
  activeChildId: string | null;
  /** Null follows `language`. */
  toothCharacter: ToothCharacter | null;
  /** Null follows the phone's region. */
  paperSize: PaperSize | null;
  /** The child chosen to stay editable on the free tier. Null until the parent chooses. */
  freeChildId: string | null;
  lastExportAt: Timestamp | null;
  /** Losses recorded since the last export, or since the export suggestion was dismissed. */
  unexportedLossCount: number;
}

export function createDefaultSettings(language: Language): Settings {
  return {
    numbering: 'universal',
    language,
    appearance: 'automatic',
    reminderEnabled: true,
    reminderTime: '20:00',
    activeChildId: null,
    toothCharacter: null,
    paperSize: null,
    freeChildId: null,
    lastExportAt: null,
    unexportedLossCount: 0,
  };
}

export function getToothCharacter({ toothCharacter, language }: Settings): ToothCharacter {
  return toothCharacter ?? (language === 'es' || language === 'fr' ? 'mouse' : 'fairy');
}
