import { AppState } from 'react-native';
import type { Order } from '../../core/api/orders';
import type { NotificationContent, PushService } from '../services/push';
import type { Services } from '../services/services';
import { showOrderFlash } from './showOrderFlash';
import { wasEndedByRestaurant } from './wasEndedByRestaurant';

/** Null for a status that is not announced. */
function buildNotificationContent(order: Order): NotificationContent | null {
  const { name, pickupPoint } = order.restaurant;
  if (order.status === 'ready') {
    return {
      title: `Your order from ${name} is ready`,
      body: `Show code ${order.pickupCode}. ${pickupPoint}`,
    };
  }
  if (wasEndedByRestaurant(order)) {
    return {
      title: `${name} can't make your order`,
      body: `You won't pay for it. ${order.statusReason ?? ''}`.trim(),
    };
  }
  return null;
}

/** Resolves to false when permission is missing or the platform fails. */
async function showSystemNotification(
  push: PushService,
  order: Order,
  content: NotificationContent,
): Promise<boolean> {
  try {
    if ((await push.getPermission()) !== 'granted') {
      return false;
    }
    await (order.status === 'ready'
      ? push.onReady(order.id, content)
      : push.onRejected(order.id, content));
    return true;
  } catch {
    return false;
  }
}

/**
 * Announces the order's status as a system notification, or else as a flash
 * message. The server gets a confirmation only if the user could see one of
 * them; without it, the server sends an e-mail.
 */
export async function deliverNotification(
  { api, haptics, push }: Services,
  order: Order,
): Promise<void> {
  const content = buildNotificationContent(order);
  if (!content) {
    return;
  }
  if (!(await showSystemNotification(push, order, content))) {
    if (AppState.currentState !== 'active') {
      return;
    }
    const tone = order.status === 'ready' ? 'success' : 'error';
    haptics.playEffect(tone);
    showOrderFlash(tone, order.id, content);
  }
  await api.orders.confirmNotification(order.id, order.status).catch(() => {});
}
