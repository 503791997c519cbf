import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/Field';
import { IconText } from '@/components/ui/IconText';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { ToothState } from '@/domain/tooth';
import type { ToothRecord } from '@/domain/toothRecord';
import { useUndoToothMutation } from '@/store/teethApi';
import { SPACING } from '@/theme/metrics';

interface UndoSheetProps {
  record: ToothRecord;
  state: Exclude<ToothState, 'in'>;
  isOpen: boolean;
  /** Offered as an alternative to deleting a loss. */
  onMove?: () => void;
  onUndone: () => void;
  onClose: () => void;
}

export function UndoSheet({ record, state, isOpen, onMove, onUndone, onClose }: UndoSheetProps) {
  const { t } = useTranslation();
  const [undoTooth] = useUndoToothMutation();

  const { run, isRunning, errorMessage } = useAsyncAction(async () => {
    await undoTooth(record.tooth).unwrap();
    onClose();
    onUndone();
  });

  function moveRecord() {
    onClose();
    onMove?.();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t(`undo.${state}.title`)}
      message={t(`undo.${state}.message`)}
      confirmLabel={t(state === 'lost' ? 'common.delete' : 'undo.confirm')}
      isLoading={isRunning}
      onConfirm={run}
      onClose={onClose}
    >
      {state === 'lost' && <DeletionList record={record} />}
      {state === 'lost' && onMove && (
        <Button
          variant="secondary"
          icon="swap-horizontal-outline"
          label={t('undo.moveInstead')}
          onPress={moveRecord}
        />
      )}
      <FieldError message={errorMessage} />
    </ConfirmSheet>
  );
}

function DeletionList({ record: { tooth, photos, gifts } }: { record: ToothRecord }) {
  const { t } = useTranslation();
  return (
    <View style={{ gap: SPACING.sm }}>
      <IconText icon="calendar-outline" text={t('undo.items.date')} />
      {photos.length > 0 && (
        <IconText icon="images-outline" text={t('undo.items.photos', { count: photos.length })} />
      )}
      {tooth.story !== null && <IconText icon="book-outline" text={t('undo.items.story')} />}
      {gifts.length > 0 && <IconText icon="eye-off-outline" text={t('undo.items.gifts')} />}
    </View>
  );
}
