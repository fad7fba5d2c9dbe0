import type { ImageWidth } from '../../core/limits';
import type { LiveConnection, LiveHandlers } from '../../core/liveConnection';
import type { ReceiptDownload } from '../services/receiptFiles';
import type { AccountApi } from './account';
import type { AirportsApi } from './airports';
import type { ApiState } from './apiState';
import type { AuthApi } from './auth';
import type { CouponsApi } from './coupons';
import type { OrdersApi } from './orders';
import type { createPaymentsApi } from './payments';
import type { createPlansApi } from './plans';
import type { RestaurantsApi } from './restaurants';

/** The backend, as the app sees it. A failed call rejects with an ApiError. */
export interface PreboardApi
  extends Pick<ApiState, 'getToken' | 'setToken' | 'subscribe'> {
  account: AccountApi;
  airports: AirportsApi;
  auth: AuthApi;
  coupons: CouponsApi;
  orders: OrdersApi;
  payments: ReturnType<typeof createPaymentsApi>;
  plans: ReturnType<typeof createPlansApi>;
  restaurants: RestaurantsApi;
  pingServer(): Promise<void>;
  /** `imagePath` is a record's `imageUrl`. */
  buildImageUrl(imagePath: string, width: ImageWidth): string;
  buildReceiptDownload(orderId: string): ReceiptDownload;
  /** Subscribes to the signed-in user's orders. */
  openLiveChannel(onMessage: LiveHandlers['onMessage']): LiveConnection;
}
