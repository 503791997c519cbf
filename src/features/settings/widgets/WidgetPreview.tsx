import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { NightSky } from '@/components/ui/NightSky';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Child } from '@/domain/child';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useGetLostToothRecordsQuery, useGetTeethQuery } from '@/store/teethApi';
import { RADIUS, SPACING } from '@/theme/metrics';
import { buildJournalContent } from '@/widgets/buildWidgetState';

const PICTURE_SIZE = 132;
const CLOCK_TIME = '20:00';

export type WidgetLocation = 'homeScreen' | 'lockScreen';

/** Shows what the widget holds for `child` with Plus, whatever the current tier is. */
export function WidgetPreview({ child, location }: { child: Child; location: WidgetLocation }) {
  const localization = useLocalization();
  const { data: teeth } = useGetTeethQuery(child.id);
  const { data: records } = useGetLostToothRecordsQuery(child.id);
  if (!teeth) return null;

  const photo = records?.at(-1)?.photos[0] ?? null;
  const content = buildJournalContent({ child, teeth, photo }, localization);
  const progressBar = <ProgressBar label={content.summary} value={content.progress ?? 0} max={1} />;

  return (
    <View
      accessible
      role="img"
      aria-label={localization.t('widgetGuide.previewLabel', { summary: content.summary })}
    >
      <NightSky starfieldHeight={0} style={styles.widget}>
        {location === 'lockScreen' ? (
          <View aria-hidden style={styles.lockScreen}>
            <Text variant="title" align="center">
              {localization.formatter.formatTime(CLOCK_TIME)}
            </Text>
            <Text variant="bodyBold" align="center">
              {content.summary}
            </Text>
            {progressBar}
          </View>
        ) : (
          <View aria-hidden style={styles.homeScreen}>
            {photo ? (
              <PhotoImage fileUri={photo.fileUri} style={styles.photo} />
            ) : (
              <Mascot width={PICTURE_SIZE} />
            )}
            <View style={styles.texts}>
              <Text variant="compactBold">{content.title}</Text>
              <Text variant={content.count ? 'display' : 'heading'} color="gold">
                {content.count ?? content.caption}
              </Text>
              {content.count !== null && <Text variant="compact">{content.caption}</Text>}
              <View style={styles.progress}>{progressBar}</View>
              <Text variant="footnote" color="textSecondary">
                {content.detail}
              </Text>
            </View>
          </View>
        )}
      </NightSky>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { padding: SPACING.sm, borderRadius: RADIUS.card },
  homeScreen: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  photo: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.control },
  texts: { flex: 1, paddingRight: SPACING.xs },
  progress: { marginVertical: SPACING.xs },
  lockScreen: { minWidth: '50%', alignSelf: 'center', gap: SPACING.xs, marginVertical: SPACING.lg },
});
