import type { ComponentType } from 'react';
import type { PreboardApi } from '../api/PreboardApi';
import type { ConnectivityService } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimeFieldProps } from './dateTimeField';
import type { HapticsService } from './haptics';
import type { IndoorMapProps, PrepareIndoorMap } from './indoorMap';
import type { LocationService } from './location';
import type { PasskeyService } from './passkeys';
import type { PaymentService } from './payments';
import type { PushService } from './push';
import type { ReceiptFileService } from './receiptFiles';
import type { SecureStorage } from './secureStorage';
import type { SharingService } from './sharing';

/** Everything that an entry point hands to App. */
export interface Services {
  api: PreboardApi;
  /** The browser app's address, for links that users share or open. */
  appUrl: string;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  haptics: HapticsService;
  location: LocationService;
  passkeys: PasskeyService;
  payments: PaymentService;
  push: PushService;
  receiptFiles: ReceiptFileService;
  secureStorage: SecureStorage;
  sharing: SharingService;
  generateUuid(): string;
  prepareIndoorMap: PrepareIndoorMap;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  IndoorMap: ComponentType<IndoorMapProps>;
}
