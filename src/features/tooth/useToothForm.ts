import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from '@/components/useErrorMessage';
import type { ToothDateLimits } from '@/domain/toothValidation';
import { useFormatter } from '@/i18n/LocalizationProvider';

import { listViolations, type ToothFormValues } from './toothFormValues';

export type ToothFormState = UseFormReturn<ToothFormValues>;

export function useToothForm(
  defaultValues: ToothFormValues,
  limits: ToothDateLimits,
): ToothFormState {
  const { locale } = useFormatter();
  const getErrorMessage = useErrorMessage();

  return useForm<ToothFormValues>({
    defaultValues,
    resolver(values) {
      const violations = listViolations(values, limits, locale);
      if (violations.length === 0) return { values, errors: {} };
      const errors: FieldErrors<ToothFormValues> = {};
      for (const violation of violations) {
        errors[violation.field] = { type: violation.code, message: getErrorMessage(violation) };
      }
      return { values: {}, errors };
    },
  });
}
