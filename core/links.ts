/** The API owns the root of the public address, so the two web clients live under these paths. */
export const APP_BASE_PATH = '/app';
export const CONSOLE_BASE_PATH = '/console';
export const APP_URL_SCHEME = 'preboard';

// `appUrl` is the browser app's address, base path included, with no trailing slash.
export function buildMenuLink(appUrl: string, restaurantId: string): string {
  return `${appUrl}/menu/${restaurantId}`;
}

export function buildOrderLink(appUrl: string, orderId: string): string {
  return `${appUrl}/order/${orderId}`;
}
