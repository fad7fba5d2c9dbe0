import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE_MS } from '../../../core/time';
import { convertToServerTime } from '../../connection/serverClock';
import { useCheckoutOutcome } from '../../queries/payments';
import {
  clearCheckoutAttempt,
  expireCheckoutAttempt,
} from '../../store/checkoutStore';
import { completeCheckout, reportCheckoutFailure } from './completeCheckout';

// Until this long after sending, a delayed request may still reach the server.
const REQUEST_EXPIRY_MS = 10 * MINUTE_MS;

/** Resolves a payment whose response was lost, on any screen and after a restart. Rendered once, by App. */
export default function CheckoutRecovery() {
  const queryClient = useQueryClient();
  const { attempt, outcome, checkedAt } = useCheckoutOutcome();

  useEffect(() => {
    if (!attempt || !outcome) {
      return;
    }
    if (outcome.state === 'placed') {
      completeCheckout(queryClient, outcome.order);
    } else if (outcome.state === 'failed') {
      reportCheckoutFailure(outcome.error);
      clearCheckoutAttempt();
    } else if (
      outcome.state === 'not_received' &&
      convertToServerTime(checkedAt) - attempt.sentAt > REQUEST_EXPIRY_MS
    ) {
      expireCheckoutAttempt(attempt);
    }
  }, [attempt, outcome, checkedAt, queryClient]);

  return null;
}
