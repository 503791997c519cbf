import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToothStateIcon } from '@/components/mouth/ToothStateIcon';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { getSuccessorNumber } from '@/domain/numbering';
import type { ToothPosition } from '@/domain/toothPositions';
import { TYPICAL_AGES } from '@/domain/typicalAges';
import { useAppSelector } from '@/store/hooks';
import { selectNumbering } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

export function SuccessorCard({ position }: { position: ToothPosition }) {
  const { t } = useTranslation();
  const numbering = useAppSelector(selectNumbering);
  return (
    <Field label={t('tooth.successor')}>
      <Card accessible style={styles.row}>
        <ToothStateIcon state="adultErupted" size={44} />
        <View style={styles.texts}>
          <Text variant="bodyBold">{t(`teeth.successorNames.${position}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('tooth.typicalEruption', { ...TYPICAL_AGES[position].eruption })}
          </Text>
        </View>
        <Badge label={getSuccessorNumber(position, numbering)} />
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
