import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MOUTH_SIZE } from '@/artwork/mouthGeometry';
import { Avatar } from '@/components/Avatar';
import { useFormatAgeToday } from '@/components/children/useFormatAgeToday';
import { MouthDrawing } from '@/components/mouth/MouthDrawing';
import { Badge } from '@/components/ui/Badge';
import { useCardStyle } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useChangeSettings } from '@/components/useChangeSettings';
import { type Child, isLongName } from '@/domain/child';
import { countLostTeeth, countRemainingTeeth } from '@/domain/tooth';
import { useCanEditChild } from '@/store/hooks';
import { useGetTeethQuery } from '@/store/teethApi';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

const MOUTH_WIDTH = 92;

/** Above this font scale the text needs the card's whole width. */
const MAX_ROW_FONT_SCALE = 1.3;

export function ChildCard({ child }: { child: Child }) {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  const changeSettings = useChangeSettings();
  const formatAgeToday = useFormatAgeToday();
  const canEdit = useCanEditChild(child.id);
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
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
    <View>
      <Touchable
        label={child.name}
        aria-valuetext={[ageText, progressText, readOnlyText].filter(Boolean).join('. ')}
        accessibilityHint={t('children.openChartHint')}
        onPress={openChart}
        style={[cardStyle, styles.card, isRow && styles.row]}
      >
        <View style={styles.mouth}>
          {teeth && <MouthDrawing teeth={teeth} width={MOUTH_WIDTH} />}
          <View style={styles.avatar}>
            <Avatar child={child} />
          </View>
        </View>
        <View style={isRow && styles.fill}>
          <View style={isRow && styles.besideEditButton}>
            <Text variant={isLongName(child.name) ? 'bodyBold' : 'heading'}>{child.name}</Text>
            <Text variant="caption" color="textSecondary">
              {ageText}
            </Text>
          </View>
          {teeth && progressText !== undefined && (
            <View style={styles.progress}>
              <Text variant="compactBold" color="accent">
                {progressText}
              </Text>
              <ProgressBar label={progressText} value={countLostTeeth(teeth)} max={teeth.length} />
            </View>
          )}
          {readOnlyText !== undefined && <Badge label={readOnlyText} style={styles.badge} />}
        </View>
      </Touchable>
      <View style={styles.editButton}>
        <IconButton
          icon="create-outline"
          label={t('children.edit', { name: child.name })}
          onPress={() =>
            router.navigate({ pathname: '/child-form', params: { childId: child.id } })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  mouth: { width: MOUTH_WIDTH, aspectRatio: MOUTH_SIZE.width / MOUTH_SIZE.height },
  avatar: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  editButton: { position: 'absolute', top: SPACING.xl, right: SPACING.gutter },
  besideEditButton: { marginRight: CONTROL_HEIGHT.minimum + SPACING.xs },
  progress: { gap: SPACING.xs, marginTop: SPACING.md },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
