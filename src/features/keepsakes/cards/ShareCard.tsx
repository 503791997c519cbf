import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type Ref, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_SIZE } from '@/artwork/cardBackgrounds';
import { getCloudSceneSvg } from '@/artwork/ornaments';
import { GOLD, PALETTES } from '@/artwork/shapes';
import { Mascot, ToothCharacterContext } from '@/components/Mascot';
import { Artwork } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import { ThemeContext } from '@/theme/ThemeProvider';

import type { ToothSelection } from '../toothSelection';
import { CardCaption } from './CardCaption';
import type { CardDesign } from './cardDesigns';

interface ShareCardProps extends Omit<ToothSelection, 'records'> {
  ref: Ref<View>;
  design: CardDesign;
  /** Null shows the mascot in place of a photo. */
  photoUri: string | null;
  onPhotoLoad: (photoUri: string) => void;
  onPhotoError: (photoUri: string) => void;
}

export function ShareCard({
  ref,
  child,
  record,
  design,
  photoUri,
  onPhotoLoad,
  onPhotoError,
}: ShareCardProps) {
  const { t } = useTranslation();
  const toothCharacter = use(ToothCharacterContext);
  const { photoSize, palette } = design;

  return (
    <ThemeContext value={design.theme}>
      <View ref={ref} accessible role="img" collapsable={false} style={styles.card}>
        <LinearGradient colors={design.gradient} style={StyleSheet.absoluteFill}>
          <Artwork width={CARD_SIZE.width} {...design.background} />
        </LinearGradient>
        <View style={[styles.panel, design.panelStyle]}>
          <View
            style={[styles.photo, photoSize, { backgroundColor: palette.tint }, design.photoStyle]}
          >
            {photoUri ? (
              <Image
                testID="card-photo"
                source={{ uri: photoUri }}
                cachePolicy="memory"
                onLoad={() => onPhotoLoad(photoUri)}
                onError={() => onPhotoError(photoUri)}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Artwork svg={getCloudSceneSvg(photoSize, toothCharacter, palette)} {...photoSize} />
            )}
          </View>
          <View style={[styles.badge, design.badgeStyle]}>
            <Text variant="label" allowFontScaling={false} style={styles.badgeText}>
              {t('teeth.nth', { count: record.ordinal, ordinal: true })}
            </Text>
          </View>
          {photoUri !== null && (
            <View style={[styles.mascot, design.mascotStyle]}>
              <Mascot width={96} />
            </View>
          )}
          <CardCaption child={child} tooth={record.tooth} design={design} />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, alignItems: 'center', backgroundColor: 'white' },
  panel: { flex: 1, alignItems: 'center' },
  photo: { overflow: 'hidden' },
  badge: {
    position: 'absolute',
    paddingHorizontal: 12,
    paddingVertical: 4,
    backgroundColor: GOLD.light,
  },
  badgeText: { color: PALETTES.gold.ink },
  mascot: { position: 'absolute' },
});
