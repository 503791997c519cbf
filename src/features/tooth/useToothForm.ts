import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from '@/components/useErrorMessage';
import type { ToothDateLimits } from '@/domain/toothValidation';
import { useFormatter } from '@/i18n/LocalizationProvider';

import { listViolations, toothFormSchema, type ToothFormValues } from './toothFormValues';

export type ToothFormState = UseFormReturn<ToothFormValues>;

export function useToothForm(
  defaultValues: ToothFormValues,
  limits: ToothDateLimits,
): ToothFormState {
  const { locale } = useFormatter();
  const getErrorMessage = useErrorMessage();

  const schema = toothFormSchema.superRefine((values, context) => {
    for (const violation of listViolations(values, limits, locale)) {
      context.addIssue({
        code: 'custom',
        path: [violation.field],
        message: getErrorMessage(violation),
      });
    }
  });

  return useForm({ resolver: standardSchemaResolver(schema), defaultValues });
}
