import { type PropsWithChildren, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, useWindowDimensions, View } from 'react-native';

import { findNearestTooth, MOUTH_SIZE, type Point } from '@/artwork/mouthGeometry';
import { getToothNumber } from '@/domain/numbering';
import type { Tooth } from '@/domain/tooth';
import { useAppSelector } from '@/store/hooks';
import { selectNumbering } from '@/store/selectors';
import { createStyleHook } from '@/theme/createStyleHook';
import { playHaptic } from '@/theme/haptics';
import { RADIUS } from '@/theme/metrics';

import { getToothFrame } from './getToothFrame';
import { LooseTooth } from './LooseTooth';
import { MouthDrawing } from './MouthDrawing';
import { MouthLabels } from './MouthLabels';

/**
 * The side of each tooth's own element, in mouth coordinates. Every point in such a square is
 * nearest to that tooth; taps outside the squares go through `findNearestTooth`.
 */
const TOOTH_ELEMENT_SIZE = 31;

const SIDE_MARGIN = 28;
const MAX_WIDTH = 380;

interface MouthDiagramProps extends PropsWithChildren {
  teeth: readonly Tooth[];

  onToothPress: (tooth: Tooth) => void;
  isToothDisabled?: (tooth: Tooth) => boolean;
  selectedToothIds?: readonly string[];
}

/** The tappable mouth. `children` are shown in its middle. */
export function MouthDiagram({
  teeth,
  onToothPress,
  isToothDisabled,
  selectedToothIds = [],
  children,
}: MouthDiagramProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const numbering = useAppSelector(selectNumbering);
  const touchPointRef = useRef<Point | null>(null);
  const width = Math.min(useWindowDimensions().width - 2 * SIDE_MARGIN, MAX_WIDTH);
  const scale = width / MOUTH_SIZE.width;

  function pressTooth(tooth: Tooth | undefined) {
    if (!tooth || isToothDisabled?.(tooth)) return;
    playHaptic('selection');
    onToothPress(tooth);
  }

  // A finger rolls as it lifts, so the tooth is chosen by where the touch began.
  function saveTouchPoint({ nativeEvent }: GestureResponderEvent) {
    touchPointRef.current = { x: nativeEvent.locationX / scale, y: nativeEvent.locationY / scale };
  }

  function pressNearestTooth() {
    const position = touchPointRef.current && findNearestTooth(touchPointRef.current);
    pressTooth(teeth.find((tooth) => tooth.position === position));
  }

  return (
    <Pressable
      accessible={false}
      focusable={false}
      testID="mouth-diagram"
      onPressIn={saveTouchPoint}
      onPress={pressNearestTooth}
      style={styles.diagram}
    >
      <View style={styles.drawing}>
        <MouthDrawing teeth={teeth.filter((tooth) => tooth.state !== 'loose')} width={width} />
        {teeth
          .filter((tooth) => tooth.state === 'loose')
          .map((tooth) => (
            <LooseTooth key={tooth.position} position={tooth.position} scale={scale} />
          ))}
        <MouthLabels scale={scale}>{children}</MouthLabels>
      </View>
      {teeth.map((tooth) => (
        <Pressable
          key={tooth.position}
          role="button"
          aria-label={t('teeth.accessibilityLabel', {
            toothName: t(`teeth.names.${tooth.position}`),
            number: getToothNumber(tooth.position, numbering),
            state: t(`teeth.states.${tooth.state}`),
          })}
          disabled={isToothDisabled?.(tooth)}
          onPress={() => pressTooth(tooth)}
          aria-selected={selectedToothIds.includes(tooth.id)}
          style={getToothFrame(tooth.position, scale, TOOTH_ELEMENT_SIZE * scale)}
        >
          {({ pressed }) =>
            (pressed || selectedToothIds.includes(tooth.id)) && <View style={styles.ring} />
          }
        </Pressable>
      ))}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  diagram: { alignSelf: 'center' },
  // A touch's location is relative to the view that was hit, which must be the diagram itself.
  drawing: { pointerEvents: 'none' },
  ring: {
    flex: 1,
    margin: -11,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
