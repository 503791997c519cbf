import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addYearsToDate } from '@/domain/calendarDate';
import { normalizeName, validateBirthDate, validateName } from '@/domain/child';
import type { ErrorDetails } from '@/domain/errors';
import type { Tooth } from '@/domain/tooth';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { Avatar } from '../Avatar';
import { DateField } from '../dates/DateField';
import { Mascot } from '../Mascot';
import { GradientCard } from '../ui/GradientCard';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useErrorMessage } from '../useErrorMessage';
import { ColourField } from './ColourField';
import type { ChildFormState } from './useChildForm';
import { useFormatAgeToday } from './useFormatAgeToday';

/** The birthday picker opens at the age when first teeth come out. */
const INITIAL_AGE_YEARS = 6;
const MAX_AGE_YEARS = 50;

interface ChildFormProps {
  form: ChildFormState;
  /** The teeth of an existing child, whose dates limit the birth date. */
  teeth?: readonly Tooth[];
}

/** A child's name, birthday and colour, under a live preview. */
export function ChildForm({ form: { control }, teeth = [] }: ChildFormProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const getErrorMessage = useErrorMessage();

  const createRules = (validateValue: (value: string) => ErrorDetails | null) => ({
    validate(value: string) {
      const violation = validateValue(value);
      return violation ? getErrorMessage(violation) : true;
    },
  });

  return (
    <>
      <ChildPreview control={control} />
      <Controller
        control={control}
        name="name"
        rules={createRules(validateName)}
        render={({ field, fieldState }) => (
          <TextField
            label={t('childForm.name')}
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
          />
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        rules={createRules((date) =>
          date ? validateBirthDate(date, today, teeth) : { code: 'dateRequired' },
        )}
        render={({ field, fieldState }) => (
          <DateField
            label={t('childForm.birthday')}
            picker="wheels"
            value={field.value || null}
            initialDate={addYearsToDate(today, -INITIAL_AGE_YEARS)}
            range={{ minDate: addYearsToDate(today, -MAX_AGE_YEARS), maxDate: today }}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="colour"
        render={({ field }) => <ColourField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}

function ChildPreview({ control }: Pick<ChildFormState, 'control'>) {
  const { t } = useTranslation();
  const formatAgeToday = useFormatAgeToday();
  const [name, birthDate, colour] = useWatch({ control, name: ['name', 'birthDate', 'colour'] });
  return (
    <GradientCard accessible>
      <Avatar child={{ name: normalizeName(name) || '?', colour }} />
      <View style={styles.texts}>
        <Text variant="heading">{normalizeName(name) || t('childForm.previewName')}</Text>
        <Text variant="caption" color="textSecondary">
          {birthDate ? formatAgeToday(birthDate) : t('childForm.previewAge')}
        </Text>
      </View>
      <Mascot width={72} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
