import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { PRODUCT_IDS } from '@/services/billing';
import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { PRODUCT_OPTION_HEIGHT } from './ProductOption';

/** Has the height of the products and their button, so that nothing moves when the prices arrive. */
export function ProductsSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <>
      {PRODUCT_IDS.map((id) => (
        <Card key={id} style={styles.option}>
          <View style={[styles.line, styles.name]} />
          <View style={styles.line} />
        </Card>
      ))}
      <ActivityIndicator aria-hidden color={colors.accent} style={styles.button} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('paywall.loadingPrices')}
      </Text>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: { height: PRODUCT_OPTION_HEIGHT, justifyContent: 'center', gap: 8 },
  line: { width: '62%', height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.input },
  name: { width: '28%', height: 14 },
  button: {
    height: CONTROL_HEIGHT.large,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
}));
