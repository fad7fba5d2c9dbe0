import type { AxiosInstance } from 'axios';
import type {
  CreatePaymentSessionRequest,
  PaymentApproval,
  PaymentOptions,
  PaymentSession,
} from '../../core/api/payments';

export interface PaymentsApi {
  getPaymentOptions(): Promise<PaymentOptions>;
  removePaymentMethod(methodId: string): Promise<void>;
  createPaymentSession(
    request: CreatePaymentSessionRequest,
  ): Promise<PaymentSession>;
  getPaymentApproval(sessionId: string): Promise<PaymentApproval>;
}

export function createPaymentsApi(client: AxiosInstance): PaymentsApi {
  return {
    async getPaymentOptions() {
      return (await client.get('/payment-methods')).data;
    },
    async removePaymentMethod(methodId) {
      await client.delete(`/payment-methods/${methodId}`);
    },
    async createPaymentSession(request) {
      return (await client.post('/payment-sessions', request)).data;
    },
    async getPaymentApproval(sessionId) {
      return (await client.get(`/payment-sessions/${sessionId}/approval`)).data;
    },
  };
}
