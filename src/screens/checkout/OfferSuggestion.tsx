import { evaluateCoupon } from '../../../core/coupons';
import { formatCents } from '../../../core/money';
import Notice from '../../components/Notice';
import { useNow } from '../../connection/serverClock';
import { announceMessage } from '../../hooks/useAnnouncement';
import type { CartSummary } from '../../hooks/useCartSummary';
import { useOffers } from '../../queries/offers';
import { setCartCoupon } from '../../store/cartStore';

/** Suggests the listed offer with the largest discount on this cart. */
export default function OfferSuggestion({ cart }: { cart: CartSummary }) {
  const { restaurant, totals } = cart;
  const coupons = useOffers(restaurant.airportId).data ?? [];
  const now = useNow();

  const [bestOffer] = coupons
    .flatMap(coupon => {
      const discount = evaluateCoupon(coupon, {
        now,
        restaurantId: restaurant.id,
        subtotalCents: totals.subtotalCents,
        // The server lists a first-order coupon only while the user can use it.
        firstOrderUsed: false,
        firstOrderReserved: false,
      });
      return discount.ok ? { coupon, discountCents: discount.value } : [];
    })
    .sort((a, b) => b.discountCents - a.discountCents);
  if (!bestOffer?.discountCents) {
    return null;
  }

  const { coupon, discountCents } = bestOffer;
  return (
    <Notice
      tone="success"
      icon="pricetag"
      message={`You can save ${formatCents(discountCents)} on this order.`}
      action={{
        label: `Use ${coupon.code}`,
        onPress() {
          setCartCoupon(coupon);
          announceMessage(`${coupon.code} applied`);
        },
      }}
    />
  );
}
