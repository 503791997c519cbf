import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface ArtworkProps {
  /** A document from src/artwork. */
  svg: string;
  width: number;
  height?: number;
}

/** A decorative drawing, which takes no touches and which screen readers skip. */
export const Artwork = memo(function Artwork({ svg, width, height = width }: ArtworkProps) {
  return (
    <View aria-hidden style={styles.container}>
      <SvgXml xml={svg} width={width} height={height} />
    </View>
  );
});

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
