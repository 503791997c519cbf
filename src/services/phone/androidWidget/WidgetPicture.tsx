import { FlexWidget, ImageWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { getCharacterSvg } from '@/artwork/characters';
import { RADIUS } from '@/theme/metrics';

import type { WidgetEntry } from './loadWidgetEntry';

/** The size is in density-independent pixels. */
export interface WidgetViewProps {
  entry: WidgetEntry;
  width: number;
  height: number;
}

/** The photo cropped to the frame, or else the character. */
export function WidgetPicture({
  entry: { photo, toothCharacter },
  width,
  height,
}: WidgetViewProps) {
  if (!photo) {
    const size = Math.min(width, height);
    return (
      <FlexWidget style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
        <SvgWidget svg={getCharacterSvg(toothCharacter)} style={{ width: size, height: size }} />
      </FlexWidget>
    );
  }
  // The library stretches the bitmap to imageWidth × imageHeight before it applies resizeMode.
  const imageHeight = Math.max(height, width / photo.aspectRatio);
  return (
    <OverlapWidget style={{ width, height, borderRadius: RADIUS.control, overflow: 'hidden' }}>
      <ImageWidget
        image={photo.dataUri}
        imageWidth={imageHeight * photo.aspectRatio}
        imageHeight={imageHeight}
        resizeMode="cover"
        style={{ width, height }}
      />
    </OverlapWidget>
  );
}
