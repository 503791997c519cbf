import type { ProductId } from '@/services/billing';
import { useServices } from '@/services/services';

import { showToast } from '../ui/Toast';
import { useErrorMessage } from '../useErrorMessage';

/** Returns a function that opens the store's page for `productId`. */
export function useManagePurchase(): (productId: ProductId) => void {
  const { billing, system } = useServices();
  const getErrorMessage = useErrorMessage();
  return (productId) => {
    system
      .openUrl(billing.getManagementUrl(productId))
      .catch((error: unknown) => showToast(getErrorMessage(error)));
  };
}
