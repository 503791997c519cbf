import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createPhoneBilling } from '@/services/phone/billing';
import { createPhoneServices } from '@/services/phone/createPhoneServices';
import { registerAndroidWidget } from '@/services/phone/registerAndroidWidget';

const services = createPhoneServices(createPhoneBilling());

registerAndroidWidget();
registerRootComponent(() => <App services={services} />);
