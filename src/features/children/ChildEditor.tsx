import { skipToken } from '@reduxjs/toolkit/query/react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildForm } from '@/components/children/ChildForm';
import { useChildForm } from '@/components/children/useChildForm';
import { closeScreen } from '@/components/closeScreen';
import { usePaywall } from '@/components/plus/usePaywall';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { Child, ChildProfile } from '@/domain/child';
import { canAddChild } from '@/domain/tierLimits';
import { useAddChildMutation, useEditChildMutation } from '@/store/childrenApi';
import { useAppSelector, useChildren } from '@/store/hooks';
import { selectTier } from '@/store/selectors';
import { useGetTeethQuery } from '@/store/teethApi';
import { playHaptic } from '@/theme/haptics';

import { DeleteChildButton } from './DeleteChildButton';

/** Edits `child`, or adds a child when it is undefined. */
export function ChildEditor({ child }: { child?: Child }) {
  const { t } = useTranslation();
  const { data: teeth } = useGetTeethQuery(child?.id ?? skipToken);
  const form = useChildForm(child);
  const [addChild] = useAddChildMutation();
  const [editChild] = useEditChildMutation();
  const canAdd = canAddChild(useAppSelector(selectTier), useChildren().length);
  const openPaywall = usePaywall();
  const canLeaveRef = useRef(false);

  const saveAction = useAsyncAction(async (profile: ChildProfile) => {
    await (child ? editChild({ childId: child.id, profile }) : addChild(profile)).unwrap();
    canLeaveRef.current = true;
    playHaptic('success');
    closeScreen();
  });

  async function submitProfile(profile: ChildProfile) {
    // A press while the modal closes would add the child again.
    if (canLeaveRef.current) return;
    if (child || canAdd) await saveAction.run(profile);
    else openPaywall('addChild', () => saveAction.run(profile));
  }

  return (
    <ModalScreen
      title={child ? t('children.editTitle') : t('childSwitcher.add')}
      footer={
        <>
          <FieldError message={saveAction.errorMessage} />
          <Button
            label={t('common.save')}
            isLoading={saveAction.isRunning}
            onPress={() => form.handleSubmit(submitProfile)()}
          />
        </>
      }
    >
      <ChildForm form={form} teeth={teeth} />
      {child && <DeleteChildButton child={child} onDeleted={() => (canLeaveRef.current = true)} />}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} canLeaveRef={canLeaveRef} />
    </ModalScreen>
  );
}
