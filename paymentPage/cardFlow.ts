import type {
  PayPalCardFieldsComponent,
  PayPalCardFieldsStateObject,
} from '@paypal/paypal-js/sdk-v5';
import { formatCents } from '../core/money';
import { palette } from '../core/palette';
import type { PaymentFlow } from './paymentFlow';
import { getElement, setText } from './view';

// Each field is an iframe served by PayPal, so the card number never enters this page.
const FIELDS = [
  {
    id: 'card-number',
    factory: 'NumberField',
    stateKey: 'cardNumberField',
    placeholder: 'Card number',
    errorMessage: 'Enter a valid card number.',
  },
  {
    id: 'card-expiry',
    factory: 'ExpiryField',
    stateKey: 'cardExpiryField',
    placeholder: 'MM / YY',
    errorMessage: 'Enter a date in the future.',
  },
  {
    id: 'card-cvv',
    factory: 'CVVField',
    stateKey: 'cardCvvField',
    placeholder: 'CVV',
    errorMessage: 'Enter the 3 or 4 digits.',
  },
] as const;

const FIELD_STYLE = {
  body: { padding: '2px' },
  input: {
    'font-size': '16px',
    'font-family': 'system-ui, sans-serif',
    color: palette.heading,
    padding: '14px',
    borderRadius: '12px',
  },
  '.invalid': { color: palette.errorText },
};

function showCardError(): void {
  setText(
    'error',
    'We could not verify this card, and you were not charged. Check the details or try another card.',
  );
}

function showFieldErrors({ fields }: PayPalCardFieldsStateObject): void {
  for (const { id, stateKey, errorMessage } of FIELDS) {
    setText(`${id}-error`, fields[stateKey].isValid ? '' : errorMessage);
  }
}

function clearCorrectedErrors({ fields }: PayPalCardFieldsStateObject): void {
  for (const { id, stateKey } of FIELDS) {
    if (fields[stateKey].isValid) {
      setText(`${id}-error`, '');
    }
  }
}

/** The SDK runs 3-D Secure inside `submit`; the server checks its result. */
async function submitCard(cardFields: PayPalCardFieldsComponent) {
  const submitButton = getElement('card-submit');
  submitButton.toggleAttribute('disabled', true);
  setText('error', '');
  try {
    const state = await cardFields.getState();
    showFieldErrors(state);
    if (state.isFormValid) {
      await cardFields.submit();
    }
  } catch {
    showCardError();
  } finally {
    submitButton.toggleAttribute('disabled', false);
  }
}

export const cardFlow: PaymentFlow = {
  title: 'Pay by card',
  sdkComponent: 'card-fields',

  async render({ paypal, details, onApprove }) {
    const cardFields = paypal.CardFields?.({
      style: FIELD_STYLE,
      createOrder: async () => details.processorReference,
      onApprove,
      onError: showCardError,
      inputEvents: {
        onChange: clearCorrectedErrors,
        onInputSubmitRequest: () => getElement('card-submit').click(),
      },
    });
    if (!cardFields?.isEligible()) {
      return false;
    }

    const form = getElement('card-form');
    form.addEventListener('submit', event => {
      event.preventDefault();
      void submitCard(cardFields);
    });
    setText('card-submit', `Pay ${formatCents(details.amountCents)}`);
    form.hidden = false;
    await Promise.all(
      FIELDS.map(({ id, factory, placeholder }) =>
        cardFields[factory]({ placeholder }).render(getElement(id)),
      ),
    );
    return true;
  },
};
