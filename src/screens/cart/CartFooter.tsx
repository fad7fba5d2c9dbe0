import { useNavigation } from '@react-navigation/native';
import { MAX_ORDER_CENTS } from '../../../core/limits';
import { formatCents } from '../../../core/money';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ScreenFooter from '../../components/ScreenFooter';
import { useIsOffline } from '../../connection/connectionState';
import { useSession } from '../../context/SessionContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CartSummary } from '../../hooks/useCartSummary';
import { acceptCartPrices } from '../../store/cartStore';

interface CartFooterProps {
  cart: CartSummary;
  needsPickupTime: boolean;
  onSchedule(): void;
}

function findBlockingReason(
  cart: CartSummary,
  isOffline: boolean,
): string | null {
  if (isOffline) {
    return 'You need a connection to pay. Your cart is saved.';
  }
  if (!cart.restaurant.acceptingOrders) {
    return 'Not taking orders right now. Your cart is saved.';
  }
  if (cart.hasLineProblems) {
    return 'Edit or remove the flagged items to continue.';
  }
  if (cart.totals.totalCents > MAX_ORDER_CENTS) {
    return `An order can total up to ${formatCents(MAX_ORDER_CENTS)}.`;
  }
  return null;
}

export default function CartFooter({
  cart,
  needsPickupTime,
  onSchedule,
}: CartFooterProps) {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const blockingReason = findBlockingReason(cart, useIsOffline());
  useAnnouncement(blockingReason);

  function openCheckout() {
    acceptCartPrices(cart.lines);
    if (isSignedIn) {
      navigation.navigate('Checkout', undefined, { pop: true });
    } else {
      navigation.navigate('SignIn', { next: 'Checkout' });
    }
  }

  return (
    <ScreenFooter>
      {blockingReason !== null && (
        <AppText
          role="status"
          variant="caption"
          color="errorText"
          align="center"
        >
          {blockingReason}
        </AppText>
      )}
      {needsPickupTime && blockingReason === null ? (
        <Button
          icon="time-outline"
          label="Choose a pickup time"
          onPress={onSchedule}
        />
      ) : (
        <Button
          label="Review and pay"
          detail={formatCents(cart.totals.totalCents)}
          disabled={blockingReason !== null}
          onPress={openCheckout}
        />
      )}
    </ScreenFooter>
  );
}
