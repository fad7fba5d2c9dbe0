import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_COUPON_CODE_LENGTH } from '../../../core/limits';
import { getErrorMessage } from '../../api/ApiError';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { announceMessage } from '../../hooks/useAnnouncement';
import type { CartSummary } from '../../hooks/useCartSummary';
import { setCartCoupon } from '../../store/cartStore';
import AppliedCouponNotice from './AppliedCouponNotice';

const REMOVE_ACTION = {
  label: 'Remove coupon',
  onPress: () => setCartCoupon(null),
};

function CouponForm({ cart }: { cart: CartSummary }) {
  const { api, haptics } = useServices();
  const [text, setText] = useState('');
  const code = text.trim();
  const validation = useMutation({
    mutationFn: () =>
      api.coupons.validateCoupon({
        code,
        restaurantId: cart.restaurant.id,
        subtotalCents: cart.totals.subtotalCents,
      }),
    onSuccess({ coupon }) {
      haptics.playEffect('success');
      setCartCoupon(coupon);
      announceMessage(`${coupon.code} applied`);
    },
    onError: () => haptics.playEffect('error'),
  });

  function applyCoupon() {
    if (code !== '') {
      validation.mutate();
    }
  }

  return (
    <TextField
      label="Coupon code"
      placeholder="Enter a code"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MAX_COUPON_CODE_LENGTH}
      value={text}
      error={validation.error && getErrorMessage(validation.error)}
      onChangeText={newText => {
        setText(newText);
        validation.reset();
      }}
      onSubmitEditing={applyCoupon}
      trailing={
        <Button
          variant="secondary"
          label="Apply"
          disabled={code === ''}
          loading={validation.isPending}
          onPress={applyCoupon}
        />
      }
    />
  );
}

export default function CouponCard({ cart }: { cart: CartSummary }) {
  const { coupon, couponError, totals } = cart;
  if (!coupon) {
    return (
      <Card>
        <CouponForm cart={cart} />
      </Card>
    );
  }
  if (couponError) {
    return (
      <Notice
        tone="warning"
        title="Coupon not applied"
        message={couponError.message}
        action={REMOVE_ACTION}
      />
    );
  }
  return (
    <AppliedCouponNotice
      code={coupon.code}
      discountCents={totals.discountCents}
      action={REMOVE_ACTION}
    />
  );
}
