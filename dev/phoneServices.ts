import type { Billing } from '@/services/billing';
import { createPhoneServices } from '@/services/phone/createPhoneServices';
import { registerAndroidWidget } from '@/services/phone/registerAndroidWidget';
import type { Services } from '@/services/services';

export function createDevServices(billing: Billing): Services {
  registerAndroidWidget();
  return createPhoneServices(billing);
}
