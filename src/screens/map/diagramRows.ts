import type { Restaurant } from '../../../core/api/restaurants';

export type DiagramRow = { key: string } & (
  | { type: 'terminal'; name: string }
  | { type: 'security'; isLast: boolean }
  | { type: 'restaurant'; restaurant: Restaurant; isLast: boolean }
);

/** Pads numbers so that gate 9 sorts before gate 10. */
function getGateSortKey({ gateNear }: Restaurant): string {
  return gateNear.replace(/\d+/g, digits => digits.padStart(4, '0'));
}

/** Each terminal's stops in walking order: the entrance, counters before security, security, then counters by gate. */
export function buildDiagramRows(
  terminals: string[],
  restaurants: Restaurant[],
): DiagramRow[] {
  const sortedRestaurants = [...restaurants].sort((a, b) =>
    getGateSortKey(a).localeCompare(getGateSortKey(b)),
  );
  return terminals.flatMap((name): DiagramRow[] => {
    const stops = sortedRestaurants.filter(({ terminal }) => terminal === name);
    const landside = stops.filter(
      stop => stop.pickupZone === 'before_security',
    );
    const airside = stops.filter(stop => stop.pickupZone === 'after_security');
    const createRow = (restaurant: Restaurant): DiagramRow => ({
      type: 'restaurant',
      key: restaurant.id,
      restaurant,
      isLast: restaurant === airside[airside.length - 1],
    });
    return stops.length === 0
      ? []
      : [
          { type: 'terminal', key: `terminal:${name}`, name },
          ...landside.map(createRow),
          {
            type: 'security',
            key: `security:${name}`,
            isLast: airside.length === 0,
          },
          ...airside.map(createRow),
        ];
  });
}
