import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { closeScreen } from '@/components/closeScreen';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Sheet, SHEET_KEYBOARD_MARGIN } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/components/useAsyncAction';
import { type Child, isSameName } from '@/domain/child';
import { useRemoveChildMutation } from '@/store/childrenApi';
import { useChildren } from '@/store/hooks';
import { playHaptic } from '@/theme/haptics';
import { SPACING } from '@/theme/metrics';

interface DeleteChildProps {
  child: Child;
  /** Called before the screen closes. */
  onDeleted?: () => void;
}

export function DeleteChildButton(props: DeleteChildProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // The sheet hides during "Export first", so that it does not intercept Android's Back.
  const isFocused = useIsFocused();
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deleteChild.action')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet
        title={t('deleteChild.title', { name: props.child.name })}
        isOpen={isOpen && isFocused}
        onClose={() => setIsOpen(false)}
      >
        <DeleteChildForm {...props} />
      </Sheet>
    </>
  );
}

/** `typedName` is state of this component, because the sheet's portal delays props by one render. */
function DeleteChildForm({ child, onDeleted }: DeleteChildProps) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const [removeChild] = useRemoveChildMutation();
  const hasSiblings = useChildren().length > 1;

  const deleteAction = useAsyncAction(async () => {
    playHaptic('warning');
    await removeChild(child.id).unwrap();
    onDeleted?.();
    // Without a child, the root layout replaces every screen with onboarding.
    if (hasSiblings) closeScreen();
  });

  return (
    <>
      <Text color="textSecondary">{t('deleteChild.message')}</Text>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('deleteChild.exportFirst')}
        onPress={() => router.navigate('/export')}
      />
      <TextField
        isInSheet
        label={t('deleteChild.nameLabel', { name: child.name })}
        value={typedName}
        onChangeText={setTypedName}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <FieldError message={deleteAction.errorMessage} />
      <Button
        variant="danger"
        label={t('deleteChild.confirm')}
        isDisabled={!isSameName(typedName, child.name)}
        isLoading={deleteAction.isRunning}
        onPress={deleteAction.run}
        style={styles.confirmButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
  confirmButton: { marginBottom: SHEET_KEYBOARD_MARGIN },
});
