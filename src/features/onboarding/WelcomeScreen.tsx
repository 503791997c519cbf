import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AnimatedMascot } from '@/components/AnimatedMascot';
import { LanguageSheet } from '@/components/LanguageSheet';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { NightSky } from '@/components/ui/NightSky';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LANGUAGE_NAMES } from '@/domain/language';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { NIGHT_COLORS } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

export function WelcomeScreen() {
  const { t, language } = useLocalization();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <NightSky starfieldHeight={height * 0.36} style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView contentContainerStyle={styles.content}>
            <Entrance style={styles.hero}>
              <AnimatedMascot width={Math.min(250, height * 0.28)} />
              <Text role="heading" variant="display" align="center" maxFontSizeMultiplier={1.3}>
                {t('common.appName')}
              </Text>
              <Text color="textSecondary" align="center">
                {t('onboarding.tagline')}
              </Text>
            </Entrance>
            <Entrance delayMs={120} style={styles.actions}>
              <Touchable
                label={t('language.title')}
                aria-valuetext={LANGUAGE_NAMES[language]}
                onPress={() => setIsLanguageSheetOpen(true)}
                style={[styles.row, styles.languageButton]}
              >
                <Icon name="globe-outline" size={20} color="text" />
                <Text variant="bodyBold">{LANGUAGE_NAMES[language]}</Text>
                <Icon name="chevron-down" size={18} color="text" />
              </Touchable>
              <Button
                label={t('onboarding.start')}
                onPress={() => router.navigate('/first-child')}
              />
              <Button
                variant="plain"
                label={t('onboarding.restore')}
                onPress={() => router.navigate('/import')}
              />
              <View style={styles.row}>
                <Icon name="lock-closed-outline" size={15} color="text" />
                <Text variant="caption">{t('onboarding.privacy')}</Text>
              </View>
            </Entrance>
          </ScrollView>
        </SafeAreaView>
      </NightSky>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.gutter },
  hero: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  languageButton: {
    minHeight: CONTROL_HEIGHT.large,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: NIGHT_COLORS.accentSoft,
  },
});
