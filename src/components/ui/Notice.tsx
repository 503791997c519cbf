import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { color: 'accent', icon: 'information-circle-outline' },
  warning: { color: 'gold', icon: 'alert-circle-outline' },
  error: { color: 'danger', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  /** Warnings and errors are announced to screen readers. */
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** An inline message. `children` are its `TextButton` actions. */
export function Notice({ message, title, tone = 'info', icon, children }: NoticeProps) {
  const styles = useStyles();
  const isAlert = tone !== 'info';
  const hasActions = Boolean(children);
  useAnnouncement(isAlert ? message : null);
  return (
    <View style={[styles.notice, styles[tone], hasActions && styles.noticeWithActions]}>
      <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="compactBold">{title}</Text>}
        <Text role={isAlert ? 'alert' : undefined} variant="compact">
          {message}
        </Text>
        {hasActions && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  // A `TextButton` has space of its own below its text.
  noticeWithActions: { paddingBottom: 4 },
  info: { backgroundColor: colors.accentSoft },
  warning: { backgroundColor: colors.goldSoft },
  error: { backgroundColor: colors.dangerSoft },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
  },
}));
