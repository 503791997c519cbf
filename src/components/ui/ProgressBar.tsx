import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS } from '@/theme/metrics';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = max > 0 ? Math.round((value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.accentSoft },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
