import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { getToothNumber } from '@/domain/numbering';
import type { ToothPosition } from '@/domain/toothPositions';
import { TYPICAL_AGES } from '@/domain/typicalAges';
import { useAppSelector, useChildren } from '@/store/hooks';
import { selectNumbering } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

export function ToothSummary({
  childName,
  position,
}: {
  childName: string;
  position: ToothPosition;
}) {
  const hasSiblings = useChildren().length > 1;
  const { t } = useTranslation();
  const numbering = useAppSelector(selectNumbering);
  return (
    <View accessible style={styles.row}>
      {hasSiblings && <Badge label={childName} />}
      <Badge label={getToothNumber(position, numbering)} />
      <Text variant="caption" color="textSecondary">
        {t('tooth.typicalLoss', { ...TYPICAL_AGES[position].loss })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
});
