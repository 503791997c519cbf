import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoFields } from '@/domain/photo';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { ThemeContext, THEMES } from '@/theme/ThemeProvider';

import { IconButton } from '../ui/IconButton';
import { SheetHost } from '../ui/SheetHost';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps<Photo> {
  photos: readonly Photo[];
  initialIndex: number;
  /** Renders the caption or the actions for the photo in view. */
  renderFooter: (photo: Photo) => ReactNode;
  onClose: () => void;
}

/** Pages through `photos` over the whole screen, for as long as it is mounted. */
export function PhotoViewer<Photo extends PhotoFields>(props: PhotoViewerProps<Photo>) {
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <ThemeContext value={THEMES.dark}>
          <SheetHost>
            <PhotoPager {...props} />
          </SheetHost>
        </ThemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

function PhotoPager<Photo extends PhotoFields>({
  photos,
  initialIndex,
  renderFooter,
  onClose,
}: PhotoViewerProps<Photo>) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Photo>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const photo = photos[index];
  const title = t('photos.position', { number: index + 1, total: photos.length });
  useAnnouncement(title);

  function showPhoto(nextIndex: number) {
    setIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.fill}>
          {title}
        </Text>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('photos.previous')}
              isDisabled={index <= 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('photos.next')}
              isDisabled={index >= photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </>
        )}
        <IconButton icon="close" label={t('photos.close')} onPress={onClose} />
      </View>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onScroll={(event) => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item }) => (
          <ZoomablePhoto fileUri={item.fileUri} width={width} height={pageHeight} />
        )}
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        style={styles.fill}
      />
      <View style={styles.footer}>{photo && renderFooter(photo)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.background },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.gutter },
  footer: { padding: SPACING.gutter },
});
