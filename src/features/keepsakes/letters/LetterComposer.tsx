import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/components/QueryBoundary';
import { IconButton } from '@/components/ui/IconButton';
import { LETTER_TEMPLATE_IDS, type LetterTemplateId } from '@/domain/keepsakeDoc';

import { PrintPanel } from '../printing/PrintPanel';
import { TemplateChips } from '../TemplateChips';
import type { ToothSelection } from '../toothSelection';
import { useLetter } from './useLetter';

export function LetterComposer(selection: ToothSelection) {
  const { t } = useTranslation();
  const [chosenTemplateId, setChosenTemplateId] = useState<LetterTemplateId>();
  const { docsQuery, letter, isSaved } = useLetter(selection, chosenTemplateId);
  if (!letter) return <QueryStatus query={docsQuery} />;

  const params = { toothId: letter.record.tooth.id, templateId: letter.templateId };
  const openEditor = () => router.navigate({ pathname: '/letter-text', params });
  return (
    <>
      <TemplateChips
        label={t('keepsakes.letter.occasion')}
        ids={LETTER_TEMPLATE_IDS}
        getName={(id) => t(`keepsakes.letter.templates.${id}.name`)}
        value={letter.templateId}
        onChange={setChosenTemplateId}
      />
      <PrintPanel
        keepsake={letter}
        badgeLabel={isSaved ? t('keepsakes.letter.saved') : undefined}
        editButton={
          <IconButton
            icon="create-outline"
            label={t('keepsakes.letter.edit')}
            onPress={openEditor}
          />
        }
      />
    </>
  );
}
