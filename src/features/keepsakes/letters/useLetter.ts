import { useTranslation } from 'react-i18next';

import { createLetterBody } from '@/documents/letterText';
import { countTeethRemainingAfter, type Letter, suggestLetterTemplate } from '@/domain/keepsake';
import type { LetterTemplateId } from '@/domain/keepsakeDoc';
import { useGetLetterDocsQuery } from '@/store/keepsakesApi';

import type { ToothSelection } from '../toothSelection';
import { useKeepsakeOptions } from '../useKeepsakeOptions';

/**
 * Returns the tooth's letter for a template: as it was saved, or else with the template's own text.
 * `letter` is undefined until `docsQuery` has loaded.
 */
export function useLetter(
  { child, record, records }: ToothSelection,
  chosenTemplateId: LetterTemplateId | undefined,
) {
  const { t } = useTranslation();
  const options = useKeepsakeOptions();
  const docsQuery = useGetLetterDocsQuery(record.tooth);
  const docs = docsQuery.currentData;
  const templateId = chosenTemplateId ?? suggestLetterTemplate(record, docs ?? []);
  const savedLetter = docs?.find((doc) => doc.templateId === templateId)?.letter;

  const body = createLetterBody(t, {
    templateId,
    toothCharacter: options.toothCharacter,
    childName: child.name,
    remainingCount: countTeethRemainingAfter(record, records),
  });
  const defaultLetter: Letter = { ...options, kind: 'letter', templateId, child, record, body };
  const letter: Letter | undefined = docs && { ...defaultLetter, ...savedLetter };
  return { docsQuery, letter, defaultLetter, isSaved: Boolean(savedLetter) };
}
