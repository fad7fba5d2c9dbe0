-- In the order that a checkout locks them, so that servers still running the previous release do not deadlock with this.
LOCK TABLE orders, payments, restaurants;

-- What staff search a restaurant by: without accents or apostrophes, and with ASCII letters in lower case.
ALTER TABLE restaurants ADD search_text text NOT NULL GENERATED ALWAYS AS (
  lower(normalize(regexp_replace(
    normalize(name || ' ' || cuisine || ' ' || terminal, NFD), '[\u0300-\u036f\u2019'']', '', 'g'
  ), NFC) COLLATE "C")
) STORED;
DROP INDEX restaurants_name;
CREATE INDEX restaurants_name ON restaurants (name, id) INCLUDE (airport_id, search_text);

-- These two include the columns of the payments CSV.
DROP INDEX orders_report_accepted;
CREATE INDEX orders_report_accepted ON orders (restaurant_id, accepted_at)
  INCLUDE (
    id, pickup_code, coupon_code, subtotal_cents, discount_cents, tax_cents, total_cents,
    accept_deadline_at, ready_at, pickup_type
  )
  WHERE accepted_at IS NOT NULL;

CREATE INDEX payments_report_charged ON payments (order_id) INCLUDE (type, capture_id)
  WHERE capture_id IS NOT NULL OR state = 'refunded';
