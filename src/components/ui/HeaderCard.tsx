import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from './GradientCard';
import { Text } from './Text';

interface HeaderCardProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** The top of a tab. `children` is shown after the title. */
export function HeaderCard({ title, subtitle, children }: HeaderCardProps) {
  return (
    <GradientCard style={styles.card}>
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
  card: { flexWrap: 'wrap' },
  titles: { flexGrow: 1, flexShrink: 1 },
});
