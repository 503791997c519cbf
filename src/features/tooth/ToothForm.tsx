import { type Href, router } from 'expo-router';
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
import { areValuesEqual, toFormValues, toothFormSchema } from './toothFormValues';
import { ToothSummary } from './ToothSummary';
import { useSaveAction } from './useSaveAction';
import { useToothDraft } from './useToothDraft';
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
  const isNewLoss = isLostState(state) && !isLostState(tooth.state);
  // The saved record changes while the form is open when a photo is deleted or a letter written.
  const hasChanges = () => !areValuesEqual(form.getValues(), savedValues, formatter.locale);
  const persistDraft = useToothDraft(form, tooth.id, hasChanges);
  const pendingImageUris = draft?.pendingImageUris ?? [];
  const photoPicker = usePhotoPicker({ form, toothId: tooth.id, pendingImageUris, persistDraft });
  const saveAction = useSaveAction(form, tooth.id);
  const canLeaveRef = useRef(false);

  function closeForm() {
    canLeaveRef.current = true;
    closeScreen();
  }

  function replaceForm(href: Href) {
    canLeaveRef.current = true;
    router.replace(href);
  }

  /** A new loss always leads to its celebration. */
  function saveChanges(onSaved: () => void) {
    const celebration = {
      pathname: '/celebration',
      params: { childId: child.id, toothIds: tooth.id },
    };
    if (isReadOnly || !hasChanges()) onSaved();
    else if (isNewLoss) void saveAction.run(() => replaceForm(celebration));
    else void saveAction.run(onSaved);
  }

  const params = { toothId: tooth.id };
  const shareCard = () => saveChanges(() => router.navigate({ pathname: '/share-card', params }));
  const moveRecord = () => saveChanges(() => replaceForm({ pathname: '/move-tooth', params }));

  function handleUndo() {
    if (tooth.state === 'adultErupted') {
      // The loss remains, and so do any unsaved changes to it.
      form.setValue('state', 'lost');
      form.setValue('adultEruptedDate', null);
    } else {
      closeForm();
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
            isNewLoss={isNewLoss}
            isLoading={saveAction.isRunning}
            isDisabled={photoPicker.isBusy}
            errorMessage={saveAction.errorMessage}
            onPress={() => saveChanges(closeForm)}
          />
        )
      }
    >
      <ToothSummary childName={child.name} position={tooth.position} />
      <ReadOnlyNotice child={child} />
      <ReminderPermissionNotice teeth={[tooth]} />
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
        onShare={shareCard}
        onMove={moveRecord}
        onUndone={handleUndo}
      />
      <ToothChangesGuard form={form} hasChanges={hasChanges} canLeaveRef={canLeaveRef} />
    </ModalScreen>
  );
}
