import type { ProductType } from '@/domain/entitlement';
import { useAppSelector } from '@/store/hooks';
import { selectIsPlus } from '@/store/selectors';

/** Returns `none` for a subscription that has expired since the last billing query. */
export function useActiveProductType(): ProductType {
  return useAppSelector((state) => (selectIsPlus(state) ? state.entitlement.productType : 'none'));
}
