import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Card } from './Card';

/** A card with the accent gradient, which lays its children out in a row. */
export function GradientCard({ children, style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, style]} {...props}>
      <LinearGradient
        colors={[colors.headerTint, colors.surface]}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 0.75, y: 0.8 }}
        style={styles.gradient}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card - 1 },
});
