import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

import { closeScreen } from '../closeScreen';
import { FormLayout } from './FormLayout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ModalScreenProps extends PropsWithChildren {
  title: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** On iOS a modal is a sheet that already starts below the status bar. */
export function useModalTopInset(): number {
  const insets = useSafeAreaInsets();
  return Platform.OS === 'ios' ? 0 : insets.top;
}

export function ModalScreen({ title, leading, footer, children }: ModalScreenProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.screen, { paddingTop: useModalTopInset() }]}>
      <View style={styles.header}>
        {leading}
        {/* The header does not scroll, so its text must leave room for the content. */}
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />
      </View>
      <FormLayout footer={footer}>{children}</FormLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
