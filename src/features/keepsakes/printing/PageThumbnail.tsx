import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useErrorMessage } from '@/components/useErrorMessage';
import type { Keepsake } from '@/domain/keepsake';
import type { Size } from '@/domain/paper';
import { useServices } from '@/services/services';
import { useGetFirstPageHtmlQuery } from '@/store/keepsakesApi';
import { COLORS } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/metrics';

interface PageThumbnailProps {
  keepsake: Keepsake;
  size: Size;
  badgeLabel?: string;
  onPress: () => void;
}

export function PageThumbnail({ keepsake, size, badgeLabel, onPress }: PageThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { HtmlPreview } = useServices();
  const getErrorMessage = useErrorMessage();
  // `data` keeps the previous page on screen while the next one is composed.
  const { data: html, error, refetch } = useGetFirstPageHtmlQuery(keepsake);
  const label = t('keepsakes.preview.firstPage');

  if (error) {
    return (
      <View style={{ width: size.width }}>
        <Notice tone="error" message={getErrorMessage(error)}>
          <TextButton label={t('common.retry')} onPress={refetch} />
        </Notice>
      </View>
    );
  }
  return (
    <Touchable label={label} accessibilityHint={badgeLabel} onPress={onPress}>
      <View aria-hidden style={[styles.paper, size]}>
        {html ? (
          <HtmlPreview html={html} accessibilityLabel={label} isInteractive={false} />
        ) : (
          <ActivityIndicator color={COLORS.light.accent} />
        )}
      </View>
      {badgeLabel !== undefined && <Badge label={badgeLabel} style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  paper: {
    justifyContent: 'center',
    backgroundColor: 'white',
    boxShadow: `0 1px 3px ${colors.shadow}, 0 8px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  badge: { position: 'absolute', bottom: -SPACING.xs, alignSelf: 'center' },
}));
