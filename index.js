import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReporter } from './platform/phone/crashReporter';
import { createPhoneServices } from './platform/phone/phoneServices';

// Inlined at bundle time. The native release builds fail when it is not set.
const domain = process.env.EXPO_PUBLIC_DOMAIN;

const services = createPhoneServices({
  apiUrl: `https://${domain}`,
  crashReporter: startCrashReporter(),
});

registerRootComponent(() => <App services={services} />);
