import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {option.leading}
            <View style={styles.texts}>
              <Text variant={isSelected ? 'bodyBold' : 'bodyMedium'}>{option.label}</Text>
              {option.description !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {option.description}
                </Text>
              )}
            </View>
            {isSelected && <Icon name="checkmark-circle" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    minHeight: CONTROL_HEIGHT.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.accentSoft },
  texts: { flex: 1 },
}));
