import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Entrance } from '@/components/ui/Entrance';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { calculateAge } from '@/domain/age';
import type { Celebration } from '@/domain/celebration';
import { type Child, isLongName } from '@/domain/child';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { CelebrationScene } from './CelebrationScene';
import { Confetti } from './Confetti';
import { Countdown } from './Countdown';
import { useTimeline } from './timeline';

export function CelebrationContent({
  child,
  celebration,
}: {
  child: Child;
  celebration: Celebration;
}) {
  const { t, formatter } = useLocalization();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useTimeline();
  const { tooth, toothCount, remainingCount, milestone } = celebration;

  const isLostToday = useAppSelector(selectToday) === tooth.lostDate;
  const title = t('celebration.title', { name: child.name });
  const subtitle =
    toothCount === 1
      ? t(`teeth.names.${tooth.position}`)
      : t('celebration.teethAdded', { count: toothCount });
  const remainingLabel = t('teeth.toGo', { count: remainingCount });
  useAnnouncement(`${title} ${subtitle}. ${remainingCount} ${remainingLabel}.`);

  return (
    <>
      {!isMotionReduced && <Confetti elapsedMs={elapsedMs} />}
      <View style={styles.content}>
        <CelebrationScene elapsedMs={elapsedMs} />
        <Entrance style={styles.titles}>
          <Text
            role="heading"
            variant={isLongName(child.name) ? 'title' : 'display'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {subtitle}
          </Text>
        </Entrance>
        <Entrance delayMs={120} style={styles.statistics}>
          <View accessible style={styles.statistic}>
            <Text variant="title" color="gold" align="center" style={styles.age}>
              {formatter.formatAge(calculateAge(child.birthDate, tooth.lostDate))}
            </Text>
            <Text variant="compact" align="center">
              {t(isLostToday ? 'celebration.age' : 'celebration.ageThen')}
            </Text>
          </View>
          <View
            accessible
            aria-label={`${remainingCount} ${remainingLabel}`}
            style={styles.statistic}
          >
            <Countdown
              startCount={remainingCount + toothCount}
              endCount={remainingCount}
              elapsedMs={elapsedMs}
            />
            <Text variant="compact" align="center">
              {remainingLabel}
            </Text>
          </View>
        </Entrance>
        {milestone && (
          <Entrance delayMs={240}>
            <Text variant="heading" color="gold" align="center">
              {t(`celebration.milestones.${milestone}`)}
            </Text>
          </Entrance>
        )}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  age: { letterSpacing: 0.8 },
  titles: { gap: SPACING.xs },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  statistic: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 130,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
