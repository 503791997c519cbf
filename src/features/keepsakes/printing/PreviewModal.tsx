import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { useModalTopInset } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/metrics';

/** Every page of a document, to scroll and zoom. */
export function PreviewModal({ html, onClose }: { html: string; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { HtmlPreview } = useServices();
  const insets = { paddingTop: useModalTopInset(), paddingBottom: useSafeAreaInsets().bottom };

  return (
    <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={onClose}>
      <View onAccessibilityEscape={onClose} style={[styles.screen, insets]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {t('keepsakes.preview.title')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('keepsakes.preview.hint')}
            </Text>
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <HtmlPreview html={html} accessibilityLabel={t('keepsakes.preview.title')} isInteractive />
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, paddingHorizontal: SPACING.sm, backgroundColor: colors.input },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
}));
