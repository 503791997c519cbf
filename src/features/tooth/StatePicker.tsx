import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToothStateIcon } from '@/components/mouth/ToothStateIcon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Tooth, TOOTH_STATES, type ToothState } from '@/domain/tooth';
import { canSaveState } from '@/domain/toothState';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { createStyleHook } from '@/theme/createStyleHook';
import { DISABLED_OPACITY, RADIUS, SPACING } from '@/theme/metrics';

import type { ToothFormState } from './useToothForm';

const DATE_FIELDS = {
  loose: 'looseDate',
  lost: 'lostDate',
  adultErupted: 'adultEruptedDate',
} as const;

interface StatePickerProps {
  form: ToothFormState;
  /** The tooth as it is saved. */
  tooth: Tooth;
  isReadOnly: boolean;
}

export function StatePicker({ form, tooth, isReadOnly }: StatePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const selectedState = useWatch({ control: form.control, name: 'state' });

  function selectState(state: ToothState) {
    // Tapping Wiggly on the way to Lost does not record that the tooth began to wiggle today.
    if (form.getValues('looseDate') === today) form.setValue('looseDate', tooth.looseDate);
    if (state !== 'in' && state !== tooth.state) {
      form.setValue(DATE_FIELDS[state], form.getValues(DATE_FIELDS[state]) ?? today);
    }
    form.setValue('state', state);
    form.clearErrors();
  }

  return (
    <View role="radiogroup" aria-label={t('tooth.state')} style={styles.row}>
      {TOOTH_STATES.map((state) => {
        const isSelected = state === selectedState;
        const isDisabled = isReadOnly || !canSaveState(tooth.state, state);
        return (
          <Touchable
            key={state}
            role="radio"
            label={t(`teeth.states.${state}`)}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={isSelected ? undefined : () => selectState(state)}
            style={[styles.option, isSelected ? styles.selected : isDisabled && styles.disabled]}
          >
            <ToothStateIcon state={state} size={38} />
            <Text variant="captionBold" color={isSelected ? 'accent' : 'text'} align="center">
              {t(`teeth.states.${state}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  disabled: { opacity: DISABLED_OPACITY },
}));
