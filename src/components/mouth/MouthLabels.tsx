import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';

/** The distance from the drawing's edges to the inside of the gums, in mouth coordinates. */
const INNER_MARGIN = { horizontal: 62, vertical: 92 };

/** Names the jaws and the child's right and left, around `children`. */
export function MouthLabels({ scale, children }: PropsWithChildren<{ scale: number }>) {
  const { t } = useTranslation();
  const padding = {
    paddingHorizontal: INNER_MARGIN.horizontal * scale,
    paddingVertical: INNER_MARGIN.vertical * scale,
  };
  return (
    <View style={[styles.overlay, padding]}>
      <OrientationLabel label={t('mouth.upper')} />
      <View style={styles.middleRow}>
        <OrientationLabel label={t('mouth.rightInitial')} />
        <View style={styles.center}>{children}</View>
        <OrientationLabel label={t('mouth.leftInitial')} />
      </View>
      <OrientationLabel label={t('mouth.lower')} />
    </View>
  );
}

/** Part of the drawing, so it keeps its size. Each tooth's own label already says where it is. */
function OrientationLabel({ label }: { label: string }) {
  return (
    <Text aria-hidden allowFontScaling={false} variant="label" color="textSecondary" align="center">
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
  middleRow: { flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, paddingHorizontal: 8 },
});
