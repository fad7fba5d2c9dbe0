import { formatPercentage } from '../../core/amountText';
import type { OpeningPeriod, Restaurant } from '../../core/api/restaurants';
import type { RestaurantChanges } from '../../core/api/restaurantSettings';
import { PICKUP_ZONE_LABELS } from '../../core/pickupZone';
import { WEEKDAY_NAMES } from '../../core/weekdays';
import { type AuditedFields, describeChanges } from '../audit/describeChanges';
import { assertTerminalExists, getAirport } from '../catalog/airports';
import { buildRestaurantRow, getRestaurant } from '../catalog/restaurants';
import { HttpError } from '../http/httpError';
import { retainImage } from '../images/imageStore';
import { AUDITED_PHOTO } from './describeItemChanges';
import type { RestaurantEdit } from './restaurantEdit';

function formatHours(hours: OpeningPeriod[]): string {
  const periods = hours.map(
    ({ day, open, close }) =>
      `${WEEKDAY_NAMES[day]?.slice(0, 3)} ${open}–${close}`,
  );
  return periods.join(', ') || 'none';
}

const AUDITED_FIELDS: AuditedFields<Restaurant> = {
  name: { label: 'name' },
  cuisine: { label: 'cuisine' },
  imageUrl: AUDITED_PHOTO,
  terminal: { label: 'terminal' },
  gateNear: { label: 'nearest gate' },
  floor: { label: 'floor' },
  lat: { label: 'pin latitude', format: lat => lat.toFixed(6) },
  lng: { label: 'pin longitude', format: lng => lng.toFixed(6) },
  hours: { label: 'hours', format: formatHours },
  closedDates: { label: 'closed dates' },
  prepMinutes: { label: 'prep minutes' },
  extraPrepMinutes: { label: 'extra prep minutes' },
  slotOrderLimit: { label: 'orders per 15 minutes' },
  pickupPoint: { label: 'pickup point' },
  pickupZone: {
    label: 'pickup zone',
    format: zone => PICKUP_ZONE_LABELS[zone],
  },
  acceptingOrders: { label: 'taking orders' },
  taxRate: { label: 'tax rate', format: rate => `${formatPercentage(rate)}%` },
};

async function assertRestaurantListed({
  transaction,
  restaurantId,
}: RestaurantEdit): Promise<void> {
  const { listed } = await transaction
    .selectFrom('restaurants')
    .select('listed')
    .where('id', '=', restaurantId)
    .executeTakeFirstOrThrow();
  if (!listed) {
    throw new HttpError(
      409,
      'restaurant_unlisted',
      'This restaurant is not listed in the app. Ask your operator to list it first.',
    );
  }
}

export async function updateRestaurant(
  edit: RestaurantEdit,
  changes: RestaurantChanges,
): Promise<Restaurant> {
  const { transaction, restaurantId } = edit;
  const before = await getRestaurant(transaction, restaurantId);
  const after: Restaurant = {
    ...before,
    ...changes,
    closedDates: [...new Set(changes.closedDates ?? before.closedDates)].sort(),
    pinPlaced: before.pinPlaced || changes.lat !== undefined,
  };

  if (after.terminal !== before.terminal) {
    const airport = await getAirport(transaction, before.airportId);
    assertTerminalExists(airport, after.terminal);
  }
  if (changes.acceptingOrders) {
    await assertRestaurantListed(edit);
  }
  if (changes.imageUrl) {
    await retainImage(transaction, changes.imageUrl, 'cover');
  }
  await transaction
    .updateTable('restaurants')
    .set(buildRestaurantRow(after))
    .where('id', '=', restaurantId)
    .execute();

  const description = describeChanges(before, after, AUDITED_FIELDS);
  if (description) {
    await edit.recordChange(
      'restaurant.update',
      `${before.name}: ${description}`,
    );
  }
  return after;
}
