import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { useFormatAgeToday } from '@/components/children/useFormatAgeToday';
import { GradientCard } from '@/components/ui/GradientCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Child } from '@/domain/child';
import { countLostTeeth, countRemainingTeeth, type Tooth } from '@/domain/tooth';
import { SPACING } from '@/theme/metrics';

/** `teeth` is undefined while it loads. */
export function ChartHeader({ child, teeth }: { child: Child; teeth: Tooth[] | undefined }) {
  const formatAgeToday = useFormatAgeToday();
  return (
    <GradientCard style={styles.card}>
      <View style={styles.identity}>
        <Avatar child={child} />
        <View style={styles.texts}>
          <ChildSwitcher child={child} variant="title" />
          <Text variant="caption" color="textSecondary">
            {formatAgeToday(child.birthDate)}
          </Text>
        </View>
      </View>
      {teeth && <LossProgress teeth={teeth} />}
    </GradientCard>
  );
}

function LossProgress({ teeth }: { teeth: Tooth[] }) {
  const { t } = useTranslation();
  const lostCount = countLostTeeth(teeth);
  const label = t('teeth.progress', { lostCount, remainingCount: countRemainingTeeth(teeth) });
  return (
    <View accessible aria-label={label} style={styles.progress}>
      <Text variant="compactBold">{label}</Text>
      <ProgressBar label={label} value={lostCount} max={teeth.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexWrap: 'wrap' },
  // On one line the name takes nearly all free space; on its own line the progress fills the card.
  identity: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  progress: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs, paddingBottom: 4 },
  texts: { flexShrink: 1 },
});
