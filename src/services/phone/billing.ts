import { requireStoreClient } from '../../../modules/store-billing';
import type { Billing } from '../billing';
import { systemClock } from '../clock';
import { createStoreBilling } from '../storeBilling/createStoreBilling';

export function createPhoneBilling(): Billing {
  return createStoreBilling(requireStoreClient(), systemClock);
}
