import { queryOptions, useMutation } from '@tanstack/react-query';
import type {
  AttentionPayment,
  AttentionPaymentList,
  ResolvePaymentRequest,
} from '../../../core/api/paymentAttention';
import { MINUTE_MS } from '../../../core/time';
import { client } from './client';
import { invalidateResource } from './queryClient';

const PAYMENTS_KEY = 'payments';
const PAYMENTS_PATH = '/operator/payments';

export const attentionPaymentsQuery = queryOptions({
  queryKey: [PAYMENTS_KEY],
  queryFn: async () =>
    (await client.get<AttentionPaymentList>(PAYMENTS_PATH)).data.payments,
  refetchInterval: MINUTE_MS,
});

export function useRetryPayment() {
  return useMutation({
    mutationFn: async (paymentId: string) =>
      (
        await client.post<AttentionPayment>(
          `${PAYMENTS_PATH}/${paymentId}/retry`,
          {},
        )
      ).data,
    onSettled: () => invalidateResource(PAYMENTS_KEY),
  });
}

export function useResolvePayment(paymentId: string) {
  return useMutation({
    mutationFn: (request: ResolvePaymentRequest) =>
      client.post(`${PAYMENTS_PATH}/${paymentId}/resolve`, request),
    onSettled: () => invalidateResource(PAYMENTS_KEY),
  });
}
