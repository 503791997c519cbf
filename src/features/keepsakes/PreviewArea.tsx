import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/paper';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

const MIN_HEIGHT = 180;
const TOOLBAR_WIDTH = CONTROL_HEIGHT.minimum + SPACING.sm;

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
  const availableWidth = area.width - (toolbar ? TOOLBAR_WIDTH : 0);
  const scale = Math.min(availableWidth / contentSize.width, area.height / contentSize.height);

  return (
    <View onLayout={(event) => setArea(event.nativeEvent.layout)} style={styles.area}>
      <View style={styles.row}>
        <View style={styles.spacer} />
        {children({ width: contentSize.width * scale, height: contentSize.height * scale })}
        <View style={[styles.spacer, Boolean(toolbar) && styles.toolbar]}>{toolbar}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, justifyContent: 'center' },
  // In the normal flow, the content would stop the area from ever shrinking.
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  spacer: { flex: 1 },
  toolbar: { minWidth: TOOLBAR_WIDTH, alignItems: 'flex-end', gap: SPACING.sm },
});
