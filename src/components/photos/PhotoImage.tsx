import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { resolveDocumentUri } from '@/services/files';
import { useServices } from '@/services/services';
import { createStyleHook } from '@/theme/createStyleHook';

import { Icon } from '../ui/Icon';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit'> {
  /** Relative to the document directory. */
  fileUri: string;
  style: StyleProp<ViewStyle>;
}

/** A stored photo, decoded at the size shown. A missing file shows an icon. */
export function PhotoImage({ fileUri, contentFit = 'cover', style }: PhotoImageProps) {
  const { files } = useServices();
  const styles = useStyles();
  const [failedFileUri, setFailedFileUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {failedFileUri === fileUri ? (
        <Icon name="image-outline" size={32} color="textSecondary" />
      ) : (
        <Image
          source={{ uri: resolveDocumentUri(files, fileUri) }}
          contentFit={contentFit}
          // The disk cache would keep a copy of a photo after its deletion.
          cachePolicy="memory"
          recyclingKey={fileUri}
          onError={() => setFailedFileUri(fileUri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.input,
  },
}));
