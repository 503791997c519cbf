import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { closeScreen } from '@/components/closeScreen';
import { MouthDiagram } from '@/components/mouth/MouthDiagram';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/Field';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/components/useAsyncAction';
import { useChangeSettings } from '@/components/useChangeSettings';
import { canEditChild } from '@/domain/tierLimits';
import type { Tooth } from '@/domain/tooth';
import { useAppSelector, useChildren } from '@/store/hooks';
import { selectTier } from '@/store/selectors';
import { useGetTeethQuery, useMoveToothRecordMutation } from '@/store/teethApi';
import { playHaptic } from '@/theme/haptics';
import { SPACING } from '@/theme/metrics';

export function MoveToothForm({ source }: { source: Tooth }) {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const [moveToothRecord] = useMoveToothRecordMutation();
  const [childId, setChildId] = useState(source.childId);
  const [selectedTooth, setSelectedTooth] = useState<Tooth | null>(null);
  const teethQuery = useGetTeethQuery(childId);
  const hasSelection = selectedTooth?.childId === childId && selectedTooth.id !== source.id;
  const target = hasSelection && selectedTooth.state === 'in' ? selectedTooth : null;

  const moveAction = useAsyncAction(async () => {
    if (!target) return;
    await moveToothRecord({ sourceToothId: source.id, targetToothId: target.id }).unwrap();
    playHaptic('success');
    changeSettings({ activeChildId: target.childId });
    closeScreen();
  });

  /** Shows the mouth as it will be after the move. */
  function toPreviewTooth(tooth: Tooth): Tooth {
    if (tooth.id === target?.id) return { ...tooth, state: source.state };
    return target && tooth.id === source.id ? { ...tooth, state: 'in' } : tooth;
  }

  return (
    <ModalScreen
      title={t('moveTooth.title')}
      footer={
        <>
          <FieldError
            message={
              hasSelection && !target ? t('errors.targetToothOccupied') : moveAction.errorMessage
            }
          />
          <Button
            label={t('moveTooth.confirm')}
            isDisabled={!target}
            isLoading={moveAction.isRunning}
            onPress={moveAction.run}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('moveTooth.instruction')}</Text>
      <ChildChips childId={childId} onChange={setChildId} />
      <QueryBoundary query={teethQuery}>
        {(teeth) => (
          <MouthDiagram
            teeth={teeth.map(toPreviewTooth)}
            selectedToothIds={target ? [target.id] : []}
            onToothPress={({ id }) =>
              setSelectedTooth(teeth.find((tooth) => tooth.id === id) ?? null)
            }
          >
            <Text
              variant="bodyBold"
              color={target ? 'accent' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {target ? t(`teeth.names.${target.position}`) : t('moveTooth.prompt')}
            </Text>
          </MouthDiagram>
        )}
      </QueryBoundary>
    </ModalScreen>
  );
}

/** Offers the editable children, if there is more than one. */
function ChildChips({
  childId,
  onChange,
}: {
  childId: string;
  onChange: (childId: string) => void;
}) {
  const tier = useAppSelector(selectTier);
  const children = useChildren();
  const editableChildren = children.filter((child) => canEditChild(tier, children, child.id));
  if (editableChildren.length < 2) return null;
  return (
    <View role="radiogroup" style={styles.chips}>
      {editableChildren.map((child) => (
        <Chip
          key={child.id}
          label={child.name}
          isSelected={child.id === childId}
          onPress={() => onChange(child.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
