export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with the id "${id}"`);
  }
  return element;
}

export function setText(id: string, text: string): void {
  getElement(id).textContent = text;
}

/** Replaces the payment controls with a message and the button that returns to the app. */
export function showResult(title: string, message: string): void {
  setText('title', title);
  setText('message', message);
  setText('error', '');
  setText('return', 'Return to Preboard');
  getElement('return').classList.add('primary');
  getElement('card-form').hidden = true;
  getElement('wallet-button').hidden = true;
  getElement('title').focus();
}
