import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACING } from '@/theme/metrics';

export interface StatusTextProps {
  title: string;
  message: string;
}

/** Announces `title`, because each step replaces the last without a navigation. */
export function StatusText({ title, message }: StatusTextProps) {
  useAnnouncement(title);
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.xs } });
