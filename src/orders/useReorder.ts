import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Menu } from '../../core/api/menus';
import type { Order } from '../../core/api/orders';
import { resolveAsapPickup } from '../../core/pickup';
import {
  getLinesSignature,
  planReorder,
  suggestReorderPickup,
  type ReorderPlan,
} from '../../core/reorder';
import { formatDayAndTime } from '../../core/time';
import { isOfflineError } from '../api/ApiError';
import { requestConfirmation } from '../components/ConfirmDialog';
import { showFlash } from '../components/FlashMessageHost';
import { showErrorFlash } from '../components/showErrorFlash';
import { useIsOffline } from '../connection/connectionState';
import { getNow } from '../connection/serverClock';
import { useServices } from '../context/ServicesContext';
import { useAddToCart } from '../hooks/useAddToCart';
import { createMenuQuery } from '../queries/catalog';
import {
  setCartNote,
  setCartNotice,
  setCartPickupAt,
  useCartStore,
} from '../store/cartStore';

function describePlanChanges(plan: ReorderPlan): string | null {
  const sentences = [...plan.droppedMessages];
  if (sentences.length > 0) {
    sentences.push('The rest of your order is in the cart.');
  }
  if (plan.hasPriceChanges) {
    sentences.push('Prices have changed since you last ordered.');
  }
  return sentences.join(' ') || null;
}

async function confirmCartOverwrite(plan: ReorderPlan): Promise<boolean> {
  const { lines } = useCartStore.getState();
  if (getLinesSignature(lines) === getLinesSignature(plan.lines)) {
    return true;
  }
  return requestConfirmation({
    title: 'Replace your cart?',
    message: 'Ordering this again will remove the items in your cart.',
    confirmLabel: 'Replace cart',
    cancelLabel: 'Keep my cart',
  });
}

/**
 * Copies a past order into the cart and opens `destination`. For Checkout the
 * order replaces the cart, and the Cart opens instead if anything needs review.
 */
export function useReorder(destination: 'Cart' | 'Checkout') {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { api } = useServices();
  const isOffline = useIsOffline();
  const addToCart = useAddToCart();

  async function loadCurrentMenu(restaurantId: string): Promise<Menu> {
    const menuQuery = createMenuQuery(api, restaurantId);
    // Offline, a cached menu is used without a request.
    const staleTime = isOffline ? 'static' : 0;
    try {
      return await queryClient.query({ ...menuQuery, staleTime });
    } catch (error) {
      const cachedMenu = queryClient.getQueryData(menuQuery.queryKey);
      if (cachedMenu && isOfflineError(error)) {
        return cachedMenu;
      }
      throw error;
    }
  }

  async function offerMenuInstead(restaurantId: string, plan: ReorderPlan) {
    const isConfirmed = await requestConfirmation({
      title: "This order isn't available",
      message: plan.droppedMessages.join(' '),
      confirmLabel: 'See the menu',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      navigation.navigate('Menu', { restaurantId });
    }
  }

  async function copyOrderToCart(order: Order): Promise<void> {
    const { restaurant, items } = await loadCurrentMenu(order.restaurantId);
    const plan = planReorder(order.lines, items);
    if (plan.lines.length === 0) {
      return offerMenuInstead(restaurant.id, plan);
    }

    const replace = destination === 'Checkout';
    const isSameRestaurant =
      useCartStore.getState().restaurant?.id === restaurant.id;
    // addToCart asks only before it replaces another restaurant's items.
    if (replace && isSameRestaurant && !(await confirmCartOverwrite(plan))) {
      return;
    }
    if (!(await addToCart(restaurant, plan.lines, { replace }))) {
      return;
    }
    const pickupAt = suggestReorderPickup(order, restaurant, getNow());
    if (replace || !isSameRestaurant) {
      setCartNote(order.note ?? '');
      setCartPickupAt(pickupAt);
    }
    // An Order again card shows this time before the tap; a Reorder button does not.
    if (pickupAt && !replace && !isSameRestaurant) {
      const time = formatDayAndTime(pickupAt, restaurant.timezone);
      showFlash(`Pickup is set for ${time}`, 'info');
    }
    const notice = describePlanChanges(plan);
    setCartNotice(notice);

    const hasPickup =
      pickupAt !== null || resolveAsapPickup(restaurant, getNow()).ok;
    navigation.navigate(notice === null && hasPickup ? destination : 'Cart');
  }

  return useMutation({ mutationFn: copyOrderToCart, onError: showErrorFlash });
}
