import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ListSection } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { ChildSummary } from '@/domain/journalRows';
import { SPACING } from '@/theme/metrics';

interface ChildSummaryListProps {
  title: string;
  summaries: readonly ChildSummary[];
}

export function ChildSummaryList({ title, summaries }: ChildSummaryListProps) {
  const { t } = useTranslation();
  return (
    <ListSection title={title}>
      {summaries.map(({ child, lostToothCount, photoCount }) => (
        <View key={child.id} accessible style={styles.row}>
          <Avatar child={child} />
          <View style={styles.texts}>
            <Text variant="heading">{child.name}</Text>
            <Text variant="caption" color="textSecondary">
              {t('backup.childSummary', {
                lostTeeth: t('backup.lostTeeth', { count: lostToothCount }),
                photos: t('backup.photos', { count: photoCount }),
              })}
            </Text>
          </View>
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
