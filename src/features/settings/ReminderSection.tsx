import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '@/components/dates/DatePickerSheet';
import { Mascot } from '@/components/Mascot';
import { PermissionNotice } from '@/components/PermissionNotice';
import { ListSection, SwitchRow } from '@/components/ui/List';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { useChangeSettings } from '@/components/useChangeSettings';
import { toLocalInstant, toTimeOfDay } from '@/domain/calendarDate';
import { TOOTH_CHARACTERS } from '@/domain/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToday, selectToothCharacter } from '@/store/selectors';

import { OptionRow } from './OptionRow';

export function ReminderSection() {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const isEnabled = useAppSelector((state) => state.settings.reminderEnabled);
  const isDenied = useAppSelector((state) => state.runtime.isNotificationPermissionDenied);
  return (
    <>
      <ListSection title={t('settings.reminderSection')}>
        <SwitchRow
          icon="moon-outline"
          label={t('settings.reminder')}
          value={isEnabled}
          onChange={(reminderEnabled) => changeSettings({ reminderEnabled })}
        />
        {isEnabled && <ReminderTimeRow />}
        <ToothCharacterRow />
      </ListSection>
      {isEnabled && isDenied && (
        <PermissionNotice
          icon="notifications-off-outline"
          message={t('settings.notificationsDenied')}
        />
      )}
    </>
  );
}

function ReminderTimeRow() {
  const { t, formatter } = useLocalization();
  const changeSettings = useChangeSettings();
  const today = useAppSelector(selectToday);
  const reminderTime = useAppSelector((state) => state.settings.reminderTime);
  return (
    <SheetRow
      icon="time-outline"
      label={t('settings.reminderTime')}
      value={formatter.formatTime(reminderTime)}
    >
      {(sheetProps) => (
        <DatePickerSheet
          {...sheetProps}
          title={t('settings.reminderTimeTitle')}
          mode="time"
          prefersWheels
          value={toLocalInstant(today, reminderTime)}
          onChange={(instant) => changeSettings({ reminderTime: toTimeOfDay(instant) })}
        />
      )}
    </SheetRow>
  );
}

function ToothCharacterRow() {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const toothCharacter = useAppSelector(selectToothCharacter);
  const options = TOOTH_CHARACTERS.map((value) => ({
    value,
    label: t(`settings.toothCharacter.${value}`),
    leading: <Mascot toothCharacter={value} width={72} />,
  }));
  return (
    <OptionRow
      icon="sparkles-outline"
      label={t('settings.toothCharacter.title')}
      options={options}
      value={toothCharacter}
      onChange={(value) => changeSettings({ toothCharacter: value })}
    >
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.toothCharacter.hint')}
      </Text>
    </OptionRow>
  );
}
