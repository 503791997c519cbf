import { router } from 'expo-router';

import { canAddChild } from '@/domain/tierLimits';
import { useAppSelector, useChildren } from '@/store/hooks';
import { selectTier } from '@/store/selectors';

import { usePaywall } from '../plus/usePaywall';

/** Returns a function that opens the form for a new child, after the Paywall if the tier needs it. */
export function useAddChild(): () => void {
  const tier = useAppSelector(selectTier);
  const childCount = useChildren().length;
  const openPaywall = usePaywall();
  const openForm = () => router.navigate('/child-form');
  return () => (canAddChild(tier, childCount) ? openForm() : openPaywall('addChild', openForm));
}
