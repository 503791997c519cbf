import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { useAgeToday } from '@/components/children/useAgeToday';
import { MouthDrawing } from '@/components/mouth/MouthDrawing';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useChangeSettings } from '@/components/useChangeSettings';
import type { Child } from '@/domain/child';
import { countLostTeeth, countRemainingTeeth } from '@/domain/tooth';
import { useCanEditChild } from '@/store/hooks';
import { useGetTeethQuery } from '@/store/teethApi';
import { SPACING } from '@/theme/metrics';

/** Above this font scale the text needs the mouth's space. */
const MAX_FONT_SCALE_WITH_MOUTH = 1.3;

export function ChildCard({ child }: { child: Child }) {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const formatAgeToday = useAgeToday();
  const canEdit = useCanEditChild(child.id);
  const showsMouth = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_MOUTH;
  const { data: teeth } = useGetTeethQuery(child.id);

  const ageText = formatAgeToday(child.birthDate);
  const readOnlyText = canEdit ? undefined : t('children.readOnly');
  const progressText =
    teeth &&
    t('teeth.progress', {
      lostCount: countLostTeeth(teeth),
      remainingCount: countRemainingTeeth(teeth),
    });

  function openChart() {
    changeSettings({ activeChildId: child.id });
    router.navigate('/');
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={child.name}
        aria-valuetext={[ageText, progressText, readOnlyText].filter(Boolean).join('. ')}
        accessibilityHint={t('children.openChartHint')}
        onPress={openChart}
        style={styles.summary}
      >
        <Avatar child={child} />
        <View style={styles.texts}>
          <Text variant="heading">{child.name}</Text>
          <Text variant="caption" color="textSecondary">
            {ageText}
          </Text>
          <Text variant="compactBold" color="accent">
            {progressText}
          </Text>
          {readOnlyText !== undefined && <Badge label={readOnlyText} style={styles.badge} />}
        </View>
        {teeth && showsMouth && <MouthDrawing teeth={teeth} width={62} />}
      </Touchable>
      <IconButton
        icon="create-outline"
        label={t('children.edit', { name: child.name })}
        onPress={() => router.navigate({ pathname: '/child-form', params: { childId: child.id } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  summary: { flex: 1, minHeight: 82, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
