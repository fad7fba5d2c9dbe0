/* eslint-env browser */
// Served in place of PayPal's, Google's and Apple's scripts. The test provides `approveAtPayPal`.
(() => {
  const inputs = {};

  function createButton(label, onClick) {
    const button = document.createElement('button');
    button.textContent = label;
    button.addEventListener('click', onClick);
    return button;
  }

  function createFieldFactory(stateKey, label) {
    return ({ placeholder }) => ({
      async render(container) {
        const input = document.createElement('input');
        Object.assign(input, { ariaLabel: label, placeholder });
        input.style.cssText =
          'box-sizing:border-box;width:100%;padding:14px;font-size:16px;border:1px solid #909697;border-radius:12px';
        inputs[stateKey] = container.appendChild(input);
      },
    });
  }

  async function getCardState() {
    const entries = Object.entries(inputs).map(([stateKey, input]) => [
      stateKey,
      { isValid: input.value !== '' },
    ]);
    return {
      fields: Object.fromEntries(entries),
      isFormValid: entries.every(([, field]) => field.isValid),
    };
  }

  async function approveOrder({ createOrder, onApprove }) {
    const orderID = await createOrder();
    await window.approveAtPayPal(orderID, inputs.cardNumberField?.value);
    onApprove({ orderID });
  }

  window.paypal = {
    CardFields: options => ({
      isEligible: () => true,
      NumberField: createFieldFactory('cardNumberField', 'Card number'),
      ExpiryField: createFieldFactory('cardExpiryField', 'Expiration date'),
      CVVField: createFieldFactory('cardCvvField', 'Security code'),
      getState: getCardState,
      submit: () => approveOrder(options),
    }),
    Buttons: options => ({
      isEligible: () => true,
      render: async container =>
        container.append(createButton('PayPal', () => approveOrder(options))),
    }),
    Googlepay: () => ({
      config: async () => ({ isEligible: true, allowedPaymentMethods: [] }),
      confirmOrder: async () => ({ status: 'PAYER_ACTION_REQUIRED' }),
      initiatePayerAction: ({ orderId }) => window.approveAtPayPal(orderId),
    }),
    Applepay: () => ({
      config: async () => ({ isEligible: true }),
      validateMerchant: async () => ({ merchantSession: {} }),
      confirmOrder: ({ orderId }) => window.approveAtPayPal(orderId),
    }),
  };

  class PaymentsClient {
    isReadyToPay = async () => ({ result: true });
    createButton = ({ onClick }) => createButton('Google Pay', onClick);
    loadPaymentData = async () => ({ paymentMethodData: {} });
  }
  window.google = { payments: { api: { PaymentsClient } } };

  customElements.define(
    'apple-pay-button',
    class extends HTMLElement {
      connectedCallback() {
        this.append(createButton('Apple Pay'));
      }
    },
  );
})();
