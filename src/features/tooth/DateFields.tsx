import { useFormState, useWatch } from 'react-hook-form';

import { DateField } from '@/components/dates/DateField';
import { Badge } from '@/components/ui/Badge';
import { Checkbox } from '@/components/ui/Checkbox';
import { calculateAge } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendarDate';
import { isLostState } from '@/domain/tooth';
import type { ToothDateLimits } from '@/domain/toothValidation';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { ToothFormState } from './useToothForm';

const DATE_FIELD_NAMES = ['looseDate', 'lostDate', 'adultEruptedDate'] as const;
type DateFieldName = (typeof DATE_FIELD_NAMES)[number];

interface DateFieldsProps {
  form: ToothFormState;
  limits: ToothDateLimits;
  isReadOnly: boolean;
}

/** One field for each date that the chosen state has. */
export function DateFields({ form, limits: { birthDate, today }, isReadOnly }: DateFieldsProps) {
  const { t, formatter } = useLocalization();
  const { control } = form;
  const { errors } = useFormState({ control, name: DATE_FIELD_NAMES });
  const [state, isApproximate, looseDate, lostDate, adultEruptedDate] = useWatch({
    control,
    name: ['state', 'isLostDateApproximate', ...DATE_FIELD_NAMES],
  });
  const range = { minDate: birthDate, maxDate: today };

  function changeDate(name: DateFieldName, date: CalendarDate) {
    // A reminder that was chosen for the night of the loss does not apply to another day.
    if (name === 'lostDate' && date !== lostDate) form.setValue('reminderOverrideAt', null);
    form.setValue(name, date);
    void form.trigger(DATE_FIELD_NAMES);
  }

  const getFieldProps = (name: DateFieldName, value: CalendarDate | null) => ({
    label: t(`tooth.${name}`),
    value,
    range,
    isDisabled: isReadOnly,
    errorMessage: errors[name]?.message,
    trailing: value ? (
      <Badge
        label={formatter.formatAge(calculateAge(birthDate, value))}
        style={{ flexShrink: 1 }}
      />
    ) : undefined,
    onChange: (date: CalendarDate) => changeDate(name, date),
  });

  if (state === 'in') return null;
  return (
    <>
      {looseDate !== null && <DateField {...getFieldProps('looseDate', looseDate)} />}
      {isLostState(state) && (
        <DateField
          {...getFieldProps('lostDate', lostDate)}
          picker={isApproximate ? 'month' : 'calendar'}
          range={isApproximate ? { ...range, minDate: looseDate ?? birthDate } : range}
        />
      )}
      {isLostState(state) && !isReadOnly && (isApproximate || lostDate !== today) && (
        <Checkbox
          label={t('tooth.onlyMonthKnown')}
          isChecked={isApproximate}
          onChange={(isChecked) => form.setValue('isLostDateApproximate', isChecked)}
        />
      )}
      {state === 'adultErupted' && (
        <DateField {...getFieldProps('adultEruptedDate', adultEruptedDate)} />
      )}
    </>
  );
}
