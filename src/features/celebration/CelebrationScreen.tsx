import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { closeScreen } from '@/components/closeScreen';
import { NightSky } from '@/components/ui/NightSky';
import { getCelebration } from '@/domain/celebration';
import { useAppDispatch, useChildren } from '@/store/hooks';
import { celebrationEnded } from '@/store/runtimeSlice';
import { useGetTeethQuery } from '@/store/teethApi';

import { CelebrationContent } from './CelebrationContent';
import { CloseArea } from './CloseArea';

type CelebrationParams = {
  childId?: string;
  /** Separated by commas. */
  toothIds?: string;
  mode?: 'replay';
};

export function CelebrationScreen() {
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const { childId = '', toothIds = '', mode } = useLocalSearchParams<CelebrationParams>();
  const child = useChildren().find(({ id }) => id === childId);
  const { currentData: teeth = [] } = useGetTeethQuery(childId);
  const isReplay = mode === 'replay';
  const celebration = getCelebration(teeth, String(toothIds).split(','), { isReplay });

  useEffect(() => () => void dispatch(celebrationEnded()), [dispatch]);

  const closeCelebration = () => (isReplay ? closeScreen() : router.dismissTo('/'));

  return (
    <NightSky starfieldHeight={height * 0.4} style={styles.sky}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <CloseArea onClose={closeCelebration}>
          {child && celebration && <CelebrationContent child={child} celebration={celebration} />}
        </CloseArea>
      </ScrollView>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1 },
  content: { flexGrow: 1 },
});
