import { getSampleItem } from '../../dev/sampleData';
import { payWithTestCard } from '../e2e/support/checkout';
import { captureScreen, expect } from '../e2e/support/fixtures';
import {
  getButton,
  getVisibleText,
  openCart,
  openCheckout,
  openItemSheet,
} from '../e2e/support/shopping';
import {
  BURGER_MENU,
  getPickupCode,
  openHome,
  openTab,
  openTracking,
  placeBurgerOrder,
  test,
} from '../e2e/support/traveler';
import { getMap, getPin } from '../e2e/support/wayfinding';
import { setOrderStatus } from '../support/orders';
import { captureScrolledTo } from './captureScrolledTo';
import { captureWithText } from './captureWithText';

const RESTAURANT_ID = BURGER_MENU.restaurant.id;
const RESTAURANT_NAME =
  'Aunt Wilhelmina’s Transatlantic Smokehouse and Rotisserie';
const ITEM_NAME =
  'Slow-smoked Mediterranean brisket sandwich with caramelized onions';

test.beforeEach(async ({ operator }) => {
  await operator.patch(`/partner/restaurants/${RESTAURANT_ID}`, {
    name: RESTAURANT_NAME,
    cuisine: 'Texas barbecue and Mediterranean grill',
    pickupPoint:
      'The heated shelf behind the duty-free shop, opposite the moving walkway to the B gates',
  });
  await operator.patch(
    `/partner/items/${getSampleItem(BURGER_MENU, 'Classic Burger').id}`,
    { name: ITEM_NAME },
  );
});

test('long names while browsing', async ({ page }) => {
  await openHome(page);
  await captureScrolledTo(
    getVisibleText(page, RESTAURANT_NAME),
    'home-long-names',
  );
  await page.goto('/app/search');
  await page.getByRole('searchbox').fill('mediterranean brisket');
  await captureWithText(page, 'search-long-names', ITEM_NAME);
  await page.goto(`/app/map?restaurantId=${RESTAURANT_ID}`);
  await expect(getMap(page)).toBeVisible();
  await captureScreen(page, 'map-long-names');
  await getPin(page, RESTAURANT_NAME).click();
  await captureWithText(page, 'map-pin-sheet-long-names', 'View menu');
});

test('long names while ordering', async ({ page, traveler: _traveler }) => {
  await page.goto(`/app/menu/${RESTAURANT_ID}`);
  await captureWithText(page, 'menu-long-names', RESTAURANT_NAME);
  await openItemSheet(page, ITEM_NAME);
  await captureScreen(page, 'item-sheet-long-names');
  await getButton(page, 'Add to cart').click();
  await openCart(page);
  await captureScreen(page, 'cart-long-names');
  await openCheckout(page);
  await captureWithText(page, 'checkout-long-names', 'Pay with');
  await payWithTestCard(page);
  await expect(getPickupCode(page)).toBeVisible();
  await captureScrolledTo(
    getVisibleText(page, /^The heated shelf/),
    'tracking-map-long-names',
  );
});

test('long names after ordering', async ({ page, traveler, operator }) => {
  const order = await placeBurgerOrder(traveler);
  await setOrderStatus(operator, order, 'ready');
  const pastOrder = await placeBurgerOrder(traveler, [
    'Classic Burger',
    'Hot Dog',
  ]);
  await setOrderStatus(operator, pastOrder, 'collected');

  await openHome(page);
  await page.reload();
  await captureWithText(page, 'home-order-again-long-names', 'Order again');
  await openTab(page, 'Orders');
  await captureWithText(page, 'orders-long-names', 'Collected');
  await openTracking(page, order);
  await captureScreen(page, 'tracking-long-names');
  await page.goto(`/app/order/${pastOrder.id}/receipt`);
  await captureWithText(page, 'receipt-long-names', ITEM_NAME);
});
