import { act } from '@testing-library/react-native';
import { buildFakeOrder } from '../../../dev/app/fakeApiData';
import { renderApp } from './renderApp';

export const TRACKING_PATH = 'order/fake-order';

/** Launches the app signed in, with one order on the server. It opens on that order's tracking screen by default. */
export async function renderWithOrder(
  orderOverrides = {},
  { path = TRACKING_PATH, prepare = _context => {} } = {},
) {
  const order = buildFakeOrder(orderOverrides);
  const app = await renderApp({
    path,
    isSignedIn: true,
    prepare(context) {
      context.controls.data.orders = [order];
      prepare(context);
    },
  });
  return {
    ...app,
    order,
    publishOrderChange: changes =>
      act(async () => {
        app.controls.updateOrder(order.id, changes);
      }),
  };
}
