import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ui/ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set it to true before leaving after a save. A prop would change only after the navigation. */
  canLeaveRef: RefObject<boolean>;
}

/** Asks before the close button, a swipe or Android's Back leaves a screen that has changes. */
export function UnsavedChangesGuard({ hasChanges, canLeaveRef }: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (canLeaveRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
