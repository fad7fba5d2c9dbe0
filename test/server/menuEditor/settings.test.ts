import { createSignedInStaff } from '../../support/fixtures';
import { restaurant, server, setUpMenuTests } from './menuTestContext';

setUpMenuTests();

async function saveSettings(changes) {
  await restaurant.manager.patch(restaurant.path, changes);
  return (await restaurant.getMenu()).restaurant;
}

test.each([
  {
    hours: [
      { day: 6, open: '11:00', close: '14:00' },
      { day: 6, open: '18:00', close: '02:00' },
    ],
  },
  { hours: [] },
  { taxRate: 0.070001 },
  { prepMinutes: 30, slotOrderLimit: 4 },
  {
    terminal: 'Terminal 5',
    gateNear: '',
    pickupZone: 'before_security',
    pickupPoint: 'Window',
  },
])('travelers see the change %j', async changes => {
  expect(await saveSettings(changes)).toMatchObject(changes);
});

test('closed dates are stored sorted and once each', async () => {
  const { closedDates } = await saveSettings({
    closedDates: ['2027-12-25', '2027-07-04', '2027-12-25'],
  });
  expect(closedDates).toEqual(['2027-07-04', '2027-12-25']);
});

test('coordinates place the pin', async () => {
  const position = { lat: 40.644, lng: -73.782, floor: 2 };
  expect(await saveSettings(position)).toMatchObject({
    ...position,
    pinPlaced: true,
  });
});

test.each([
  [{ taxRate: 8.875 }, /0% to 50%/],
  [{ taxRate: 0.0887501 }, /four decimals/],
  [{ hours: [{ day: 1, open: '9:00', close: '17:00' }] }, /HH:mm/],
  [{ closedDates: ['2027-02-30'] }, /YYYY-MM-DD/],
  [{ prepMinutes: 0 }, /1 to 180/],
  [{ terminal: 'Terminal 9' }, /Terminal 4, Terminal 5/],
  [{ lat: 40 }, /together/],
])('refuses %j with its reason', async (changes, message) => {
  const { body } = await restaurant.manager.patch(restaurant.path, changes);
  expect(body.message).toMatch(message);
});

test.each([
  [{ acceptingOrders: false, extraPrepMinutes: 10 }, 200],
  [{ acceptingOrders: false, taxRate: 0 }, 403],
])('crew sending %j get %i', async (changes, status) => {
  const crew = await createSignedInStaff(server, 'crew', restaurant.id);
  expect((await crew.patch(restaurant.path, changes)).status).toBe(status);
});
