import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow, ListSection } from '@/components/ui/List';
import { isLostState } from '@/domain/tooth';
import type { ToothRecord } from '@/domain/toothRecord';

import { UndoSheet } from './UndoSheet';

interface RecordActionsProps {
  record: ToothRecord;
  isReadOnly: boolean;
  onShare: () => void;
  onMove: () => void;
  onUndone: () => void;
}

/** The share, replay, move and undo actions of a saved record. */
export function RecordActions({
  record,
  isReadOnly,
  onShare,
  onMove,
  onUndone,
}: RecordActionsProps) {
  const { t } = useTranslation();
  const [isUndoSheetOpen, setIsUndoSheetOpen] = useState(false);
  const { id: toothId, childId, state } = record.tooth;
  if (state === 'in') return null;

  const isLost = isLostState(state);
  const replayCelebration = () =>
    router.navigate({
      pathname: '/celebration',
      params: { childId, toothIds: toothId, mode: 'replay' },
    });

  return (
    <>
      {(isLost || !isReadOnly) && (
        <ListSection>
          {isLost && (
            <ListRow icon="share-outline" label={t('tooth.shareCard')} onPress={onShare} />
          )}
          {isLost && (
            <ListRow
              icon="sparkles-outline"
              label={t('tooth.replay')}
              onPress={replayCelebration}
            />
          )}
          {!isReadOnly && (
            <ListRow icon="swap-horizontal-outline" label={t('tooth.move')} onPress={onMove} />
          )}
        </ListSection>
      )}
      <Button
        variant={state === 'lost' ? 'danger' : 'plain'}
        icon={state === 'lost' ? 'trash-outline' : 'arrow-undo-outline'}
        label={t(`undo.${state}.action`)}
        onPress={() => setIsUndoSheetOpen(true)}
      />
      <UndoSheet
        record={record}
        state={state}
        isOpen={isUndoSheetOpen}
        onMove={isReadOnly ? undefined : onMove}
        onUndone={onUndone}
        onClose={() => setIsUndoSheetOpen(false)}
      />
    </>
  );
}
