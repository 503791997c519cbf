import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { MAX_STORY_LENGTH } from '@/domain/tooth';

import type { ToothFormState } from './useToothForm';

/** A component of its own, so that typing renders nothing else. */
export function StoryField({ form, isReadOnly }: { form: ToothFormState; isReadOnly: boolean }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'story' });
  if (isReadOnly && !field.value) return null;
  return (
    <TextField
      multiline
      label={t('tooth.story')}
      placeholder={t('tooth.storyPlaceholder')}
      value={field.value}
      onChangeText={field.onChange}
      readOnly={isReadOnly}
      characterLimit={isReadOnly ? undefined : MAX_STORY_LENGTH}
      errorMessage={fieldState.error?.message}
    />
  );
}
