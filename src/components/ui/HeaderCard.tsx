import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Card } from './Card';
import { Text } from './Text';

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

interface HeaderCardProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** The top of a tab. `children` is shown after the title. */
export function HeaderCard({ title, subtitle, children }: HeaderCardProps) {
  return (
    <GradientCard style={styles.wrappingCard}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {children}
    </GradientCard>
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
  wrappingCard: { flexWrap: 'wrap' },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card - 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
