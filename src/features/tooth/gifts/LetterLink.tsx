import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { isLostState } from '@/domain/tooth';
import type { ToothRecord } from '@/domain/toothRecord';

import type { ToothFormState } from '../useToothForm';

interface LetterLinkProps {
  form: ToothFormState;
  record: ToothRecord;
  isReadOnly: boolean;
}

export function LetterLink({ form, record: { tooth, gifts }, isReadOnly }: LetterLinkProps) {
  const { t } = useTranslation();
  const hasLetter = useWatch({ control: form.control, name: 'hasLetter' });
  const hasSavedLetter = gifts.some((gift) => gift.letterDocId !== null);

  if (!hasLetter || (isReadOnly && !hasSavedLetter)) return null;
  if (!isLostState(tooth.state)) {
    return <IconText icon="mail-outline" text={t('gifts.letterAfterSave')} />;
  }
  return (
    <Button
      variant="secondary"
      icon={hasSavedLetter ? 'mail-open-outline' : 'create-outline'}
      label={t(hasSavedLetter ? 'gifts.openLetter' : 'gifts.writeLetter')}
      onPress={() => router.navigate({ pathname: '/letter', params: { toothId: tooth.id } })}
    />
  );
}
