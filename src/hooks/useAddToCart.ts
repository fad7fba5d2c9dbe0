import { useCallback } from 'react';
import type { OrderLine } from '../../core/api/orders';
import type { Restaurant } from '../../core/api/restaurants';
import { MAX_ORDER_LINES } from '../../core/limits';
import { requestConfirmation } from '../components/ConfirmDialog';
import { showFlash } from '../components/FlashMessageHost';
import { useServices } from '../context/ServicesContext';
import { appendLine, setCartLines, useCartStore } from '../store/cartStore';
import { announceMessage } from './useAnnouncement';

function confirmReplacement(current: Restaurant, next: Restaurant) {
  return requestConfirmation({
    title: 'Replace your cart?',
    message: `Your cart has items from ${current.name}. Ordering from ${next.name} will remove them.`,
    confirmLabel: 'Replace cart',
    cancelLabel: 'Keep my cart',
  });
}

/**
 * Returns a function that adds lines to the cart and resolves to whether it did.
 * It asks before discarding another restaurant's lines. With `replace`, it also
 * discards this restaurant's lines.
 */
export function useAddToCart() {
  const services = useServices();
  return useCallback(
    async (
      restaurant: Restaurant,
      addedLines: OrderLine[],
      { replace = false } = {},
    ): Promise<boolean> => {
      const cart = useCartStore.getState();
      const isSameRestaurant = cart.restaurant?.id === restaurant.id;
      if (
        cart.restaurant &&
        !isSameRestaurant &&
        !(await confirmReplacement(cart.restaurant, restaurant))
      ) {
        return false;
      }

      let lines = isSameRestaurant && !replace ? cart.lines : [];
      for (const line of addedLines) {
        lines = appendLine(lines, { ...line, id: services.generateUuid() });
      }
      if (lines.length > MAX_ORDER_LINES) {
        showFlash(
          `Your cart can hold up to ${MAX_ORDER_LINES} different items.`,
          'error',
        );
        return false;
      }
      setCartLines(restaurant, lines);
      services.haptics.playEffect('impact');
      announceMessage('Added to your cart');
      return true;
    },
    [services],
  );
}
