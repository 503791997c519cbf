import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PhotoImage } from './PhotoImage';

interface ZoomablePhotoProps {
  fileUri: string;
  width: number;
  height: number;
}

/** A photo that grows around a pinch and springs back on release. */
export function ZoomablePhoto({ fileUri, width, height }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);

  const pinchGesture = Gesture.Pinch()
    .onStart((event) => origin.set([event.focalX, event.focalY, 0]))
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onFinalize(() => scale.set(withSpring(1)));

  const animatedStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <Animated.View style={[{ width, height }, animatedStyle]}>
        <PhotoImage fileUri={fileUri} contentFit="contain" style={styles.photo} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: 'transparent' },
});
