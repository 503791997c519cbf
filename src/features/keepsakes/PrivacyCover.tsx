import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ENVELOPE_SIZE, getEnvelopeSvg } from '@/artwork/envelope';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

/** Replaces the letters and certificates until `onOpen`, because the child may be watching. */
export function PrivacyCover({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Artwork svg={getEnvelopeSvg()} {...ENVELOPE_SIZE} />
      <Text role="heading" variant="heading" align="center">
        {t('common.forGrownUps')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('keepsakes.cover.message')}
      </Text>
      <Button
        icon="eye-outline"
        label={t('keepsakes.cover.open')}
        onPress={onOpen}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  button: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
