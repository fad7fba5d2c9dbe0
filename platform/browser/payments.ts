import type { PaymentType } from '../../core/api/payments';
import type { PreboardApi } from '../../src/api/PreboardApi';
import type { PaymentService } from '../../src/services/payments';

const CLOSE_POLL_INTERVAL_MS = 250;

function getWalletTypes(): PaymentType[] {
  if ('ApplePaySession' in window) {
    return ['apple_pay'];
  }
  return window.isSecureContext ? ['google_pay'] : [];
}

// A window fires no event in its opener when it closes.
function waitUntilClosed(paymentWindow: Window): Promise<void> {
  return new Promise(resolve => {
    const timer = setInterval(() => {
      if (paymentWindow.closed) {
        clearInterval(timer);
        resolve();
      }
    }, CLOSE_POLL_INTERVAL_MS);
  });
}

export function createPaymentService(api: PreboardApi): PaymentService {
  return {
    supportedTypes: ['card', 'paypal', ...getWalletTypes()],

    async requestApproval(request, signal) {
      // Opened before the first await, while the tap still permits a pop-up.
      const paymentWindow = window.open('', '_blank', 'width=480,height=760');
      if (!paymentWindow) {
        return {
          state: 'failed',
          message:
            'Your browser blocked the payment window. Allow pop-ups for this site, then pay again.',
        };
      }
      signal.addEventListener('abort', () => paymentWindow.close());
      try {
        const session = await api.payments.createPaymentSession(request);
        if (paymentWindow.closed) {
          return { state: 'not_approved' };
        }
        paymentWindow.location.replace(session.pageUrl);
        await waitUntilClosed(paymentWindow);
        return await api.payments.getPaymentApproval(session.id);
      } finally {
        paymentWindow.close();
      }
    },
  };
}
