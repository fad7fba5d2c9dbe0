import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { palette } from '../../core/palette';
import { PAYMENT_RETURN_URL } from '../../core/paymentLinks';
import type { PreboardApi } from '../../src/api/PreboardApi';
import type { PaymentService } from '../../src/services/payments';

// An auth session would show iOS's "wants to sign in" alert, so this uses SFSafariViewController.
async function showPageInSafariView(pageUrl: string): Promise<void> {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(PAYMENT_RETURN_URL)) {
      void WebBrowser.dismissBrowser();
    }
  });
  try {
    await WebBrowser.openBrowserAsync(pageUrl, {
      controlsColor: palette.brandText,
      dismissButtonStyle: 'close',
    });
  } finally {
    subscription.remove();
  }
}

// On Android openBrowserAsync resolves on opening; an auth session resolves on return.
async function showPageInCustomTab(pageUrl: string): Promise<void> {
  await WebBrowser.openAuthSessionAsync(pageUrl, PAYMENT_RETURN_URL, {
    // Keeps the tab open while the traveler confirms 3-D Secure in their bank's app.
    showInRecents: true,
  });
}

export function createPaymentService(api: PreboardApi): PaymentService {
  const isIos = Platform.OS === 'ios';
  const showPage = isIos ? showPageInSafariView : showPageInCustomTab;
  return {
    supportedTypes: [isIos ? 'apple_pay' : 'google_pay', 'card', 'paypal'],

    async requestApproval(request, signal) {
      const session = await api.payments.createPaymentSession(request);
      if (signal.aborted) {
        return { state: 'not_approved' };
      }
      await showPage(session.pageUrl);
      // The traveler may approve and then close the page, so only the server knows the result.
      return api.payments.getPaymentApproval(session.id);
    },
  };
}
