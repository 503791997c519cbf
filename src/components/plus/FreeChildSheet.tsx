import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Child } from '@/domain/child';
import { useChooseFreeChildMutation } from '@/store/settingsApi';
import { playHaptic } from '@/theme/haptics';
import { SPACING } from '@/theme/metrics';

import { Avatar } from '../Avatar';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAsyncAction } from '../useAsyncAction';

interface FreeChildSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  child: Child;
}

/** Confirms `child` as the one that stays editable on the free tier. */
export function FreeChildSheet({ child, isOpen, onClose }: FreeChildSheetProps) {
  const { t } = useTranslation();
  const [chooseFreeChild] = useChooseFreeChildMutation();
  const confirmAction = useAsyncAction(async () => {
    await chooseFreeChild(child.id).unwrap();
    playHaptic('success');
  });

  return (
    <Sheet title={t('readOnly.confirmTitle')} isOpen={isOpen} onClose={onClose}>
      <View style={styles.child}>
        <Avatar child={child} />
        <Text variant="bodyBold">{child.name}</Text>
      </View>
      <Text color="textSecondary">{t('readOnly.confirmMessage')}</Text>
      <FieldError message={confirmAction.errorMessage} />
      <Button
        label={t('readOnly.confirm')}
        isLoading={confirmAction.isRunning}
        onPress={confirmAction.run}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  child: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
