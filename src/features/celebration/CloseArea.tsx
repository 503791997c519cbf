import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from '@/components/ui/Entrance';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';

/** Keeps the second tap of a double tap on Save from closing the celebration. */
const ACTIVATION_DELAY_MS = 800;

/** Fills the screen, and calls `onClose` for a tap anywhere. */
export function CloseArea({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      accessible={false}
      onPress={isActive ? onClose : undefined}
      style={[styles.area, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {children}
      <Entrance delayMs={ACTIVATION_DELAY_MS}>
        <Touchable
          label={t('celebration.close')}
          disabled={!isActive}
          onPress={onClose}
          style={styles.button}
        >
          <Text variant="compact" align="center">
            {t('celebration.close')}
          </Text>
        </Touchable>
      </Entrance>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'flex-end' },
  button: { padding: SPACING.xl },
});
