import { useAsyncAction } from '@/components/useAsyncAction';
import { useFormatter } from '@/i18n/LocalizationProvider';
import { useSaveToothMutation } from '@/store/teethApi';
import { playHaptic } from '@/theme/haptics';

import { toGifts } from './toothFormValues';
import type { ToothFormState } from './useToothForm';

/** Its `run` validates and saves the form, and calls `onSaved` if both succeed. */
export function useSaveAction(form: ToothFormState, toothId: string) {
  const { locale } = useFormatter();
  const [saveTooth] = useSaveToothMutation();

  return useAsyncAction((onSaved: () => void) =>
    form.handleSubmit(async (values) => {
      const gifts = toGifts(values, locale);
      await saveTooth({ toothId, fields: values, photos: values.photos, gifts }).unwrap();
      playHaptic('success');
      onSaved();
    })(),
  );
}
