import { loadScript } from '@paypal/paypal-js/sdk-v5';
import type { PaymentPageDetails, PaymentType } from '../core/api/payments';
import { formatCents } from '../core/money';
import { PAYMENT_RETURN_URL } from '../core/paymentLinks';
import { applePayFlow } from './applePayFlow';
import { cardFlow } from './cardFlow';
import { googlePayFlow } from './googlePayFlow';
import type { PaymentFlow } from './paymentFlow';
import { paypalFlow } from './paypalFlow';
import { getElement, setText, showResult } from './view';

const FLOWS: Record<PaymentType, PaymentFlow> = {
  card: cardFlow,
  paypal: paypalFlow,
  apple_pay: applePayFlow,
  google_pay: googlePayFlow,
};

const query = new URLSearchParams(window.location.search);
// The browser app opens this page as a pop-up; the phone app opens it in an in-app browser.
const isPopup = window.opener !== null;

function returnToApp(): void {
  if (isPopup) {
    window.close();
  } else {
    window.location.assign(PAYMENT_RETURN_URL);
  }
}

function handleApproval(): void {
  showResult(
    'One more step',
    'Your payment is approved. Return to Preboard to place your order.',
  );
  // An in-app browser follows a link to an app only after a tap.
  if (isPopup) {
    returnToApp();
  }
}

/** Resolves to null when the session is unknown or has expired. */
async function fetchDetails(): Promise<PaymentPageDetails | null> {
  const sessionId = encodeURIComponent(query.get('session') ?? '');
  const response = await fetch(`/payment-sessions/${sessionId}`);
  if (response.status === 400 || response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`GET /payment-sessions/:id answered ${response.status}`);
  }
  return response.json();
}

async function renderFlow(details: PaymentPageDetails): Promise<void> {
  const flow = FLOWS[details.type];
  setText('title', flow.title);
  const paypal = await loadScript({
    clientId: details.clientId,
    environment: details.environment,
    components: flow.sdkComponent,
    intent: 'authorize',
    currency: 'USD',
  });
  const isAvailable =
    paypal &&
    (await flow.render({ paypal, details, onApprove: handleApproval }));
  if (!isAvailable) {
    showResult(
      'This method is not available here',
      'You were not charged. Return to Preboard and choose another payment method.',
    );
    return;
  }
  const savingNote = details.saveMethod
    ? ' This method is saved for next time.'
    : '';
  setText(
    'message',
    `You are charged when the restaurant accepts your order.${savingNote}`,
  );
}

async function renderPage(): Promise<void> {
  const details = await fetchDetails();
  if (!details) {
    showResult(
      'This payment page has expired',
      'Return to Preboard to continue with your order.',
    );
    return;
  }
  setText('amount', formatCents(details.amountCents));
  switch (query.get('result')) {
    case 'approved':
      return handleApproval();
    case 'cancelled':
      return showResult('Payment cancelled', 'You were not charged.');
    default:
      return renderFlow(details);
  }
}

getElement('return').addEventListener('click', returnToApp);
renderPage().catch(error => {
  showResult(
    'We could not load the payment form',
    'You were not charged. Check your connection, then return to Preboard and pay again.',
  );
  reportError(error);
});
