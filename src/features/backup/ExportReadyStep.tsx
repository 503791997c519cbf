import { useState } from 'react';

import type { BackupFile, ExportedBackup } from '@/backup/exportBackup';
import { MEGABYTE } from '@/backup/format';
import { Button } from '@/components/ui/Button';
import { ListRow, ListSection } from '@/components/ui/List';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/components/useAsyncAction';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/services';

import { ChildSummaryList } from './ChildSummaryList';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { NightCard } from './NightCard';

interface ExportReadyStepProps {
  backup: ExportedBackup;
  /** Called when the share sheet has been opened and closed for every file. */
  onShared: () => void;
}

export function ExportReadyStep({ backup, onShared }: ExportReadyStepProps) {
  const { t, formatter } = useLocalization();
  const { sharing } = useServices();
  const { backupFiles } = backup;
  const [unsharedFiles, setUnsharedFiles] = useState(backupFiles);

  const shareAction = useAsyncAction(async (file: BackupFile) => {
    await sharing.shareFile(file.uri, 'application/zip');
    const remainingFiles = unsharedFiles.filter((unsharedFile) => unsharedFile !== file);
    if (remainingFiles.length === 0) onShared();
    else setUnsharedFiles(remainingFiles);
  });

  const [nextFile] = unsharedFiles;
  if (!nextFile) return null;

  const isNumbered = backupFiles.length > 1;
  const getPartValues = (file: BackupFile) => ({
    partNumber: backupFiles.indexOf(file) + 1,
    partCount: backupFiles.length,
  });
  const formatSize = ({ size }: BackupFile) =>
    t('export.ready.fileSize', {
      size: formatter.formatNumber(Math.ceil((size * 10) / MEGABYTE) / 10),
    });

  const footer = (
    <>
      {shareAction.errorMessage && <Notice tone="error" message={shareAction.errorMessage} />}
      <Button
        icon="share-outline"
        label={
          isNumbered
            ? t('export.ready.sharePart', getPartValues(nextFile))
            : t('export.ready.share')
        }
        onPress={() => shareAction.run(nextFile)}
      />
    </>
  );

  return (
    <ModalScreen title={t('export.title')} footer={footer}>
      <NightCard
        size="compact"
        title={t('export.ready.title')}
        message={t(isNumbered ? 'export.ready.partsMessage' : 'export.ready.message')}
      />
      <MissingPhotosNotice backup={backup} />
      {isNumbered && (
        <ListSection>
          {backupFiles.map((file) => (
            <ListRow
              key={file.uri}
              icon={unsharedFiles.includes(file) ? 'document-outline' : 'document'}
              label={t('export.ready.part', getPartValues(file))}
              value={formatSize(file)}
              onPress={() => shareAction.run(file)}
            />
          ))}
        </ListSection>
      )}
      <ChildSummaryList title={t('export.ready.contents')} summaries={backup.children} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('export.ready.file', { fileName: nextFile.name, fileSize: formatSize(nextFile) })}
      </Text>
    </ModalScreen>
  );
}
