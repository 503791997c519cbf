import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, DISABLED_OPACITY, RADIUS } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled = false }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: CONTROL_HEIGHT.minimum,
    height: CONTROL_HEIGHT.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
