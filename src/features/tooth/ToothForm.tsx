import { router } from 'expo-router';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { markPosition } from '@/artwork/mouth';
import { closeScreen } from '@/components/closeScreen';
import { EmptyState } from '@/components/EmptyState';
import { MouthDrawing } from '@/components/mouth/MouthDrawing';
import { ReadOnlyNotice } from '@/components/plus/ReadOnlyNotice';
import { ReminderPermissionNotice } from '@/components/ReminderPermissionNotice';
import { ModalScreen } from '@/components/ui/ModalScreen';
import type { Child } from '@/domain/child';
import { isLostState } from '@/domain/tooth';
import type { ToothRecord } from '@/domain/toothRecord';
import { getEditLimits } from '@/domain/toothValidation';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { InterruptedDraft } from '@/store/draftApi';
import { useAppSelector, useCanEditChild } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { useSaveToothMutation } from '@/store/teethApi';
import { playHaptic } from '@/theme/haptics';

import { DateFields } from './DateFields';
import { GiftSection } from './gifts/GiftSection';
import { PhotoSection } from './photos/PhotoSection';
import { usePhotoPicker } from './photos/usePhotoPicker';
import { RecordActions } from './RecordActions';
import { SaveButton } from './SaveButton';
import { StatePicker } from './StatePicker';
import { StoryField } from './StoryField';
import { SuccessorCard } from './SuccessorCard';
import { ToothChangesGuard } from './ToothChangesGuard';
import { toFormValues, toGifts, toothFormSchema, type ToothFormValues } from './toothFormValues';
import { ToothSummary } from './ToothSummary';
import { useToothForm } from './useToothForm';

interface ToothFormProps {
  record: ToothRecord;
  child: Child;
  draft: InterruptedDraft | null;
}

export function ToothForm({ record, child, draft }: ToothFormProps) {
  const { tooth } = record;
  const { t, formatter } = useLocalization();
  const isReadOnly = !useCanEditChild(child.id);
  const limits = getEditLimits(tooth, {
    birthDate: child.birthDate,
    today: useAppSelector(selectToday),
  });
  const savedValues = toFormValues(record, formatter);
  const form = useToothForm(
    toothFormSchema.safeParse(draft?.formValues).data ?? savedValues,
    limits,
  );
  const state = useWatch({ control: form.control, name: 'state' });
  const photoPicker = usePhotoPicker(form, tooth.id, draft);
  const [saveTooth] = useSaveToothMutation();
  const canLeaveRef = useRef(false);

  async function saveValues(values: ToothFormValues) {
    const gifts = toGifts(values, formatter.locale);
    const { isNewLoss } = await saveTooth({
      toothId: tooth.id,
      fields: values,
      photos: values.photos,
      gifts,
    }).unwrap();
    playHaptic('success');
    canLeaveRef.current = true;
    if (isNewLoss) {
      router.replace({
        pathname: '/celebration',
        params: { childId: child.id, toothIds: tooth.id },
      });
    } else closeScreen();
  }

  function handleUndo() {
    if (tooth.state === 'adultErupted') {
      // The loss remains, and so do any unsaved changes to it.
      form.setValue('state', 'lost');
      form.setValue('adultEruptedDate', null);
    } else {
      canLeaveRef.current = true;
      closeScreen();
    }
  }

  return (
    <ModalScreen
      title={t(`teeth.names.${tooth.position}`)}
      leading={<MouthDrawing teeth={markPosition(tooth.position)} width={46} />}
      footer={
        !isReadOnly && (
          <SaveButton
            form={form}
            isNewLoss={isLostState(state) && !isLostState(tooth.state)}
            isDisabled={photoPicker.isBusy}
            onSave={saveValues}
          />
        )
      }
    >
      <ToothSummary position={tooth.position} />
      <ReadOnlyNotice child={child} />
      <ReminderPermissionNotice tooth={tooth} />
      <StatePicker form={form} tooth={tooth} isReadOnly={isReadOnly} />
      <DateFields form={form} limits={limits} isReadOnly={isReadOnly} />
      {state === 'in' || state === 'loose' ? (
        <EmptyState
          title={t(`tooth.waiting.${state}.title`)}
          message={t(`tooth.waiting.${state}.message`)}
        />
      ) : (
        <>
          <PhotoSection form={form} record={record} picker={photoPicker} isReadOnly={isReadOnly} />
          <StoryField form={form} isReadOnly={isReadOnly} />
          <GiftSection form={form} record={record} isReadOnly={isReadOnly} />
        </>
      )}
      <SuccessorCard position={tooth.position} />
      <RecordActions
        key={tooth.state}
        record={record}
        isReadOnly={isReadOnly}
        onUndone={handleUndo}
      />
      <ToothChangesGuard form={form} savedValues={savedValues} canLeaveRef={canLeaveRef} />
    </ModalScreen>
  );
}
