import { type Coupon, couponSchema } from '../../../../core/api/coupons';
import type { CouponListing } from '../../../../core/api/operator';
import { describeDiscount } from '../../../../core/couponText';
import { formatCents } from '../../../../core/money';
import { formatCount } from '../../../../core/text';
import { formatDateTime } from '../../../../core/time';
import { useSaveCoupon } from '../../api/coupons';
import { getNow } from '../../api/serverClock';
import Badge from '../../components/Badge';
import type { TableColumn } from '../../components/DataTable';
import Switch from '../../components/Switch';
import { showErrorToast } from '../../components/toasts';
import { getLocalTimezone } from '../../shell/localTimezone';

function ActiveSwitch({ coupon }: { coupon: Coupon }) {
  const saving = useSaveCoupon('replace');
  const isActive = saving.isPending ? saving.variables.active : coupon.active;
  return (
    <Switch
      label={isActive ? 'Active' : 'Off'}
      aria-label={`${coupon.code} active`}
      isChecked={isActive}
      onChange={active =>
        saving.mutate(
          { ...couponSchema.parse(coupon), active },
          { onError: showErrorToast },
        )
      }
    />
  );
}

function describeScope({
  restaurantIds,
  restaurants,
}: CouponListing): string | undefined {
  if (!restaurantIds) {
    return 'Every restaurant';
  }
  return restaurants.length === 1
    ? restaurants[0]?.name
    : formatCount(restaurants.length, 'restaurant');
}

export const COUPON_COLUMNS: TableColumn<CouponListing>[] = [
  {
    header: 'Coupon',
    width: '26%',
    renderCell: ({ code, description }) => (
      <>
        <strong>{code}</strong>
        <small>{description}</small>
      </>
    ),
  },
  {
    header: 'Discount',
    width: '12%',
    renderCell: coupon => (
      <>
        {describeDiscount(coupon)}
        {coupon.minSubtotalCents > 0 && (
          <small>From&nbsp;{formatCents(coupon.minSubtotalCents)}</small>
        )}
      </>
    ),
  },
  {
    header: 'Valid at',
    width: '15%',
    renderCell: coupon => (
      <>
        {describeScope(coupon)}
        {coupon.firstOrderOnly && <small>First order only</small>}
      </>
    ),
  },
  {
    header: 'Expires',
    renderCell: ({ expiresAt }) =>
      formatDateTime(expiresAt, getLocalTimezone()),
  },
  {
    header: 'Status',
    renderCell: coupon =>
      getNow() < Date.parse(coupon.expiresAt) ? (
        <ActiveSwitch coupon={coupon} />
      ) : (
        <Badge>Expired</Badge>
      ),
  },
];
