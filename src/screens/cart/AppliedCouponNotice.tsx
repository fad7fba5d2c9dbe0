import type { ComponentProps } from 'react';
import { formatCents } from '../../../core/money';
import Notice from '../../components/Notice';

interface AppliedCouponNoticeProps {
  code: string;
  discountCents: number;
  action?: ComponentProps<typeof Notice>['action'];
}

export default function AppliedCouponNotice({
  code,
  discountCents,
  action,
}: AppliedCouponNoticeProps) {
  return (
    <Notice
      tone="success"
      title={`${code} applied`}
      message={`You save ${formatCents(discountCents)} on this order.`}
      action={action}
    />
  );
}
