import { screen } from '@testing-library/react-native';
import { useCartStore } from '../../src/store/cartStore';
import { pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';

test('Apply puts the coupon in an empty cart', async () => {
  await renderApp({ path: 'offers' });
  await pressButton('Apply WELCOME10');
  expect(useCartStore.getState()).toMatchObject({
    lines: [],
    coupon: { code: 'WELCOME10' },
  });
});

test('a tap on the code copies it', async () => {
  const { services } = await renderApp({ path: 'offers' });
  await pressButton('Copy WELCOME10');
  await screen.findByText('Copied WELCOME10');
  expect(services.sharing.copyText).toHaveBeenCalledWith('WELCOME10');
});

test('a coupon that has expired is not listed', async () => {
  await renderApp({ path: 'offers' });
  await screen.findByText('WELCOME10');
  expect(screen.queryByText('EXPIRED5')).toBeNull();
});
