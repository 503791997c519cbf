import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnimatedMascot } from '@/components/AnimatedMascot';
import { closeScreen } from '@/components/closeScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useModalTopInset } from '@/components/ui/ModalScreen';
import { NightSky } from '@/components/ui/NightSky';
import { Text } from '@/components/ui/Text';
import { NIGHT_COLORS, NIGHT_GRADIENT } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { ThemeContext, THEMES } from '@/theme/ThemeProvider';

/** Below this window height the mascot shrinks, so that the prices and the button stay in view. */
const TALL_WINDOW_HEIGHT = 780;

interface PaywallLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  hasLargeMascot?: boolean;
}

export function PaywallLayout({
  title,
  subtitle,
  hasLargeMascot = false,
  children,
}: PaywallLayoutProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const topInset = useModalTopInset();
  const bottomInset = useSafeAreaInsets().bottom;
  const regularMascotWidth = height < TALL_WINDOW_HEIGHT ? 72 : 164;
  const mascotWidth = hasLargeMascot ? height * 0.27 : regularMascotWidth;

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: topInset }]} />
      <View style={[styles.closeButton, { top: topInset + SPACING.md }]}>
        <ThemeContext value={THEMES.night}>
          <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />
        </ThemeContext>
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomInset }]}
      >
        <NightSky starfieldHeight={mascotWidth - SPACING.sm} style={styles.header}>
          <AnimatedMascot width={mascotWidth} />
          <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {subtitle}
          </Text>
        </NightSky>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  statusBar: { backgroundColor: NIGHT_COLORS.background },
  closeButton: {
    position: 'absolute',
    right: SPACING.gutter,
    zIndex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: NIGHT_GRADIENT[1],
  },
  header: {
    flexGrow: 3,
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  content: {
    flexGrow: 2,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
});
