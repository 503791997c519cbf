import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Mascot } from './Mascot';
import { Text } from './ui/Text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** Fills the free space with the mascot and a message. `children` are its buttons. */
export function EmptyState({ title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Mascot width={136} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.gutter },
  circle: {
    width: 168,
    height: 168,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
  message: { marginBottom: SPACING.sm },
}));
