import { randomUUID } from 'expo-crypto';
import { APP_BASE_PATH } from '../../core/links';
import { createHttpApi } from '../../src/api/httpApi';
import type { CrashReporter } from '../../src/services/crashReporter';
import type { Services } from '../../src/services/services';
import { createConnectivityService } from '../shared/connectivity';
import DateTimeField from './DateTimeField';
import { hapticsService } from './haptics';
import IndoorMap, { prepareIndoorMap } from './IndoorMap';
import { locationService } from './location';
import { createPasskeyService } from './passkeys';
import { createPaymentService } from './payments';
import { createPushService } from './push';
import { receiptFileService } from './receiptFiles';
import { secureStorage } from './secureStorage';
import { sharingService } from './sharing';

interface PhoneServiceOptions {
  apiUrl: string;
  crashReporter: CrashReporter;
}

export function createPhoneServices({
  apiUrl,
  crashReporter,
}: PhoneServiceOptions): Services {
  const api = createHttpApi(apiUrl);
  return {
    api,
    appUrl: apiUrl + APP_BASE_PATH,
    connectivity: createConnectivityService(apiUrl),
    crashReporter,
    haptics: hapticsService,
    location: locationService,
    passkeys: createPasskeyService(new URL(apiUrl).hostname),
    payments: createPaymentService(api),
    push: createPushService(),
    receiptFiles: receiptFileService,
    secureStorage,
    sharing: sharingService,
    generateUuid: randomUUID,
    prepareIndoorMap,
    DateTimeField,
    IndoorMap,
  };
}
