import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportRejection } from '@/backup/importRejection';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { StatusMessage } from './StatusMessage';

const ICONS: Record<ImportRejection['code'], IconName> = {
  notZip: 'document-outline',
  notBackup: 'archive-outline',
  truncated: 'cut-outline',
  corrupt: 'bandage-outline',
  encrypted: 'lock-closed-outline',
  tooLarge: 'expand-outline',
  newerVersion: 'arrow-up-circle-outline',
  mixedBackups: 'shuffle-outline',
  missingParts: 'extension-puzzle-outline',
  missingPhotos: 'images-outline',
  invalidData: 'create-outline',
};

function listDetails(rejection: ImportRejection, t: TFunction): string[] {
  switch (rejection.code) {
    case 'missingParts':
      return rejection.partNumbers.map((partNumber) =>
        t('import.rejections.missingParts.detail', { partNumber, partCount: rejection.partCount }),
      );
    case 'missingPhotos':
      return [t('import.rejections.missingPhotos.detail', { count: rejection.photoCount })];
    case 'invalidData':
      return [rejection.location];
    default:
      return 'fileName' in rejection ? [rejection.fileName] : [];
  }
}

export function RejectionMessage({ rejection }: { rejection: ImportRejection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const details = listDetails(rejection, t);
  return (
    <>
      <StatusMessage
        icon={ICONS[rejection.code]}
        tone="danger"
        title={t(`import.rejections.${rejection.code}.title`)}
        message={t(`import.rejections.${rejection.code}.message`)}
      >
        {details.length > 0 && (
          <View style={styles.details}>
            <Text variant="captionBold" align="center">
              {details.join('\n')}
            </Text>
          </View>
        )}
      </StatusMessage>
      <Notice icon="shield-checkmark-outline" message={t('import.unchanged')} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  details: {
    maxWidth: '100%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colors.input,
  },
}));
