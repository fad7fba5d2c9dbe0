import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { PaymentOptions } from '../../core/api/payments';
import { hasErrorCode } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import {
  useCheckoutAttempt,
  usePaymentProgressStore,
} from '../store/checkoutStore';
import { queryKeys } from './queryKeys';

const OUTCOME_POLL_INTERVAL_MS = 2_000;

export const PAYMENT_OPTIONS_KEY = [...queryKeys.userScope, 'paymentOptions'];

export function usePaymentOptions() {
  const { api } = useServices();
  return useQuery({
    queryKey: PAYMENT_OPTIONS_KEY,
    queryFn: () => api.payments.getPaymentOptions(),
    enabled: useSession().isSignedIn,
  });
}

export function useRemovePaymentMethod() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(methodId: string) {
      try {
        await api.payments.removePaymentMethod(methodId);
      } catch (error) {
        // A 404 means that another device already removed it.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
    },
    onSuccess(_result, methodId) {
      queryClient.setQueryData<PaymentOptions>(
        PAYMENT_OPTIONS_KEY,
        options =>
          options && {
            ...options,
            savedMethods: options.savedMethods.filter(
              method => method.id !== methodId,
            ),
          },
      );
    },
  });
}

/** Polls for the outcome of the stored attempt. `outcome` is undefined until the server has answered. */
export function useCheckoutOutcome() {
  const { api } = useServices();
  const { isSignedIn, user } = useSession();
  const attempt = useCheckoutAttempt(user?.id);
  const isIdle = usePaymentProgressStore(state => state.phase === 'idle');
  const { data: outcome, dataUpdatedAt: checkedAt } = useQuery({
    queryKey: ['checkoutOutcome', attempt],
    queryFn: attempt
      ? () => api.orders.getCheckoutOutcome(attempt.idempotencyKey)
      : skipToken,
    enabled: isSignedIn && isIdle,
    refetchInterval: OUTCOME_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return { attempt, outcome, checkedAt };
}
