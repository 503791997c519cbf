import type { RefObject } from 'react';
import { useWatch } from 'react-hook-form';

import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';

import type { ToothFormState } from './useToothForm';

interface ToothChangesGuardProps {
  form: ToothFormState;
  hasChanges: () => boolean;
  canLeaveRef: RefObject<boolean>;
}

export function ToothChangesGuard({ form, hasChanges, canLeaveRef }: ToothChangesGuardProps) {
  // Renders again when an edit changes the result, rather than on every keystroke.
  useWatch({ control: form.control, compute: hasChanges });
  return <UnsavedChangesGuard hasChanges={hasChanges()} canLeaveRef={canLeaveRef} />;
}
