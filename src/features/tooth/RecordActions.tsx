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
  onUndone: () => void;
}

/** The share, replay, move and undo actions of a saved record. */
export function RecordActions({ record, isReadOnly, onUndone }: RecordActionsProps) {
  const { t } = useTranslation();
  const [isUndoSheetOpen, setIsUndoSheetOpen] = useState(false);
  const { id: toothId, childId, state } = record.tooth;
  if (state === 'in') return null;

  const isLost = isLostState(state);
  const openMoveScreen = () => router.replace({ pathname: '/move-tooth', params: { toothId } });
  const openShareCard = () => router.navigate({ pathname: '/share-card', params: { toothId } });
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
            <ListRow icon="share-outline" label={t('tooth.shareCard')} onPress={openShareCard} />
          )}
          {isLost && (
            <ListRow
              icon="sparkles-outline"
              label={t('tooth.replay')}
              onPress={replayCelebration}
            />
          )}
          {!isReadOnly && (
            <ListRow
              icon="swap-horizontal-outline"
              label={t('tooth.move')}
              onPress={openMoveScreen}
            />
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
        onMove={isReadOnly ? undefined : openMoveScreen}
        onUndone={onUndone}
        onClose={() => setIsUndoSheetOpen(false)}
      />
    </>
  );
}
