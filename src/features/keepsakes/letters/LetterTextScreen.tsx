import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/components/QueryBoundary';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { LETTER_TEMPLATE_IDS } from '@/domain/keepsakeDoc';

import { ToothRouteBoundary } from '../ToothRouteBoundary';
import type { ToothSelection } from '../toothSelection';
import { LetterTextForm } from './LetterTextForm';
import { useLetter } from './useLetter';

export function LetterTextScreen() {
  const { t } = useTranslation();
  return (
    <ToothRouteBoundary title={t('keepsakes.letter.edit')}>
      {(selection) => <LetterLoader {...selection} />}
    </ToothRouteBoundary>
  );
}

function LetterLoader(selection: ToothSelection) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ templateId?: string }>();
  const templateId = LETTER_TEMPLATE_IDS.find((id) => id === params.templateId);
  const { docsQuery, letter, defaultLetter } = useLetter(selection, templateId);

  if (letter) return <LetterTextForm letter={letter} defaultLetter={defaultLetter} />;
  return (
    <ModalScreen title={t('keepsakes.letter.edit')}>
      <QueryStatus query={docsQuery} />
    </ModalScreen>
  );
}
