const CARD_SELECTOR = 'article';
const OCCUPIED_COLUMN_SELECTOR = `section:has(${CARD_SELECTOR})`;

/** The first opens the details, and the last takes the order's next step. */
function listButtons(card: Element): HTMLButtonElement[] {
  return [...card.querySelectorAll('button')];
}

function findSiblingCard(card: Element, offset: number): Element | undefined {
  const cards = [
    ...card.parentElement!.querySelectorAll<Element>(CARD_SELECTOR),
  ];
  return cards[cards.indexOf(card) + offset];
}

function findCardInOtherColumn(card: Element, offset: number) {
  const columns = [...document.querySelectorAll(OCCUPIED_COLUMN_SELECTOR)];
  const index = columns.findIndex(column => column.contains(card));
  return columns[index + offset]?.querySelector(CARD_SELECTOR);
}

function findTargetCard(key: string) {
  const card = document.activeElement?.closest(CARD_SELECTOR);
  if (!card) {
    return key === 'ArrowDown' ? document.querySelector(CARD_SELECTOR) : null;
  }
  switch (key) {
    case 'ArrowUp':
      return findSiblingCard(card, -1);
    case 'ArrowDown':
      return findSiblingCard(card, 1);
    case 'ArrowLeft':
      return findCardInOtherColumn(card, -1);
    case 'ArrowRight':
      return findCardInOtherColumn(card, 1);
    default:
      return null;
  }
}

/** A document `keydown` listener that moves the focus between order cards. */
export function handleArrowKey(event: KeyboardEvent): void {
  const { key, altKey, ctrlKey, metaKey } = event;
  if (altKey || ctrlKey || metaKey || document.querySelector('dialog[open]')) {
    return;
  }
  const card = findTargetCard(key);
  if (card) {
    event.preventDefault();
    card.scrollIntoView({ block: 'nearest' });
    listButtons(card).at(-1)?.focus();
  }
}

/** Call it before `card` leaves the document. It passes keyboard focus to the next card. */
export function transferCardFocus(card: Element): void {
  const focusedButton = card.querySelector(':focus-visible');
  const nextCard =
    focusedButton && (findSiblingCard(card, 1) ?? findSiblingCard(card, -1));
  if (nextCard) {
    // When another tablet moved the order, an Enter meant for it must not advance the next one.
    const wasPressedHere = focusedButton.matches('[aria-busy=true]');
    listButtons(nextCard)
      .at(wasPressedHere ? -1 : 0)
      ?.focus({ preventScroll: true });
  }
}

/** A closed dialog cannot return the focus to a card that has left its column. */
export function recoverLostFocus(): void {
  const card = document.querySelector(CARD_SELECTOR);
  if (card && document.activeElement === document.body) {
    listButtons(card)[0]?.focus({ preventScroll: true });
  }
}
