import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/theme/haptics';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

/** Asks before a destructive action. `children` are shown between the message and the buttons. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    playHaptic('warning');
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={handleConfirm}
      />
      <Button
        variant="plain"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
