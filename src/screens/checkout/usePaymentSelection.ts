import { useState } from 'react';
import type { PaymentOptions, PaymentType } from '../../../core/api/payments';
import {
  describePaymentMethod,
  PAYMENT_TYPE_LABELS,
} from '../../../core/paymentSummary';
import { canSavePaymentType } from '../../../core/paymentTypes';
import { useServices } from '../../context/ServicesContext';
import { usePaymentOptions } from '../../queries/payments';
import { useCheckoutStore } from '../../store/checkoutStore';

const TYPE_DESCRIPTIONS: Record<PaymentType, string> = {
  card: 'Enter a credit or debit card',
  paypal: 'Log in to your PayPal account',
  apple_pay: 'Use a card in Apple Wallet',
  google_pay: 'Use a card in your Google account',
};

/** A saved method, or a payment type that needs the user's approval. */
export interface PaymentChoice {
  /** The saved method's id, or the type. */
  id: string;
  type: PaymentType;
  isSaved: boolean;
  label: string;
  shortLabel: string;
  description: string;
}

function listChoices(
  { savedMethods, availableTypes }: PaymentOptions,
  supportedTypes: PaymentType[],
): PaymentChoice[] {
  const savedChoices = savedMethods.map(({ id, type, label, last4 }) => ({
    id,
    type,
    isSaved: true,
    label: describePaymentMethod({ label, last4 }),
    shortLabel: last4 ? `${label} ${last4}` : label,
    description: 'Saved for one-tap payment',
  }));
  const typeChoices = supportedTypes
    .filter(type => availableTypes.includes(type))
    .map(type => {
      const label = type === 'card' ? 'New card' : PAYMENT_TYPE_LABELS[type];
      const isAnotherAccount =
        type === 'paypal' && savedMethods.some(method => method.type === type);
      return {
        id: type,
        type,
        isSaved: false,
        label: isAnotherAccount ? 'Another PayPal account' : label,
        shortLabel: label,
        description: TYPE_DESCRIPTIONS[type],
      };
    });
  return [...savedChoices, ...typeChoices];
}

function canSaveChoice(choice: PaymentChoice): boolean {
  return !choice.isSaved && canSavePaymentType(choice.type);
}

export type PaymentSelection = ReturnType<typeof usePaymentSelection>;

/** `selectedChoice` is undefined until the payment options have loaded. */
export function usePaymentSelection() {
  const { payments } = useServices();
  const optionsQuery = usePaymentOptions();
  const [selectedId, setSelectedId] = useState(
    useCheckoutStore.getState().preferredChoiceId,
  );
  const [isSaveChecked, setIsSaveChecked] = useState(false);

  const choices = optionsQuery.data
    ? listChoices(optionsQuery.data, payments.supportedTypes)
    : [];
  const selectedChoice =
    choices.find(choice => choice.id === selectedId) ?? choices[0];
  const canSaveMethod =
    selectedChoice !== undefined && canSaveChoice(selectedChoice);

  return {
    optionsQuery,
    choices,
    selectedChoice,
    canSaveMethod,
    saveMethod: canSaveMethod && isSaveChecked,
    toggleSaveMethod: () => setIsSaveChecked(!isSaveChecked),
    selectChoice(choice: PaymentChoice) {
      setSelectedId(choice.id);
      // After a new card or PayPal login, the next checkout starts from the newest saved method.
      useCheckoutStore.setState({
        preferredChoiceId: canSaveChoice(choice) ? null : choice.id,
      });
    },
  };
}
