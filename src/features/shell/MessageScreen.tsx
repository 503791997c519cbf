import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/metrics';

export function MessageScreen(props: ComponentProps<typeof EmptyState>) {
  const styles = useStyles();
  useAnnouncement(props.title);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.gutter },
}));
