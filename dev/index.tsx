import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { systemClock } from '@/services/clock';

import { createFakeBilling } from './billing.fake';
import { DevMenu } from './DevMenu';

// Notifee throws on import without its native module, so only one set of services is evaluated.
const { createDevServices } =
  Platform.OS === 'web'
    ? (require('./browser/services') as typeof import('./browser/services'))
    : (require('./phoneServices') as typeof import('./phoneServices'));

const billing = createFakeBilling(systemClock);
const services = createDevServices(billing);

registerRootComponent(() => (
  <App services={services}>
    <DevMenu billing={billing} />
  </App>
));
