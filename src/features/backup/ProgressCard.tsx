import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/backup/progress';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { SPACING } from '@/theme/metrics';

import { NightCard } from './NightCard';

interface ProgressCardProps {
  title: string;
  /** Undefined until the photos have been counted. */
  progress: Progress | undefined;
}

export function ProgressCard({ title, progress }: ProgressCardProps) {
  const { t, formatter } = useLocalization();
  const { completedCount = 0, totalCount = 0 } = progress ?? {};
  const countText = t('backup.progress', {
    current: formatter.formatNumber(completedCount),
    total: formatter.formatNumber(totalCount),
  });
  return (
    <NightCard title={title} message={t('backup.keepOpen')}>
      <View style={styles.progress}>
        <ProgressBar label={title} value={completedCount} max={totalCount} />
        <Text variant="compactBold" color="accent" align="center">
          {completedCount > 0 ? countText : t('backup.starting')}
        </Text>
      </View>
    </NightCard>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm, marginTop: SPACING.md } });
