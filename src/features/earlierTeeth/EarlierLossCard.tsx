import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { markPosition } from '@/artwork/mouth';
import { DayPickerSheet } from '@/components/dates/DayPickerSheet';
import { MonthPickerSheet } from '@/components/dates/MonthPickerSheet';
import { MouthDrawing } from '@/components/mouth/MouthDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { addYearsToDate, type CalendarDate, clampDate } from '@/domain/calendarDate';
import type { Child } from '@/domain/child';
import type { EarlierLoss } from '@/domain/earlierLoss';
import type { Tooth } from '@/domain/tooth';
import { TYPICAL_AGES } from '@/domain/typicalAges';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

interface EarlierLossCardProps {
  child: Child;
  tooth: Tooth;
  loss: EarlierLoss;
  showsError: boolean;
  onChange: (loss: EarlierLoss) => void;
}

export function EarlierLossCard({
  child,
  tooth,
  loss,
  showsError,
  onChange,
}: EarlierLossCardProps) {
  const { t, formatter } = useLocalization();
  const today = useAppSelector(selectToday);
  const [openPicker, setOpenPicker] = useState<'month' | 'day' | null>(null);
  const { lostDate } = loss;
  const toothName = t(`teeth.names.${tooth.position}`);
  const typicalAge = TYPICAL_AGES[tooth.position].loss;
  const range = { minDate: tooth.looseDate ?? child.birthDate, maxDate: today };

  const getPickerProps = (picker: 'month' | 'day') => ({
    title: toothName,
    isOpen: openPicker === picker,
    range,
    initialDate: lostDate ?? clampDate(addYearsToDate(child.birthDate, typicalAge.min), range),
    onChange: (date: CalendarDate) =>
      onChange({ ...loss, lostDate: date, isLostDateApproximate: picker === 'month' }),
    onClose: () => setOpenPicker(null),
  });

  return (
    <Card role="group" aria-label={toothName} style={styles.card}>
      <View style={styles.header}>
        <MouthDrawing teeth={markPosition(tooth.position)} width={38} />
        <View style={styles.texts}>
          <Text role="heading" variant="bodyBold">
            {toothName}
          </Text>
          {lostDate ? (
            <Text variant="captionBold" color="accent">
              {formatter.formatLostDateAndAge({ ...loss, lostDate }, child.birthDate)}
            </Text>
          ) : (
            <Text variant="caption" color={showsError ? 'danger' : 'textSecondary'}>
              {showsError ? t('errors.dateRequired') : t('tooth.typicalLoss', { ...typicalAge })}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('dates.monthOnly')}
          onPress={() => setOpenPicker('month')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('dates.exactDay')}
          onPress={() => setOpenPicker('day')}
          style={styles.button}
        />
      </View>
      <Checkbox
        label={t('earlierTeeth.adultErupted')}
        isChecked={loss.isAdultErupted}
        onChange={(isAdultErupted) => onChange({ ...loss, isAdultErupted })}
      />
      <MonthPickerSheet {...getPickerProps('month')} selectedDate={lostDate} />
      <DayPickerSheet {...getPickerProps('day')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});
