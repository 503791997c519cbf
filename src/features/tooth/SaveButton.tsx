import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';

import type { ToothFormState } from './useToothForm';

interface SaveButtonProps {
  form: ToothFormState;
  isNewLoss: boolean;
  isLoading: boolean;
  isDisabled: boolean;
  /** Why the last save failed. */
  errorMessage: string | undefined;
  onPress: () => void;
}

export function SaveButton({ form, isNewLoss, errorMessage, ...buttonProps }: SaveButtonProps) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const hasFieldErrors = Object.keys(errors).length > 0;

  return (
    <>
      <FieldError message={hasFieldErrors ? t('tooth.checkFields') : errorMessage} />
      <Button
        label={t(isNewLoss ? 'tooth.saveAndCelebrate' : 'common.save')}
        icon={isNewLoss ? 'sparkles' : undefined}
        {...buttonProps}
      />
    </>
  );
}
