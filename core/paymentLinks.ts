import { APP_URL_SCHEME } from './links';

export const PAYMENT_PAGE_BASE_PATH = '/pay';
export const PAYMENT_RETURN_URL = `${APP_URL_SCHEME}://payment-return`;

/** `result` is set on the addresses that PayPal redirects to when it cannot use a pop-up. */
export function buildPaymentPageUrl(
  publicUrl: string,
  sessionId: string,
  result?: 'approved' | 'cancelled',
): string {
  const pageUrl = `${publicUrl}${PAYMENT_PAGE_BASE_PATH}/?session=${sessionId}`;
  return result ? `${pageUrl}&result=${result}` : pageUrl;
}
