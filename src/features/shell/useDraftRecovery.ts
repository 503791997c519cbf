import { router } from 'expo-router';
import { useEffect } from 'react';

import { useGetInterruptedDraftQuery } from '@/store/draftApi';

/** Reopens the tooth whose form was open when the system destroyed the app. */
export function useDraftRecovery(): void {
  const toothId = useGetInterruptedDraftQuery().data?.toothId;
  useEffect(() => {
    if (toothId) router.navigate(`/tooth/${toothId}`);
  }, [toothId]);
}
