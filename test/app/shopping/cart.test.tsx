import { screen, waitFor } from '@testing-library/react-native';
import { sampleCoupons } from '../../../dev/sampleData';
import { setCartCoupon, setCartPickupAt } from '../../../src/store/cartStore';
import { fillCart } from '../support/cart';
import { pressButton } from '../support/interactions';
import { getFakeMenu, updateClassicBurger } from '../support/menuData';
import { getCurrentRouteName, renderApp } from '../support/renderApp';

function renderCart(prepare = _context => {}) {
  return renderApp({
    path: 'cart',
    prepare(context) {
      fillCart('Runway Burger', ['Classic Burger', 'Hot Dog']);
      prepare(context);
    },
  });
}

function getPayButton() {
  return screen.getByRole('button', { name: /Review and pay/ });
}

test('the total includes tax', async () => {
  await renderCart();

  expect(await screen.findByText('$1.78')).toBeOnTheScreen();
  expect(getPayButton()).toHaveTextContent(/\$21\.78/);
});

test('a long cart shows every line', async () => {
  await renderCart(() => fillCart('Runway Burger', Array(12).fill('Hot Dog')));

  await waitFor(() => expect(screen.getAllByText('Hot Dog')).toHaveLength(12));
});

test('removing every line shows the empty state', async () => {
  await renderCart();

  await pressButton('Remove Classic Burger');
  await pressButton('Remove Hot Dog');

  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
});

test('a sold-out line blocks paying until it is removed', async () => {
  await renderCart(({ controls }) =>
    updateClassicBurger(controls, { soldOut: true }),
  );
  await screen.findByText('Classic Burger is sold out.');
  expect(getPayButton()).toBeDisabled();

  await pressButton('Remove Classic Burger');

  expect(getPayButton()).toBeEnabled();
});

test('a changed price is shown with the previous one', async () => {
  await renderCart(({ controls }) =>
    updateClassicBurger(controls, { priceCents: 1400 }),
  );

  expect(
    await screen.findByText('The price changed from $12.00 to $14.00.'),
  ).toBeOnTheScreen();
});

test('a paused restaurant blocks paying', async () => {
  await renderCart(({ controls }) => {
    getFakeMenu(controls).restaurant.acceptingOrders = false;
  });

  await screen.findByText(/^Not taking orders/);
  expect(getPayButton()).toBeDisabled();
});

test('a coupon stops applying when the subtotal falls below its minimum', async () => {
  await renderCart(() =>
    setCartCoupon(sampleCoupons.find(({ code }) => code === 'WELCOME10')),
  );
  await screen.findByText('Discount (WELCOME10)');

  await pressButton('Remove Classic Burger');

  expect(screen.getByText(/Add \$2\.00 more/)).toBeOnTheScreen();
  expect(screen.queryByText('Discount (WELCOME10)')).not.toBeOnTheScreen();
});

test('a pickup time that has passed must be chosen again', async () => {
  await renderCart(() => setCartPickupAt('2027-01-11T16:00:00.000Z'));

  expect(
    await screen.findByText(/too late for that pickup time/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose a pickup time' }),
  ).toBeEnabled();
});

test('a guest signs in before Checkout', async () => {
  await renderCart();

  await pressButton(/Review and pay/);

  await waitFor(() => expect(getCurrentRouteName()).toBe('SignIn'));
});
