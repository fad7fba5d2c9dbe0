import type { CheckoutOutcome } from '../../core/api/orders';
import type { PaymentApproval, PaymentOptions } from '../../core/api/payments';
import { isOrderActive } from '../../core/orderStatus';
import { ApiError } from '../../src/api/ApiError';
import type { PreboardApi } from '../../src/api/PreboardApi';
import { buildFakeOrder } from './fakeApiData';
import type { FakeServer } from './fakeApiServer';

const PAGE_SIZE = 20;

export function createFakeOrdersApi({
  createEndpoint,
  data,
  getMenu,
  getOrder,
  updateOrder,
}: FakeServer): Pick<PreboardApi, 'orders' | 'payments'> {
  return {
    orders: {
      // The order's lines are fixed; its id is the idempotency key.
      createOrder: createEndpoint((request, idempotencyKey) => {
        if (request.payment?.token.startsWith('test-decline')) {
          throw new ApiError(
            'payment_declined',
            'Your card was declined.',
            402,
          );
        }
        const order = buildFakeOrder({
          id: idempotencyKey,
          restaurantId: request.restaurantId,
          restaurant: getMenu(request.restaurantId).restaurant,
        });
        data.orders.unshift(order);
        return order;
      }),
      getCheckoutOutcome: createEndpoint((idempotencyKey): CheckoutOutcome => {
        const order = data.orders.find(({ id }) => id === idempotencyKey);
        return order ? { state: 'placed', order } : { state: 'not_received' };
      }),
      listOrders: createEndpoint(({ scope, cursor }) => {
        const orders = data.orders.filter(
          order =>
            !scope || isOrderActive(order, data.now) === (scope === 'active'),
        );
        const startIndex = Number(cursor ?? 0);
        const endIndex = startIndex + PAGE_SIZE;
        return {
          orders: orders.slice(startIndex, endIndex),
          nextCursor: endIndex < orders.length ? String(endIndex) : null,
        };
      }),
      getOrder: createEndpoint(getOrder),
      cancelOrder: createEndpoint(orderId =>
        updateOrder(orderId, {
          status: 'cancelled',
          payment: { ...getOrder(orderId).payment, state: 'voided' },
        }),
      ),
      rescheduleOrder: createEndpoint((orderId, pickupAt) =>
        updateOrder(orderId, {
          pickupType: 'scheduled',
          pickupAt,
          readyEstimateAt: pickupAt,
        }),
      ),
      confirmNotification: createEndpoint(() => {}),
    },

    payments: {
      getPaymentOptions: createEndpoint(
        (): PaymentOptions => ({
          savedMethods: data.savedMethods,
          availableTypes: ['card', 'paypal', 'apple_pay', 'google_pay'],
        }),
      ),
      removePaymentMethod: createEndpoint(methodId => {
        data.savedMethods = data.savedMethods.filter(
          ({ id }) => id !== methodId,
        );
      }),
      createPaymentSession: createEndpoint(() => ({
        id: 'fake-payment-session',
        pageUrl: 'fake://pay',
      })),
      getPaymentApproval: createEndpoint(
        (): PaymentApproval => ({ state: 'approved', token: 'test-approve' }),
      ),
    },
  };
}
