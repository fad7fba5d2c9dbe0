-- Both orders indexes include every column that their report reads, so neither visits the wide table rows.
CREATE INDEX orders_report_history ON orders (restaurant_id, created_at, id)
  INCLUDE (status, pickup_code, customer_name, customer_phone, coupon_code)
  WHERE status NOT IN ('pending', 'failed');

CREATE INDEX orders_report_sales ON orders (restaurant_id, accepted_at)
  INCLUDE (subtotal_cents, discount_cents, tax_cents, total_cents, accept_deadline_at, ready_at, pickup_type)
  WHERE accepted_at IS NOT NULL;

CREATE INDEX payments_report_refunds ON payments (refunded_at) INCLUDE (order_id)
  WHERE refunded_at IS NOT NULL;

CREATE INDEX payments_report_reversed_charges ON payments (captured_at) INCLUDE (order_id)
  WHERE state IN ('refunding', 'refunded');
