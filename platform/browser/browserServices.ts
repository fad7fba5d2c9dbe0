import { APP_BASE_PATH } from '../../core/links';
import { createHttpApi } from '../../src/api/httpApi';
import type { Services } from '../../src/services/services';
import { createConnectivityService } from '../shared/connectivity';
import { startCrashReporter } from './crashReporter';
import DateTimeField from './DateTimeField';
import { hapticsService } from './haptics';
import IndoorMap, { prepareIndoorMap } from './IndoorMap';
import { locationService } from './location';
import { passkeyService } from './passkeys';
import { createPaymentService } from './payments';
import { createPushService } from './push';
import { receiptFileService } from './receiptFiles';
import { secureStorage } from './secureStorage';
import { sharingService } from './sharing';

export function createBrowserServices({
  apiUrl,
}: {
  apiUrl: string;
}): Services {
  const api = createHttpApi(apiUrl);
  const appUrl = window.location.origin + APP_BASE_PATH;
  return {
    api,
    appUrl,
    connectivity: createConnectivityService(apiUrl),
    crashReporter: startCrashReporter(import.meta.env.VITE_BUGSNAG_API_KEY),
    haptics: hapticsService,
    location: locationService,
    passkeys: passkeyService,
    payments: createPaymentService(api),
    push: createPushService(appUrl),
    receiptFiles: receiptFileService,
    secureStorage,
    sharing: sharingService,
    generateUuid: () => crypto.randomUUID(),
    prepareIndoorMap,
    DateTimeField,
    IndoorMap,
  };
}
