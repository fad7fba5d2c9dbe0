import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { palette } from '../../core/palette';
import { PAYMENT_RETURN_URL } from '../../core/paymentLinks';
import { isOfflineError } from '../../src/api/ApiError';
import type { PreboardApi } from '../../src/api/PreboardApi';
import type { PaymentService } from '../../src/services/payments';

const MAX_APPROVAL_ATTEMPTS = 3;
const APPROVAL_RETRY_DELAY_MS = 1_000;

// An auth session would show iOS's "wants to sign in" alert, so this uses SFSafariViewController.
async function showPageInSafariView(
  pageUrl: string,
  signal: AbortSignal,
): Promise<void> {
  function dismissPage() {
    void WebBrowser.dismissBrowser();
  }
  signal.addEventListener('abort', dismissPage);
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(PAYMENT_RETURN_URL)) {
      dismissPage();
    }
  });
  try {
    await WebBrowser.openBrowserAsync(pageUrl, {
      controlsColor: palette.brandText,
      dismissButtonStyle: 'close',
    });
  } finally {
    subscription.remove();
    signal.removeEventListener('abort', dismissPage);
  }
}

// On Android openBrowserAsync resolves on opening; an auth session resolves on return.
async function showPageInCustomTab(pageUrl: string): Promise<void> {
  await WebBrowser.openAuthSessionAsync(pageUrl, PAYMENT_RETURN_URL, {
    // Keeps the tab open while the traveler confirms 3-D Secure in their bank's app.
    showInRecents: true,
  });
}

/** Retries a network failure: the first request after the app resumes may use a dead connection. */
async function fetchApproval(api: PreboardApi, sessionId: string) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await api.payments.getPaymentApproval(sessionId);
    } catch (error) {
      if (!isOfflineError(error) || attemptCount === MAX_APPROVAL_ATTEMPTS) {
        throw error;
      }
    }
    await new Promise<void>(resolve =>
      setTimeout(resolve, APPROVAL_RETRY_DELAY_MS),
    );
  }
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
      await showPage(session.pageUrl, signal);
      // The traveler may approve and then close the page, so only the server knows the result.
      return fetchApproval(api, session.id);
    },
  };
}
