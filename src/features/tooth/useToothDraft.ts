import { useEffect, useRef } from 'react';

import { useAppStateChange } from '@/components/useAppStateChange';
import { draftApi } from '@/store/draftApi';
import { useAppDispatch } from '@/store/hooks';

import type { ToothFormState } from './useToothForm';

const { saveDraft, discardDraft } = draftApi.endpoints;

/**
 * Saves a changed form as a draft when the app goes to the background, where the system may destroy
 * it. Closing the form deletes the draft and its photos. Returns a function that saves it at once.
 */
export function useToothDraft(form: ToothFormState, toothId: string, hasChanges: () => boolean) {
  const dispatch = useAppDispatch();
  const phaseRef = useRef<'active' | 'background' | 'closed'>('active');

  async function persistDraft(): Promise<void> {
    // A photo can finish encoding after the form has closed.
    if (phaseRef.current === 'closed') await dispatch(discardDraft.initiate(toothId));
    else await dispatch(saveDraft.initiate({ toothId, formValues: form.getValues() })).unwrap();
  }

  useAppStateChange('background', () => {
    phaseRef.current = 'background';
    if (hasChanges()) persistDraft().catch(console.warn);
  });

  useAppStateChange('active', () => {
    phaseRef.current = 'active';
  });

  useEffect(() => {
    phaseRef.current = 'active';
    return () => {
      // An unmount in the background means that Android destroyed the activity.
      if (phaseRef.current === 'background') return;
      phaseRef.current = 'closed';
      void dispatch(discardDraft.initiate(toothId));
    };
  }, [dispatch, toothId]);

  return persistDraft;
}
