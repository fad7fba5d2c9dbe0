import { buildDailyHours } from '../../support/fixtures';

/** Opens an airport and a restaurant through the API, and returns the menu. */
export async function openRestaurant(operator) {
  const { body: airport } = await operator.post('/operator/airports', {
    ...(await operator.get('/operator/airport-directory/JFK')).body,
    code: 'JFK',
    terminals: ['Terminal 4'],
  });
  const { body: restaurant } = await operator.post('/operator/restaurants', {
    airportId: airport.id,
    name: 'Test Kitchen',
    cuisine: 'American',
    terminal: 'Terminal 4',
    pickupPoint: 'Pickup shelf',
    pickupZone: 'after_security',
    taxRate: 0.08875,
    hours: buildDailyHours('00:00', '00:00'),
  });
  await operator.post(
    `/partner/restaurants/${restaurant.id}/menu/import`,
    'name,price\nBurger,12.00\n',
    {
      'content-type': 'text/csv',
    },
  );
  await operator.patch(`/partner/restaurants/${restaurant.id}`, {
    acceptingOrders: true,
  });
  return (await operator.get(`/restaurants/${restaurant.id}/menu`)).body;
}
