import { useDispatch, useSelector } from 'react-redux';

import { type Child, findActiveChild } from '@/domain/child';
import { canEditChild } from '@/domain/tierLimits';

import { childrenApi } from './childrenApi';
import type { AppStore, RootState } from './createStore';
import { selectTier } from './selectors';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

const selectChildrenQuery = childrenApi.endpoints.getChildren.select();
const NO_CHILDREN: Child[] = [];

/** Returns the children by `sortOrder`. They are loaded before the first screen. */
export function useChildren(): Child[] {
  return useAppSelector((state) => selectChildrenQuery(state).data ?? NO_CHILDREN);
}

/** Returns undefined only when there is no child. */
export function useActiveChild(): Child | undefined {
  const children = useChildren();
  const activeChildId = useAppSelector((state) => state.settings.activeChildId);
  return findActiveChild(children, activeChildId);
}

export function useCanEditChild(childId: string): boolean {
  return canEditChild(useAppSelector(selectTier), useChildren(), childId);
}
