import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AnimatedMascot } from '@/components/AnimatedMascot';
import { NightSky } from '@/components/ui/NightSky';
import { RADIUS, SPACING } from '@/theme/metrics';

import { StatusText, type StatusTextProps } from './StatusText';

/** The mascot's width as a fraction of the window's height. */
const MASCOT_SCALE = { compact: 0.17, regular: 0.25 };

interface NightCardProps extends StatusTextProps, PropsWithChildren {
  size?: keyof typeof MASCOT_SCALE;
}

/** The mascot and a status on the night sky. It grows to fill the free space. */
export function NightCard({ title, message, size = 'regular', children }: NightCardProps) {
  const mascotWidth = useWindowDimensions().height * MASCOT_SCALE[size];
  return (
    <NightSky starfieldHeight={mascotWidth} style={styles.card}>
      <AnimatedMascot width={mascotWidth} />
      <StatusText title={title} message={message} />
      {children}
    </NightSky>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
