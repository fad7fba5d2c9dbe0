import { useState } from 'react';
import type { Restaurant } from '../../../core/api/restaurants';
import { formatDayAndTime, formatZoneLabel } from '../../../core/time';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { getNow } from '../../connection/serverClock';
import { usePickupOptions } from '../../hooks/usePickupOptions';
import { useIsPickupTooLate } from '../../wayfinding/useIsPickupTooLate';
import SlotPicker from './SlotPicker';

/** Pickup times are ISO 8601 instants. */
interface PickupTimeFormProps {
  title: string;
  restaurant: Restaurant;
  initialPickupAt: string | null;
  errorMessage?: string | null;
  isSaving?: boolean;
  isDisabled?: boolean;
  onConfirm(pickupAt: string): void;
  /** Offers ASAP while it is available. */
  onSelectAsap?(): void;
}

export default function PickupTimeForm({
  title,
  restaurant,
  initialPickupAt,
  errorMessage,
  isSaving,
  isDisabled,
  onConfirm,
  onSelectAsap,
}: PickupTimeFormProps) {
  const { timezone, airportCode } = restaurant;
  const { asap, slots } = usePickupOptions(restaurant);
  const isTooLate = useIsPickupTooLate(restaurant);
  const [pressedSlot, setPressedSlot] = useState<number | null>(null);
  const selection =
    pressedSlot ?? (initialPickupAt ? Date.parse(initialPickupAt) : null);
  // A slot can pass or fill up while it is selected.
  const selectedSlot = slots.find(slot => slot === selection) ?? null;
  const zoneLabel = formatZoneLabel(selectedSlot ?? getNow(), timezone);

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={`${airportCode} local time (${zoneLabel})`}
          trailing={
            onSelectAsap &&
            asap.ok && (
              <Button
                label="ASAP"
                aria-label="ASAP instead"
                icon="flash-outline"
                variant="text"
                size="small"
                onPress={onSelectAsap}
              />
            )
          }
        />
      }
      footer={
        slots.length > 0 && (
          <ScreenFooter>
            {errorMessage ? (
              <Notice tone="error" message={errorMessage} />
            ) : null}
            {selectedSlot !== null && isTooLate(selectedSlot) && (
              <Notice
                tone="warning"
                message="This time is too late for your flight."
              />
            )}
            {selectedSlot === null ? (
              <Button disabled label="Choose a time" />
            ) : (
              <>
                <AppText role="status" variant="label" align="center">
                  {formatDayAndTime(selectedSlot, timezone)}
                </AppText>
                <Button
                  label="Confirm pickup time"
                  loading={isSaving}
                  disabled={isDisabled}
                  onPress={() =>
                    onConfirm(new Date(selectedSlot).toISOString())
                  }
                />
              </>
            )}
          </ScreenFooter>
        )
      }
    >
      <SlotPicker
        timezone={timezone}
        slots={slots}
        selectedSlot={selectedSlot}
        isTooLate={isTooLate}
        onSelect={setPressedSlot}
      />
    </Screen>
  );
}
