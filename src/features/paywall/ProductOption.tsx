import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Product } from '@/services/billing';
import { createStyleHook } from '@/theme/createStyleHook';
import { DISABLED_OPACITY, SPACING } from '@/theme/metrics';

import { describeProduct } from './describeProduct';

export const PRODUCT_OPTION_HEIGHT = 68;

interface ProductOptionProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function ProductOption({ product, isSelected, isDisabled, onSelect }: ProductOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, price, description } = describeProduct(product, t);

  return (
    <Touchable
      role="radio"
      label={t('paywall.productLabel', { name, price, description })}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        useCardStyle(),
        styles.option,
        isSelected && styles.selected,
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyBold">{name}</Text>
          <Text variant="bodyBold">{price}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    minHeight: PRODUCT_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
  selected: { borderColor: colors.accent },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
