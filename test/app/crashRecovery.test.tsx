import { screen } from '@testing-library/react-native';
import { pressButton } from './support/interactions';
import { renderWithOrder } from './support/renderWithOrder';

async function crashTrackingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderWithOrder();
  await screen.findByLabelText('QR code for pickup');
  const { lines } = app.order;
  await app.publishOrderChange({ lines: null });
  await screen.findByText('Something went wrong');
  app.order.lines = lines;
  return app;
}

test('a render error is reported', async () => {
  const { services } = await crashTrackingScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(
    expect.any(TypeError),
  );
});

test('clearing offline data recovers from a cached response that crashes', async () => {
  await crashTrackingScreen();
  await pressButton('Clear offline data and restart');
  expect(await screen.findByLabelText('QR code for pickup')).toBeOnTheScreen();
});
