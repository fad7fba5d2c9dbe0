import { useEffect, useRef } from 'react';
import type { CreatePaymentSessionRequest } from '../../../core/api/payments';
import { ApiError } from '../../api/ApiError';
import { useServices } from '../../context/ServicesContext';
import {
  isPaymentFailure,
  setPaymentPhase,
  usePaymentProgressStore,
} from '../../store/checkoutStore';

/** Keeps an unused approval, so that a refusal such as a full slot does not ask for the card again. */
export function usePaymentToken() {
  const { payments } = useServices();
  const failure = usePaymentProgressStore(state => state.failure);
  const unusedApproval = useRef<{ requestKey: string; token: string }>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => {
    if (failure && isPaymentFailure(failure)) {
      unusedApproval.current = null;
    }
  }, [failure]);

  // Leaving Checkout closes the payment page.
  useEffect(() => () => abortController.current?.abort(), []);

  /** Resolves to null if the user does not approve. */
  async function requestToken(
    request: CreatePaymentSessionRequest,
  ): Promise<string | null> {
    const requestKey = JSON.stringify(request);
    if (unusedApproval.current?.requestKey === requestKey) {
      return unusedApproval.current.token;
    }
    setPaymentPhase('approving');
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const approval = await payments.requestApproval(request, signal);
    if (signal.aborted || approval.state === 'not_approved') {
      return null;
    }
    if (approval.state === 'failed') {
      throw new ApiError('payment_declined', approval.message, null);
    }
    unusedApproval.current = { requestKey, token: approval.token };
    return approval.token;
  }

  return {
    requestToken,
    cancelApproval: () => abortController.current?.abort(),
    discardApproval() {
      unusedApproval.current = null;
    },
  };
}
