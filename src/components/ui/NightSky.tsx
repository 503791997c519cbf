import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { getStarfieldSvg } from '@/artwork/starfield';
import { NIGHT_GRADIENT } from '@/theme/colors';
import { ThemeContext, THEMES } from '@/theme/ThemeProvider';

import { Artwork } from './Artwork';

interface NightSkyProps extends Pick<ViewProps, 'children' | 'style'> {
  /** How far down the stars reach. Keep them above any text. */
  starfieldHeight: number;
}

/** The night gradient with stars. Its children use the night theme: white text and a gold accent. */
export function NightSky({ starfieldHeight, style, children }: NightSkyProps) {
  const { width } = useWindowDimensions();
  const svg = useMemo(() => getStarfieldSvg(width, starfieldHeight), [width, starfieldHeight]);
  return (
    <LinearGradient colors={NIGHT_GRADIENT} locations={[0, 0.6, 1]} style={[styles.sky, style]}>
      <View style={styles.stars}>
        <Artwork svg={svg} width={width} height={starfieldHeight} />
      </View>
      <ThemeContext value={THEMES.night}>{children}</ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  stars: { position: 'absolute', top: 0, left: 0 },
});
