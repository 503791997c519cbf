import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { useAsyncAction } from '@/components/useAsyncAction';

import type { ToothFormValues } from './toothFormValues';
import type { ToothFormState } from './useToothForm';

interface SaveButtonProps {
  form: ToothFormState;
  isNewLoss: boolean;
  isDisabled: boolean;
  onSave: (values: ToothFormValues) => Promise<void>;
}

export function SaveButton({ form, isNewLoss, isDisabled, onSave }: SaveButtonProps) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const { run, isRunning, errorMessage } = useAsyncAction(() => form.handleSubmit(onSave)());
  const hasFieldErrors = Object.keys(errors).length > 0;

  return (
    <>
      <FieldError message={hasFieldErrors ? t('tooth.checkFields') : errorMessage} />
      <Button
        label={t(isNewLoss ? 'tooth.saveAndCelebrate' : 'common.save')}
        icon={isNewLoss ? 'sparkles' : undefined}
        isLoading={isRunning}
        isDisabled={isDisabled}
        onPress={run}
      />
    </>
  );
}
