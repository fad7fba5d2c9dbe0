import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { fillCart } from './support/cart';
import { enterText, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';

const announceMock =
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility;

function renderCart() {
  return renderApp({ path: 'cart', prepare: () => fillCart() });
}

function expectAnnouncement(message: string) {
  return waitFor(() =>
    expect(announceMock.mock.calls.map(([text]) => text)).toContain(message),
  );
}

beforeEach(() => announceMock.mockClear());

test('a new quantity is announced', async () => {
  await renderCart();
  await pressButton('Increase quantity of Classic Burger');
  await expectAnnouncement('Quantity 2');
});

test('an applied coupon is announced', async () => {
  await renderCart();
  await enterText('Coupon code', 'WELCOME10');
  await pressButton('Apply');
  await expectAnnouncement('WELCOME10 applied');
});

test('the reason that blocks payment is announced', async () => {
  const { setOffline } = await renderCart();
  await screen.findByText('Review and pay');
  await setOffline(true);
  await expectAnnouncement('You need a connection to pay. Your cart is saved.');
});
