import { useEffect, useRef } from 'react';
import { useClock } from '../hooks/useClock';
import { getStartTime, isScheduledAndUnstarted } from './boardColumns';
import { playSound, type SoundName, useIsSoundOn } from './sound';
import { useKitchen } from './useKitchen';

function useSoundLoop(name: SoundName, isActive: boolean): void {
  const isAudible = useIsSoundOn() && isActive;
  useEffect(
    () => (isAudible ? playSound(name, { loop: true }) : undefined),
    [name, isAudible],
  );
}

/** Plays once whenever `items` gains an element. */
function useChimeOnNewItem(items: unknown[]): void {
  const isSoundOn = useIsSoundOn();
  const previousItemsRef = useRef(items);
  useEffect(() => {
    if (
      isSoundOn &&
      items.some(item => !previousItemsRef.current.includes(item))
    ) {
      playSound('orderChange');
    }
    previousItemsRef.current = items;
  }, [items, isSoundOn]);
}

interface KitchenSoundState {
  hasNewOrders: boolean;
  isConnectionLost: boolean;
}

export function useKitchenSounds({
  hasNewOrders,
  isConnectionLost,
}: KitchenSoundState): void {
  const now = useClock(time => time);
  const ordersById = useKitchen(state => state.ordersById);
  const dueOrderIds = [...ordersById.values()]
    .filter(
      order => isScheduledAndUnstarted(order) && now >= getStartTime(order),
    )
    .map(order => order.id);

  useSoundLoop('newOrder', hasNewOrders);
  useSoundLoop('connectionLost', isConnectionLost);
  useChimeOnNewItem(useKitchen(state => state.announcements));
  useChimeOnNewItem(dueOrderIds);
}
