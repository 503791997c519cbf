import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Entrance } from '@/components/ui/Entrance';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { StatusText, type StatusTextProps } from './StatusText';

interface StatusMessageProps extends StatusTextProps, PropsWithChildren {
  icon: IconName;
  tone: 'accent' | 'danger';
}

/** An icon above a question or an error, centred in the free space. */
export function StatusMessage({ icon, tone, title, message, children }: StatusMessageProps) {
  const styles = useStyles();
  return (
    <Entrance style={styles.container}>
      <View style={[styles.circle, styles[tone]]}>
        <Icon name={icon} size={44} color={tone} />
      </View>
      <StatusText title={title} message={message} />
      {children}
    </Entrance>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.sm },
  circle: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  accent: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
}));
