import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { MouthDiagram } from '@/components/mouth/MouthDiagram';
import { ToothStateIcon } from '@/components/mouth/ToothStateIcon';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Child } from '@/domain/child';
import { countLostTeeth, type Tooth, TOOTH_STATES } from '@/domain/tooth';
import { TOOTH_COUNT } from '@/domain/toothPositions';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/metrics';

export function ChartCard({ child, teeth }: { child: Child; teeth: Tooth[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lostCount = countLostTeeth(teeth);
  const isComplete = lostCount === TOOTH_COUNT;

  return (
    <Card style={[styles.card, isComplete && styles.completeCard]}>
      <MouthDiagram teeth={teeth} onToothPress={(tooth) => router.navigate(`/tooth/${tooth.id}`)}>
        {isComplete ? <CompletionEmblem /> : <LossCounter lostCount={lostCount} />}
      </MouthDiagram>
      <View aria-hidden style={styles.legend}>
        {TOOTH_STATES.map((state) => (
          <View key={state} style={styles.legendItem}>
            <ToothStateIcon state={state} size={22} />
            <Text variant="footnote" color="textSecondary">
              {t(`teeth.states.${state}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="footnote" color="textSecondary" align="center">
        {t('mouth.viewpoint', { name: child.name })}
      </Text>
    </Card>
  );
}

function LossCounter({ lostCount }: { lostCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible>
      <View style={styles.counter}>
        <Text allowFontScaling={false} variant="display" color="accent" style={styles.lostCount}>
          {lostCount}
        </Text>
        <Text allowFontScaling={false} variant="heading" color="textSecondary">
          {t('chart.total', { total: TOOTH_COUNT })}
        </Text>
      </View>
      <Text variant="compact" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {t('chart.teethLost')}
      </Text>
    </View>
  );
}

function CompletionEmblem() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().emblem}>
      <Mascot width={108} />
      <Text variant="heading" color="gold" align="center" maxFontSizeMultiplier={1.2}>
        {t('chart.allOut')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 12 },
  completeCard: { borderColor: colors.gold, boxShadow: `inset 0 0 56px 12px ${colors.goldSoft}` },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 2,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  counter: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 4 },
  lostCount: { fontSize: 56, lineHeight: 64 },
  emblem: { alignItems: 'center', gap: 4 },
}));
