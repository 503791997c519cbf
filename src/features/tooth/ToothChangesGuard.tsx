import type { RefObject } from 'react';
import { useWatch } from 'react-hook-form';

import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';

import { areValuesEqual, type ToothFormValues } from './toothFormValues';
import type { ToothFormState } from './useToothForm';

interface ToothChangesGuardProps {
  form: ToothFormState;
  savedValues: ToothFormValues;
  canLeaveRef: RefObject<boolean>;
}

/**
 * Compares the form with `savedValues` rather than with its defaults, because deleting a photo or
 * writing a letter changes the saved record while the form is open.
 */
export function ToothChangesGuard({ form, savedValues, canLeaveRef }: ToothChangesGuardProps) {
  const hasChanges = (values: ToothFormValues) => !areValuesEqual(values, savedValues);
  // Renders again only when the result of `hasChanges` changes, and not on each keystroke.
  useWatch({ control: form.control, compute: hasChanges });
  return (
    <UnsavedChangesGuard hasChanges={hasChanges(form.getValues())} canLeaveRef={canLeaveRef} />
  );
}
