import { router } from 'expo-router';

import { ListRow, ListSection } from '@/components/ui/List';
import { getDateParts, toCalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

function useLastExportText(): string {
  const { t, formatter } = useLocalization();
  const today = useAppSelector(selectToday);
  const lastExportAt = useAppSelector((state) => state.settings.lastExportAt);
  if (!lastExportAt) return t('backup.neverExported');

  const date = toCalendarDate(new Date(lastExportAt));
  const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
  return t('backup.lastExport', {
    date: isCurrentYear ? formatter.formatMonthDay(date) : formatter.formatDate(date),
  });
}

export function BackupSection() {
  const { t } = useLocalization();
  return (
    <ListSection title={t('backup.sectionTitle')}>
      <ListRow
        icon="share-outline"
        label={t('export.title')}
        value={useLastExportText()}
        onPress={() => router.navigate('/export')}
      />
      <ListRow
        icon="download-outline"
        label={t('import.title')}
        onPress={() => router.navigate('/import')}
      />
    </ListSection>
  );
}
