import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../../App';
import { createPhoneServices } from '../../platform/phone/phoneServices';
import { consoleCrashReporter } from '../../platform/shared/consoleCrashReporter';
import type { Services } from '../../src/services/services';
import { createDevPaymentService, DevPaymentPrompt } from './paymentStandIn';

// The Android emulator reaches its host's loopback at 10.0.2.2.
const DEFAULT_API_URL = `http://${
  Platform.OS === 'android' ? '10.0.2.2' : 'localhost'
}:4000`;

const services: Services = {
  ...createPhoneServices({
    apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL ?? DEFAULT_API_URL,
    crashReporter: consoleCrashReporter,
  }),
  payments: createDevPaymentService(),
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <DevPaymentPrompt />
  </>
));
