CREATE TABLE orders (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  request_hash text,
  customer_name text,
  customer_phone text,
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  restaurant jsonb NOT NULL,
  lines jsonb NOT NULL,
  note text,
  pickup_type text NOT NULL,
  pickup_at timestamptz NOT NULL,
  prep_minutes integer NOT NULL,
  ready_estimate_at timestamptz NOT NULL,
  accept_deadline_at timestamptz NOT NULL,
  status text NOT NULL,
  requested_status text,
  status_reason text,
  failure_code text,
  status_history jsonb NOT NULL DEFAULT '[]',
  subtotal_cents integer NOT NULL,
  discount_cents integer NOT NULL,
  tax_rate_millionths integer NOT NULL,
  tax_cents integer NOT NULL,
  total_cents integer NOT NULL CHECK (total_cents = subtotal_cents - discount_cents + tax_cents),
  coupon_code text,
  has_first_order_coupon boolean NOT NULL DEFAULT false,
  pickup_code text NOT NULL,
  created_at timestamptz NOT NULL,
  accepted_at timestamptz,
  ready_at timestamptz,
  ready_notified_at timestamptz,
  version integer NOT NULL DEFAULT 1
);
CREATE UNIQUE INDEX orders_idempotency_key ON orders (user_id, idempotency_key);
CREATE UNIQUE INDEX orders_open_pickup_code ON orders (restaurant_id, pickup_code)
  WHERE status IN ('pending', 'placed', 'accepted', 'preparing', 'ready');
-- The reservation of a first-order coupon. An order that ends before acceptance leaves the index.
CREATE UNIQUE INDEX orders_first_order_coupon ON orders (user_id)
  WHERE has_first_order_coupon AND (status IN ('pending', 'placed') OR accepted_at IS NOT NULL);
CREATE INDEX orders_user_history ON orders (user_id, created_at, id);
CREATE INDEX orders_user_status ON orders (user_id, status, created_at);
CREATE INDEX orders_restaurant_status ON orders (restaurant_id, status, pickup_at);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  type text NOT NULL,
  label text NOT NULL,
  last4 text,
  amount_cents integer NOT NULL,
  state text NOT NULL,
  processor_reference text CONSTRAINT payments_processor_reference UNIQUE,
  vault_token text,
  authorization_id text,
  capture_id text,
  captured_at timestamptz,
  refunded_at timestamptz,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz,
  lease_id uuid,
  attention_reason text
);
CREATE INDEX payments_needing_attention ON payments (order_id) WHERE attention_reason IS NOT NULL;

-- Orders that timed out since the restaurant last answered one.
CREATE TABLE missed_order_counts (
  restaurant_id uuid PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE,
  missed_count integer NOT NULL
);
