import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/ApiError';
import { pressButton } from './support/interactions';
import { getCurrentRouteName, relaunchApp } from './support/renderApp';
import { renderWithOrder } from './support/renderWithOrder';

function findCurrentStep(label: string) {
  return screen.findByLabelText(new RegExp(`^${label}, current step`));
}

test('shows the pickup code as text and as a QR code', async () => {
  await renderWithOrder();
  expect(
    await screen.findByLabelText('Pickup code K 7 M 4 P X'),
  ).toHaveTextContent('K7M4PX');
  expect(screen.getByLabelText('QR code for pickup')).toBeOnTheScreen();
});

test('says when a closed restaurant will confirm', async () => {
  await renderWithOrder({ acceptDeadlineAt: '2027-01-12T10:10:00Z' });
  expect(
    await screen.findByText(/when it opens, by Tue, Jan 12, 5:10 AM EST/),
  ).toBeOnTheScreen();
});

test('shows a delay in the ready estimate', async () => {
  await renderWithOrder({
    status: 'preparing',
    readyEstimateAt: '2027-01-11T17:15:00Z',
  });
  expect(
    await screen.findByText(/12:15 PM EST. That is 5 min later than planned/),
  ).toBeOnTheScreen();
});

test('offers a new pickup time only until the kitchen starts', async () => {
  const { publishOrderChange } = await renderWithOrder({ status: 'accepted' });
  await screen.findByLabelText('Change pickup time');

  await publishOrderChange({ status: 'preparing' });

  await findCurrentStep('Preparing');
  expect(screen.queryByLabelText('Change pickup time')).toBeNull();
});

test("a ready order's pass opens the map to its counter", async () => {
  await renderWithOrder({ status: 'ready' });
  await pressButton('Map to the counter');
  expect(await screen.findByLabelText('Airport map')).toBeOnTheScreen();
});

test.each([
  { status: 'rejected', statusReason: null },
  { status: 'cancelled', statusReason: 'No buns.' },
])(
  'an order that the restaurant $status leads to other restaurants',
  async order => {
    await renderWithOrder(order);
    await pressButton('Find another restaurant');
    expect(getCurrentRouteName()).toBe('Eat');
  },
);

test('an order that the user cancelled can be reordered', async () => {
  await renderWithOrder({ status: 'cancelled' });
  expect(await screen.findByText('Reorder')).toBeOnTheScreen();
});

test("shows the server's reason when a cancellation is refused", async () => {
  const { api } = await renderWithOrder();
  jest
    .spyOn(api.orders, 'cancelOrder')
    .mockRejectedValue(new ApiError('conflict', 'Already accepted.', 409));

  await pressButton('Cancel order');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Already accepted.')).toBeOnTheScreen();
});

test('shows the last known status after an offline restart', async () => {
  const { controls, services } = await renderWithOrder({ status: 'preparing' });
  await findCurrentStep('Preparing');

  controls.setFaults({ fail: true });
  await relaunchApp(services);

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(await findCurrentStep('Preparing')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated .* EST$/)).toBeOnTheScreen();
});

test('a link to an unknown order leads to the order list', async () => {
  await renderWithOrder({}, { path: 'order/unknown' });
  await pressButton('See my orders');
  expect(
    await screen.findByRole('heading', { name: 'Active' }),
  ).toBeOnTheScreen();
});
