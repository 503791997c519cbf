import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** Set it when the card shows and hides a section, rather than opening a screen. */
  isExpanded?: boolean;
}

function getChevron(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-forward';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function ActionCard({ icon, title, subtitle, onPress, isExpanded }: ActionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[useCardStyle(), styles.row]}
    >
      <View style={styles.iconCircle}>
        <Icon name={icon} color="gold" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Icon name={getChevron(isExpanded)} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACING.md },
  iconCircle: {
    width: CONTROL_HEIGHT.minimum,
    height: CONTROL_HEIGHT.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.goldSoft,
  },
  texts: { flex: 1 },
}));
