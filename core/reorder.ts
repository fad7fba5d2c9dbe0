import type { MenuItem } from './api/menus';
import type { Order, OrderLine } from './api/orders';
import { buildOrderLine, type LineErrorCode } from './orderLines';
import {
  getQuarterHourStart,
  listPickupSlots,
  resolveAsapPickup,
  type PickupRules,
} from './pickup';
import type { RuleViolation } from './result';
import { convertToWallTime, DAY_MS } from './time';

export interface ReorderPlan {
  /** At current prices. */
  lines: OrderLine[];
  /** One user-facing sentence for each item that was left out. */
  droppedMessages: string[];
  hasPriceChanges: boolean;
}

function describeDroppedLine(
  line: OrderLine,
  violation: RuleViolation<LineErrorCode>,
): string {
  switch (violation.code) {
    case 'item_unavailable':
      return `${line.name} is no longer on the menu.`;
    case 'invalid_selection':
      return `The choices for ${line.name} have changed. Add it from the menu.`;
    default:
      return violation.message;
  }
}

/** Reprices past lines against the current menu. A line is kept exactly as ordered or dropped, never altered. */
export function planReorder(
  pastLines: readonly OrderLine[],
  menuItems: readonly MenuItem[],
): ReorderPlan {
  const itemsById = new Map(menuItems.map(item => [item.id, item]));
  const lines: OrderLine[] = [];
  const droppedMessages = new Set<string>();
  let hasPriceChanges = false;

  for (const pastLine of pastLines) {
    const result = buildOrderLine(itemsById.get(pastLine.itemId), pastLine);
    if (result.ok) {
      lines.push(result.value);
      hasPriceChanges ||= result.value.unitCents !== pastLine.unitCents;
    } else {
      droppedMessages.add(describeDroppedLine(pastLine, result.error));
    }
  }
  return { lines, droppedMessages: [...droppedMessages], hasPriceChanges };
}

/**
 * The pickup for a repeat of `order`, as an ISO instant: the next slot at the
 * same local time of day. Null means ASAP, which an ASAP order keeps while it
 * is available, and which is also the result when no slot matches.
 */
export function suggestReorderPickup(
  order: Pick<Order, 'pickupType' | 'pickupAt'>,
  restaurant: PickupRules,
  now: number,
): string | null {
  if (order.pickupType === 'asap' && resolveAsapPickup(restaurant, now).ok) {
    return null;
  }
  const getQuarterHourOfDay = (epochMs: number) =>
    getQuarterHourStart(convertToWallTime(epochMs, restaurant.timezone)) %
    DAY_MS;
  const pastQuarterHour = getQuarterHourOfDay(Date.parse(order.pickupAt));
  const slot = listPickupSlots(restaurant, now).find(
    candidate => getQuarterHourOfDay(candidate) === pastQuarterHour,
  );
  return slot === undefined ? null : new Date(slot).toISOString();
}

/** Equal for two lists with the same items, options, quantities and notes, in any order. */
export function getLinesSignature(lines: readonly OrderLine[]): string {
  return lines
    .map(line =>
      JSON.stringify([line.itemId, line.optionIds, line.quantity, line.note]),
    )
    .sort()
    .join();
}

/** The newest of each distinct order that the kitchen completed. `pastOrders` is newest first. */
export function listRepeatableOrders(pastOrders: readonly Order[]): Order[] {
  const ordersBySignature = new Map<string, Order>();
  for (const order of pastOrders) {
    const signature = getLinesSignature(order.lines);
    const isCompleted =
      order.status === 'collected' || order.status === 'ready';
    if (isCompleted && !ordersBySignature.has(signature)) {
      ordersBySignature.set(signature, order);
    }
  }
  return [...ordersBySignature.values()];
}
