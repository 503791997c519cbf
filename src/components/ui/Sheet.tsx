import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { memo, type PropsWithChildren, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { OpenSheetCountContext } from './SheetHost';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

/** Extra space below a sheet's text field: in an iOS modal, the sheet rises less than the keyboard. */
export const SHEET_KEYBOARD_MARGIN = Platform.OS === 'ios' ? SPACING.xxl : 0;

export interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  /** Called when the user closes the sheet, and not when `isOpen` becomes false. */
  onClose: () => void;
  /** Pass false when the content has vertical gestures of its own. */
  isContentDraggable?: boolean;
}

/** `children` are mounted only while the sheet shows, and see only the contexts above `SheetHost`. */
export function Sheet(props: SheetProps) {
  const [wasOpen, setWasOpen] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    if (props.isOpen) setOpeningCount(openingCount + 1);
  }
  // A modal that is still closing cannot be presented, so each opening gets a new one.
  return openingCount > 0 ? <SheetModal key={openingCount} {...props} /> : null;
}

function SheetModal({ title, isOpen, onClose, isContentDraggable = true, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = use(OpenSheetCountContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);
  const isPresentedRef = useRef(false);

  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    setOpenSheetCount?.((count) => count + 1);
    return () => {
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
      setOpenSheetCount?.((count) => count - 1);
    };
  }, [isOpen, setOpenSheetCount]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  function handleSnap(snapIndex: number) {
    if (snapIndex < 0) return;
    if (!isPresentedRef.current) {
      // The library ignores a dismissal that comes before its first layout.
      modalRef.current?.dismiss();
    } else if (titleRef.current && !Keyboard.isVisible()) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SPACING.xl}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={isContentDraggable}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleSnap}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={onClose}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <View style={styles.header}>
          <View ref={titleRef} accessible role="heading" style={styles.title}>
            <Text variant="heading">{title}</Text>
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <SheetContent isOpen={isOpen}>{children}</SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A closing sheet keeps its content, so the choice that closed it does not render its list again. */
const SheetContent = memo(
  function SheetContent({ children }: PropsWithChildren<{ isOpen: boolean }>) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

// The library's own backdrop, background and handle have English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));
