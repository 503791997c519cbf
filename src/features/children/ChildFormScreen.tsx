import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useCanEditChild, useChildren } from '@/store/hooks';

import { ChildEditor } from './ChildEditor';
import { ReadOnlyChildProfile } from './ReadOnlyChildProfile';

/** Edits the child that has `childId`, or adds a child when the parameter is absent. */
export function ChildFormScreen() {
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  return childId ? <SavedChildProfile key={childId} childId={childId} /> : <ChildEditor />;
}

function SavedChildProfile({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const currentState = {
    child: useChildren().find(({ id }) => id === childId),
    canEdit: useCanEditChild(childId),
  };
  const [initialState] = useState(currentState);
  // A deleted child stays on screen while the modal closes.
  const { child, canEdit } = currentState.child ? currentState : initialState;

  if (!child) {
    return (
      <ModalScreen title={t('children.editTitle')}>
        <EmptyState title={t('problems.notFound.title')} message={t('errors.recordNotFound')} />
      </ModalScreen>
    );
  }
  return canEdit ? <ChildEditor child={child} /> : <ReadOnlyChildProfile child={child} />;
}
