import { create } from 'zustand';
import type { ApiErrorBody } from '../../core/api/common';
import { createPersistedStore } from '../storage/persistedStore';

/** A `POST /orders` that was sent and has no final outcome yet. */
interface CheckoutAttempt {
  idempotencyKey: string;
  /** Undefined if the account had not loaded. */
  userId: string | undefined;
  /** Epoch milliseconds of the latest request with this key. */
  sentAt: number;
  /** The server refused the request and stored nothing, so a delayed duplicate can still place the order. */
  wasRefused?: boolean;
}

interface CheckoutState {
  attempt: CheckoutAttempt | null;
  /** The key of an expired attempt, which the next payment reuses. */
  expiredKey: string | null;
  /** The saved method or wallet to preselect. */
  preferredChoiceId: string | null;
}

export const useCheckoutStore = createPersistedStore<CheckoutState>(
  () => ({ attempt: null, expiredKey: null, preferredChoiceId: null }),
  { name: 'checkout', version: 1 },
);

interface PaymentProgressState {
  phase: 'idle' | 'approving' | 'submitting';
  /** Why the latest payment placed no order. */
  failure: ApiErrorBody | null;
}

/** Global, since a payment continues if the user leaves Checkout. */
export const usePaymentProgressStore = create<PaymentProgressState>(() => ({
  phase: 'idle',
  failure: null,
}));

/** The stored attempt, unless another user made it. */
export function useCheckoutAttempt(
  userId: string | undefined,
): CheckoutAttempt | null {
  const attempt = useCheckoutStore(state => state.attempt);
  const isOtherUser = userId && attempt?.userId && attempt.userId !== userId;
  return isOtherUser ? null : attempt;
}

/** Resolves once `attempt` is written to the device. */
export async function saveCheckoutAttempt(
  attempt: CheckoutAttempt,
): Promise<void> {
  await useCheckoutStore.setState({ attempt });
}

/** Call it only when the server has stored an order or a failure for the key: the next payment gets a new one. */
export function clearCheckoutAttempt(): void {
  useCheckoutStore.setState({ attempt: null, expiredKey: null });
}

/** Ends the polling for `attempt`'s outcome and keeps its key. */
export function expireCheckoutAttempt(attempt: CheckoutAttempt): void {
  useCheckoutStore.setState({
    attempt: null,
    expiredKey: attempt.idempotencyKey,
  });
}

export function setPaymentPhase(phase: PaymentProgressState['phase']): void {
  usePaymentProgressStore.setState({ phase });
}

export function setCheckoutFailure(failure: ApiErrorBody | null): void {
  usePaymentProgressStore.setState({ failure });
}

/** True when the payment itself failed, rather than a check of the order. */
export function isPaymentFailure(failure: ApiErrorBody): boolean {
  return failure.code.startsWith('payment_');
}
