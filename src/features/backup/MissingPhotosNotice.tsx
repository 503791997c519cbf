import { useTranslation } from 'react-i18next';

import type { ExportedBackup } from '@/backup/exportBackup';
import { Notice } from '@/components/ui/Notice';

export function MissingPhotosNotice({ backup }: { backup: ExportedBackup }) {
  const { t } = useTranslation();
  if (backup.missingPhotoCount === 0) return null;

  const toothLines = backup.incompleteTeeth.map(({ childName, position }) =>
    t('export.missingPhotos.tooth', { childName, toothName: t(`teeth.names.${position}`) }),
  );
  return (
    <Notice
      tone="warning"
      title={t('export.missingPhotos.title', { count: backup.missingPhotoCount })}
      message={[t('export.missingPhotos.message'), ...toothLines].join('\n')}
    />
  );
}
