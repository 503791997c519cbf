import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { type Child, suggestColour, validateBirthDate, validateName } from '@/domain/child';
import type { ErrorDetails } from '@/domain/errors';
import type { Tooth } from '@/domain/tooth';
import { useAppSelector, useChildren } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { useErrorMessage } from '../useErrorMessage';

export type ChildFormState = ReturnType<typeof useChildForm>;

/** Returns the state for `ChildForm`. Its `handleSubmit` passes on a valid `ChildProfile`. */
export function useChildForm(child?: Child, teeth: readonly Tooth[] = []) {
  const today = useAppSelector(selectToday);
  const children = useChildren();
  const getErrorMessage = useErrorMessage();

  const createFieldSchema = (validate: (value: string) => ErrorDetails | null) =>
    z.string().superRefine((value, context) => {
      const violation = validate(value);
      if (violation) context.addIssue({ code: 'custom', message: getErrorMessage(violation) });
    });

  const schema = z.object({
    name: createFieldSchema(validateName),
    birthDate: createFieldSchema((date) =>
      date ? validateBirthDate(date, today, teeth) : { code: 'dateRequired' },
    ),
    colour: z.string(),
  });

  return useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      name: child?.name ?? '',
      birthDate: child?.birthDate ?? '',
      colour: child?.colour ?? suggestColour(children),
    },
  });
}
