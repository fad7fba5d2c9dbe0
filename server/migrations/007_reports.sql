-- Each index includes every column that its report reads, so that no report scans the wide table rows.
CREATE INDEX orders_report_history ON orders (restaurant_id, created_at, id)
  INCLUDE (status, pickup_code, customer_name, customer_phone, coupon_code)
  WHERE status NOT IN ('pending', 'failed');

CREATE INDEX orders_report_accepted ON orders (restaurant_id, accepted_at)
  INCLUDE (subtotal_cents, discount_cents, tax_cents, total_cents, accept_deadline_at, ready_at, pickup_type)
  WHERE accepted_at IS NOT NULL;

CREATE INDEX orders_report_ended ON orders (restaurant_id, id)
  INCLUDE (subtotal_cents, discount_cents, tax_cents, total_cents, accepted_at)
  WHERE status IN ('cancelled', 'rejected', 'failed');

CREATE INDEX payments_report_refunds ON payments (coalesce(refunded_at, 'infinity'))
  INCLUDE (order_id, captured_at, refunded_at)
  WHERE state IN ('refunding', 'refunded');
