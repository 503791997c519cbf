import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { closeScreen } from '@/components/closeScreen';
import { NightSky } from '@/components/ui/NightSky';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCelebration } from '@/domain/celebration';
import { useAppDispatch, useChildren } from '@/store/hooks';
import { celebrationEnded } from '@/store/runtimeSlice';
import { useGetTeethQuery } from '@/store/teethApi';
import { SPACING } from '@/theme/metrics';

import { CelebrationContent } from './CelebrationContent';

type CelebrationParams = {
  childId?: string;
  /** Separated by commas. */
  toothIds?: string;
  mode?: 'replay';
};

export function CelebrationScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { childId = '', toothIds = '', mode } = useLocalSearchParams<CelebrationParams>();
  const child = useChildren().find(({ id }) => id === childId);
  const { currentData: teeth = [] } = useGetTeethQuery(childId);
  const isReplay = mode === 'replay';
  const celebration = getCelebration(teeth, toothIds.split(','), { isReplay });

  useEffect(() => () => void dispatch(celebrationEnded()), [dispatch]);

  const closeCelebration = () => (isReplay ? closeScreen() : router.dismissTo('/'));

  return (
    <NightSky starfieldHeight={height * 0.4} style={styles.sky}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Pressable
          accessible={false}
          onPress={closeCelebration}
          style={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          {child && celebration && <CelebrationContent child={child} celebration={celebration} />}
          <Touchable
            label={t('celebration.close')}
            onPress={closeCelebration}
            style={styles.closeButton}
          >
            <Text variant="compact" align="center">
              {t('celebration.close')}
            </Text>
          </Touchable>
        </Pressable>
      </ScrollView>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  closeButton: { padding: SPACING.xl },
});
