CREATE TABLE airports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE CHECK (code ~ '^[A-Z]{3}$'),
  name text NOT NULL,
  city text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  timezone text NOT NULL,
  indoor_map_available boolean NOT NULL DEFAULT false,
  terminals text[] NOT NULL,
  plan_version integer
);

CREATE TABLE restaurants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  airport_id uuid NOT NULL REFERENCES airports,
  name text NOT NULL,
  cuisine text NOT NULL,
  image_id uuid,
  terminal text NOT NULL,
  gate_near text NOT NULL DEFAULT '',
  floor integer NOT NULL DEFAULT 1,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  pin_placed boolean NOT NULL DEFAULT false,
  hours jsonb NOT NULL DEFAULT '[]',
  closed_dates text[] NOT NULL DEFAULT '{}',
  prep_minutes integer NOT NULL DEFAULT 15,
  extra_prep_minutes integer NOT NULL DEFAULT 0,
  slot_order_limit integer,
  pickup_point text NOT NULL,
  pickup_zone text NOT NULL CHECK (pickup_zone IN ('before_security', 'after_security')),
  accepting_orders boolean NOT NULL DEFAULT true,
  tax_rate_millionths integer NOT NULL CHECK (tax_rate_millionths >= 0)
);
CREATE INDEX restaurants_airport ON restaurants (airport_id);

CREATE TABLE menu_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  category text NOT NULL,
  position integer NOT NULL DEFAULT 0,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  image_id uuid,
  sold_out boolean NOT NULL DEFAULT false,
  modifier_groups jsonb NOT NULL DEFAULT '[]',
  dietary_tags text[] NOT NULL DEFAULT '{}',
  allergens text[]
);
CREATE INDEX menu_items_restaurant ON menu_items (restaurant_id);
