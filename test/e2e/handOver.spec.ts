import QRCode from 'qrcode';
import {
  getColumn,
  getDialog,
  getOrderCard,
  openBoard,
  pressButton,
  test as consoleTest,
} from './support/console';
import { expect } from './support/fixtures';
import { placeBurgerOrder } from './support/traveler';

const test = consoleTest.extend<{ readyOrder: any }>({
  readyOrder: async ({ consolePage, server, createOrder }, provide) => {
    const order = await createOrder('ready');
    await openBoard(consolePage, server);
    await provide(order);
  },
});

test('a code typed in lower case with a space hands the order over', async ({
  consolePage: page,
  readyOrder,
  traveler,
}) => {
  const typedCode = readyOrder.pickupCode.toLowerCase().replace(/.../, '$& ');

  await page.getByLabel('Pickup code').fill(typedCode);
  await pressButton(page, 'Find');
  await pressButton(getDialog(page), 'Hand over');

  await expect(getDialog(page)).toBeHidden();
  expect((await traveler.get(`/orders/${readyOrder.id}`)).body.status).toBe(
    'collected',
  );
});

test('a keyboard-wedge scan finds the order without pressing the focused button', async ({
  consolePage: page,
  readyOrder,
  traveler,
}) => {
  const newOrder = await placeBurgerOrder(traveler);
  await page.getByRole('button', { name: 'Accept' }).focus();

  await page.keyboard.type(`${readyOrder.pickupCode}\n`);

  await expect(getDialog(page)).toHaveAccessibleName(
    `Order ${readyOrder.pickupCode}`,
  );
  expect((await traveler.get(`/orders/${newOrder.id}`)).body.status).toBe(
    'placed',
  );
});

test('an unknown code is reported and hands nothing over', async ({
  consolePage: page,
  readyOrder,
}) => {
  await page.keyboard.type('000000\n');

  await expect(
    page.getByText('No open order has the code 000000'),
  ).toBeVisible();
  await expect(
    getOrderCard(getColumn(page, 'Ready'), readyOrder),
  ).toBeVisible();
});

test('the camera reads a QR code, then turns off', async ({
  consolePage: page,
  readyOrder,
}) => {
  const cameraTrack = await page.evaluateHandle(async imageUrl => {
    const image = Object.assign(new Image(), { src: imageUrl });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 640,
      height: 480,
    });
    setInterval(() => canvas.getContext('2d').drawImage(image, 200, 120), 50);
    const stream = canvas.captureStream();
    navigator.mediaDevices.getUserMedia = async () => stream;
    return stream.getVideoTracks()[0];
  }, await QRCode.toDataURL(readyOrder.pickupCode, { width: 240 }));

  await pressButton(page, 'Scan with the camera');

  await expect(getDialog(page)).toHaveAccessibleName(
    `Order ${readyOrder.pickupCode}`,
  );
  expect(await cameraTrack.evaluate(track => track.readyState)).toBe('ended');
});
