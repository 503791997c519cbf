import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps extends PropsWithChildren {
  label: string;
  errorMessage?: string;
}

/** A label above a control, and its error below. */
export function Field({ label, errorMessage, children }: FieldProps) {
  return (
    <View style={useInputStyles().field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="captionBold" color="danger">
      {message}
    </Text>
  );
}

/** The styles that text fields and select fields share. */
export const useInputStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: CONTROL_HEIGHT.regular,
    paddingHorizontal: SPACING.md,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
