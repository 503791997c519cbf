import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/paper';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

const MIN_HEIGHT = 250;
const TOOLBAR_WIDTH = CONTROL_HEIGHT.minimum + SPACING.xs;

interface PreviewAreaProps {
  contentSize: Size;
  /** Round buttons, in a column beside the content. */
  toolbar?: ReactNode;
  /** Receives the largest size in the proportions of `contentSize` that fits. */
  children: (size: Size) => ReactNode;
}

/** Takes the screen's free height and centres a preview in it. */
export function PreviewArea({ contentSize, toolbar, children }: PreviewAreaProps) {
  const [area, setArea] = useState<Size>({ width: MIN_HEIGHT, height: MIN_HEIGHT });
  const availableWidth = area.width - (toolbar ? 2 * TOOLBAR_WIDTH : 0);
  const scale = Math.min(availableWidth / contentSize.width, area.height / contentSize.height);

  return (
    <View onLayout={(event) => setArea(event.nativeEvent.layout)} style={styles.area}>
      <View style={styles.content}>
        {children({ width: contentSize.width * scale, height: contentSize.height * scale })}
      </View>
      <View style={styles.toolbar}>{toolbar}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  toolbar: { alignSelf: 'flex-end', gap: SPACING.sm },
});
