import { fireEvent, screen } from '@testing-library/react-native';
import { buildFakeOrder } from '../../../dev/app/fakeApiData';
import { getSampleMenu } from '../../../dev/sampleData';
import { setCartPickupAt } from '../../../src/store/cartStore';
import { fillCart } from '../support/cart';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderWithOrder } from '../support/renderWithOrder';

const PICKER_PATH = `pickup-time/${
  getSampleMenu('Runway Burger').restaurant.id
}`;

async function selectSlot(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

function renderReschedule() {
  return renderWithOrder(
    { status: 'accepted' },
    { path: `${PICKER_PATH}?orderId=${buildFakeOrder().id}` },
  );
}

test("the date field selects a day by the airport's calendar", async () => {
  await renderApp({ path: PICKER_PATH });

  fireEvent(
    await screen.findByLabelText('Pickup day'),
    'change',
    Date.parse('2027-01-15T03:00:00Z'),
  );
  await selectSlot('5:30 AM EST');

  expect(screen.getByText('Thu, Jan 14, 5:30 AM EST')).toBeOnTheScreen();
});

test('slots that the server omits as full are not offered', async () => {
  await renderApp({
    path: PICKER_PATH,
    prepare: ({ api }) =>
      jest
        .spyOn(api.restaurants, 'getPickupSlots')
        .mockResolvedValue({ asap: false, slots: ['2027-01-12T14:00:00Z'] }),
  });

  await screen.findByLabelText('9:00 AM EST');
  expect(screen.getAllByLabelText(/[AP]M EST/).length).toBe(1);
});

test("the cart's pickup time can be set offline, with no cached menu", async () => {
  await renderApp({
    path: 'cart',
    prepare({ controls }) {
      fillCart();
      controls.setFaults({ fail: true });
      // With no response to correct it, the app uses the device's clock.
      jest.setSystemTime(controls.data.now);
    },
  });

  await pressControl('radio', /Schedule/);
  await selectSlot('3:00 PM EST');
  await pressButton(/^Confirm/);

  expect(await screen.findByText('Mon, Jan 11, 3:00 PM EST')).toBeOnTheScreen();
});

test('a scheduled pickup can become ASAP from Checkout', async () => {
  await renderApp({
    path: 'checkout',
    isSignedIn: true,
    prepare() {
      fillCart();
      setCartPickupAt('2027-01-12T10:30:00.000Z');
    },
  });

  await pressButton(/Scheduled pickup/);
  await pressButton('ASAP instead');

  expect(await screen.findByText('ASAP, about 10 min')).toBeOnTheScreen();
});

test("confirming a slot moves an order's pickup", async () => {
  const { controls } = await renderReschedule();
  await selectSlot('3:00 PM EST');

  await pressButton(/^Confirm/);

  await screen.findByText(/^Pickup moved to/);
  expect(controls.data.orders[0].pickupAt).toBe('2027-01-11T20:00:00.000Z');
});

test('rescheduling is disabled once the kitchen starts', async () => {
  const { publishOrderChange } = await renderReschedule();
  await selectSlot('3:00 PM EST');

  await publishOrderChange({ status: 'preparing' });

  await screen.findByText(/can no longer be changed/);
  expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
});
