CREATE TABLE staff_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('operator', 'manager', 'crew')),
  restaurant_id uuid REFERENCES restaurants,
  CHECK ((role = 'operator') = (restaurant_id IS NULL)),
  UNIQUE (user_id, restaurant_id)
);
CREATE UNIQUE INDEX staff_members_operator ON staff_members (user_id) WHERE role = 'operator';
CREATE INDEX staff_members_restaurant ON staff_members (restaurant_id);

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  actor_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Distinguishes the server's own changes from those of a deleted account.
  is_automatic boolean NOT NULL DEFAULT false,
  -- A reference rather than text in `summary`, so that deleting the account removes the address.
  subject_user_id uuid REFERENCES users ON DELETE SET NULL,
  restaurant_id uuid REFERENCES restaurants,
  action text NOT NULL,
  summary text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX audit_events_restaurant ON audit_events (restaurant_id, id);
CREATE INDEX audit_events_actor ON audit_events (actor_user_id);
-- Order events outnumber all others, which would otherwise be slow to list by themselves.
CREATE INDEX audit_events_without_orders ON audit_events (id) WHERE action NOT LIKE 'order.%';
CREATE INDEX audit_events_restaurant_without_orders ON audit_events (restaurant_id, id)
  WHERE action NOT LIKE 'order.%';
CREATE INDEX audit_events_subject ON audit_events (subject_user_id) WHERE subject_user_id IS NOT NULL;

CREATE TABLE coupons (
  code text PRIMARY KEY,
  description text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('percent', 'fixed')),
  value integer NOT NULL CHECK (value > 0),
  min_subtotal_cents integer NOT NULL DEFAULT 0,
  first_order_only boolean NOT NULL DEFAULT false,
  restaurant_ids uuid[],
  expires_at timestamptz NOT NULL,
  active boolean NOT NULL DEFAULT true
);
