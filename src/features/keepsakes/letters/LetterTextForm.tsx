import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { closeScreen } from '@/components/closeScreen';
import { usePaywall } from '@/components/plus/usePaywall';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAsyncAction } from '@/components/useAsyncAction';
import { type Letter, validateLetterBody } from '@/domain/keepsake';
import { MAX_LETTER_LENGTH } from '@/domain/keepsakeDoc';
import { canCreateKeepsake } from '@/domain/tierLimits';
import { useAppSelector } from '@/store/hooks';
import { useSaveLetterMutation } from '@/store/keepsakesApi';
import { selectTier } from '@/store/selectors';
import { playHaptic } from '@/theme/haptics';

interface LetterTextFormProps {
  letter: Letter;
  /** The same letter with its template's own text, in the current language. */
  defaultLetter: Letter;
}

export function LetterTextForm({ letter, defaultLetter }: LetterTextFormProps) {
  const { t } = useTranslation();
  const [saveLetter] = useSaveLetterMutation();
  const openPaywall = usePaywall();
  const isUnlocked = canCreateKeepsake(useAppSelector(selectTier));
  const [draft, setDraft] = useState(letter);
  const canLeaveRef = useRef(false);
  const violation = validateLetterBody(draft.body);

  const saveAction = useAsyncAction(async () => {
    await saveLetter(draft).unwrap();
    playHaptic('success');
    canLeaveRef.current = true;
    closeScreen();
  });

  const footer = (
    <>
      <FieldError message={saveAction.errorMessage} />
      <Button
        label={t('keepsakes.letter.save')}
        isLoading={saveAction.isRunning}
        isDisabled={violation !== null}
        onPress={isUnlocked ? saveAction.run : () => openPaywall('letter', saveAction.run)}
      />
    </>
  );

  return (
    <ModalScreen title={t('keepsakes.letter.edit')} footer={footer}>
      <Text variant="compact" color="textSecondary">
        {t(isUnlocked ? 'keepsakes.letter.textHint' : 'keepsakes.output.plusNote')}
      </Text>
      <TextField
        multiline
        label={t('keepsakes.letter.text')}
        value={draft.body}
        characterLimit={MAX_LETTER_LENGTH}
        errorMessage={
          violation ? t(`keepsakes.letter.${violation}`, { limit: MAX_LETTER_LENGTH }) : undefined
        }
        onChangeText={(body) => setDraft({ ...draft, body })}
        style={styles.input}
      />
      {draft.body !== defaultLetter.body && (
        <Button
          variant="plain"
          icon="refresh-outline"
          label={t('keepsakes.letter.reset')}
          onPress={() => setDraft(defaultLetter)}
        />
      )}
      <UnsavedChangesGuard hasChanges={draft.body !== letter.body} canLeaveRef={canLeaveRef} />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 340 } });
