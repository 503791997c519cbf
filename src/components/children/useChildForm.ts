import { useForm } from 'react-hook-form';

import { type Child, type ChildProfile, suggestColour } from '@/domain/child';
import { useChildren } from '@/store/hooks';

export type ChildFormState = ReturnType<typeof useChildForm>;

/** Returns the state for `ChildForm`. Its `handleSubmit` passes on a valid `ChildProfile`. */
export function useChildForm(child?: Child) {
  const children = useChildren();
  return useForm<ChildProfile>({
    defaultValues: {
      name: child?.name ?? '',
      birthDate: child?.birthDate ?? '',
      colour: child?.colour ?? suggestColour(children),
    },
  });
}
