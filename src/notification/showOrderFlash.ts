import { showFlash } from '../components/FlashMessageHost';
import { navigationRef } from '../navigation/navigationRef';
import type { NotificationContent } from '../services/push';

function isTrackingOpen(orderId: string): boolean {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  return route?.name === 'OrderTracking' && route.params.orderId === orderId;
}

/** Shows a notification inside the app. A tap opens the order. */
export function showOrderFlash(
  tone: 'success' | 'error',
  orderId: string,
  { title, body }: NotificationContent,
): void {
  showFlash(title, tone, {
    // On tracking, the body would repeat the screen and cover the pickup code.
    description: isTrackingOpen(orderId) ? undefined : body,
    onPress: () => navigationRef.navigate('OrderTracking', { orderId }),
  });
}
