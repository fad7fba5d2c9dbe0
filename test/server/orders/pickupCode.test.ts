import { generatePickupCode } from '../../../server/orders/pickupCode';
import { placeOrder, setOrderStatus } from '../../support/orders';
import { crew, item, setUpOrderTests, traveler } from './orderTestContext';

jest.mock('../../../server/orders/pickupCode');
setUpOrderTests();

beforeEach(() => {
  jest
    .mocked(generatePickupCode)
    .mockReset()
    .mockReturnValueOnce('CCCCCC')
    .mockReturnValueOnce('CCCCCC')
    .mockReturnValueOnce('FFFFFF');
});

test("a code held by one of the restaurant's open orders is drawn again", async () => {
  await placeOrder(traveler, item);

  expect((await placeOrder(traveler, item)).pickupCode).toBe('FFFFFF');
});

test('the code of a collected order can be used again', async () => {
  await setOrderStatus(crew, await placeOrder(traveler, item), 'collected');

  expect((await placeOrder(traveler, item)).pickupCode).toBe('CCCCCC');
});
