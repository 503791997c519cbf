import type { TFunction } from 'i18next';

import type { LetterTemplateId } from '@/domain/keepsakeDoc';
import type { ToothCharacter } from '@/domain/settings';

interface LetterTextOptions {
  templateId: LetterTemplateId;
  toothCharacter: ToothCharacter;
  childName: string;
  /** The number of milk teeth that were still in on the letter's date. */
  remainingCount: number;
}

/** Returns the text that a letter has until the parent edits it. */
export function createLetterBody(
  t: TFunction,
  { templateId, toothCharacter, childName, remainingCount }: LetterTextOptions,
): string {
  const hasCount = remainingCount > 0 && templateId !== 'lastTooth';
  return [
    t('keepsakes.letter.greeting', { name: childName }),
    t(`keepsakes.letter.templates.${templateId}.${toothCharacter}`),
    ...(hasCount ? [t('keepsakes.letter.remaining', { count: remainingCount })] : []),
    t(`keepsakes.letter.closing.${toothCharacter}`),
  ].join('\n\n');
}
