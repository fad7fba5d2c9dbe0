import type { AxiosInstance } from 'axios';
import type {
  CreatePaymentSessionRequest,
  PaymentApproval,
  PaymentOptions,
  PaymentSession,
} from '../../core/api/payments';
import { getBody } from './httpClient';

export function createPaymentsApi(client: AxiosInstance) {
  return {
    getPaymentOptions: () =>
      client.get<PaymentOptions>('/payment-methods').then(getBody),

    async removePaymentMethod(methodId: string) {
      await client.delete(`/payment-methods/${methodId}`);
    },

    createPaymentSession: (request: CreatePaymentSessionRequest) =>
      client.post<PaymentSession>('/payment-sessions', request).then(getBody),

    getPaymentApproval: (sessionId: string) =>
      client
        .get<PaymentApproval>(`/payment-sessions/${sessionId}/approval`)
        .then(getBody),
  };
}
