import type { Restaurant } from './api/restaurants';
import { findCurrentInterval, listOpenIntervals, type Schedule } from './hours';
import { createFailure, createSuccess, type Result } from './result';
import { DAY_MS, MINUTE_MS } from './time';

export const SLOT_MS = 15 * MINUTE_MS;
export const MAX_DAYS_AHEAD = 7;
export const ACCEPT_TIMEOUT_MS = 10 * MINUTE_MS;

type PickupErrorCode = 'asap_unavailable' | 'slot_passed' | 'slot_unavailable';

type PrepTime = Pick<Restaurant, 'prepMinutes' | 'extraPrepMinutes'>;
export type PickupRules = Schedule & PrepTime;

export function getPrepMinutes(restaurant: PrepTime): number {
  return restaurant.prepMinutes + restaurant.extraPrepMinutes;
}

/** Every UTC offset in use is a multiple of 15 minutes, so UTC quarter hours are the airport's too. */
export function getQuarterHourStart(epochMs: number): number {
  return Math.floor(epochMs / SLOT_MS) * SLOT_MS;
}

/** Each opening period offers opening + prep time, then quarter hours up to and including closing. */
export function listPickupSlots(
  restaurant: PickupRules,
  now: number,
): number[] {
  const prepMs = getPrepMinutes(restaurant) * MINUTE_MS;
  const horizon = now + MAX_DAYS_AHEAD * DAY_MS;
  const slots: number[] = [];
  for (const { opensAt, closesAt } of listOpenIntervals(
    restaurant,
    now,
    horizon,
  )) {
    const firstSlot =
      opensAt >= now
        ? opensAt + prepMs
        : Math.ceil((now + prepMs) / SLOT_MS) * SLOT_MS;
    const lastSlot = Math.min(closesAt, horizon);
    for (
      let slot = firstSlot;
      slot <= lastSlot;
      slot = getQuarterHourStart(slot) + SLOT_MS
    ) {
      slots.push(slot);
    }
  }
  return slots;
}

/** Returns the pickup time of an ASAP order placed at `now`. */
export function resolveAsapPickup(
  restaurant: PickupRules,
  now: number,
): Result<number, PickupErrorCode> {
  const interval = findCurrentInterval(restaurant, now);
  if (!interval) {
    return createFailure(
      'asap_unavailable',
      'The restaurant is closed right now. Choose a pickup time.',
    );
  }
  const pickupAt = now + getPrepMinutes(restaurant) * MINUTE_MS;
  if (pickupAt > interval.closesAt) {
    return createFailure(
      'asap_unavailable',
      'The restaurant closes before this order could be ready. Choose a pickup time.',
    );
  }
  return createSuccess(pickupAt);
}

export function resolveScheduledPickup(
  restaurant: PickupRules,
  pickupAt: number,
  now: number,
): Result<number, PickupErrorCode> {
  if (pickupAt < now + getPrepMinutes(restaurant) * MINUTE_MS) {
    return createFailure(
      'slot_passed',
      'It is too late for that pickup time. Choose another.',
    );
  }
  if (!listPickupSlots(restaurant, now).includes(pickupAt)) {
    return createFailure(
      'slot_unavailable',
      `That pickup time is not available. Choose a slot within opening hours, up to ${MAX_DAYS_AHEAD} days ahead.`,
    );
  }
  return createSuccess(pickupAt);
}

/** The timeout of an order placed while the restaurant is closed starts at the next opening. */
export function calculateAcceptDeadline(
  schedule: Schedule,
  now: number,
): number {
  if (findCurrentInterval(schedule, now)) {
    return now + ACCEPT_TIMEOUT_MS;
  }
  const [nextInterval] = listOpenIntervals(
    schedule,
    now,
    now + MAX_DAYS_AHEAD * DAY_MS,
  );
  return (nextInterval?.opensAt ?? now) + ACCEPT_TIMEOUT_MS;
}
