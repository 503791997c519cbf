import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { DatePickerProps } from '@/services/datePicker';
import { useServices } from '@/services/services';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface DatePickerSheetProps extends Omit<DatePickerProps, 'accessibilityLabel' | 'onDismiss'> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The system's date or time picker: a dialog on Android, and a sheet with Done elsewhere. */
export function DatePickerSheet({
  title,
  isOpen,
  onClose,
  onChange,
  ...props
}: DatePickerSheetProps) {
  const { DatePicker } = useServices();

  function confirmValue(value: Date) {
    onClose();
    onChange(value);
  }

  const pickerProps = {
    ...props,
    accessibilityLabel: title,
    onChange: confirmValue,
    onDismiss: onClose,
  };
  if (Platform.OS === 'android') return isOpen ? <DatePicker {...pickerProps} /> : null;
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} isContentDraggable={false}>
      <InlinePicker {...pickerProps} />
    </Sheet>
  );
}

function InlinePicker({ value, onChange, ...props }: DatePickerProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [pendingValue, setPendingValue] = useState(value);
  return (
    <>
      <View style={styles.picker}>
        <DatePicker {...props} value={pendingValue} onChange={setPendingValue} />
      </View>
      <Button label={t('common.done')} onPress={() => onChange(pendingValue)} />
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
