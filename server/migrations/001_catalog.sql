-- Every change to an airport, a restaurant or its menu gives that row a higher version.
CREATE SEQUENCE catalog_version;

-- The words of `content` in lower case, without accents, apostrophes or punctuation.
CREATE FUNCTION build_search_vector(content text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT to_tsvector('simple', regexp_replace(
    regexp_replace(normalize(content, NFKD), '[\u0300-\u036f\u2019'']', '', 'g'),
    '[[:punct:]\u2010-\u2027]', ' ', 'g'
  ))
$$;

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
  plan_version integer,
  version bigint NOT NULL DEFAULT nextval('catalog_version')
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
  listed boolean NOT NULL DEFAULT true CHECK (listed OR NOT accepting_orders),
  tax_rate_millionths integer NOT NULL CHECK (tax_rate_millionths >= 0),
  version bigint NOT NULL DEFAULT nextval('catalog_version'),
  search_vector tsvector NOT NULL GENERATED ALWAYS AS (
    setweight(build_search_vector(name), 'A') || setweight(build_search_vector(cuisine), 'B')
  ) STORED
);
CREATE INDEX restaurants_airport ON restaurants (airport_id);
CREATE INDEX restaurants_name ON restaurants (name, id);

CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_restaurant_id uuid REFERENCES restaurants,
  -- Past orders show the cover they were placed under, so a former cover is never deleted.
  used_as_cover boolean NOT NULL DEFAULT false,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX images_uploader ON images (uploader_restaurant_id);
ALTER TABLE restaurants ADD FOREIGN KEY (image_id) REFERENCES images;

CREATE TABLE image_variants (
  image_id uuid NOT NULL REFERENCES images ON DELETE CASCADE,
  max_width integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (image_id, max_width)
);

CREATE TABLE menu_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  category text NOT NULL,
  position integer NOT NULL DEFAULT 0,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  image_id uuid REFERENCES images,
  sold_out boolean NOT NULL DEFAULT false,
  modifier_groups jsonb NOT NULL DEFAULT '[]',
  dietary_tags text[] NOT NULL DEFAULT '{}',
  allergens text[],
  search_vector tsvector NOT NULL GENERATED ALWAYS AS (
    setweight(build_search_vector(name), 'A')
      || setweight(build_search_vector(category), 'B')
      || build_search_vector(description)
  ) STORED
);
CREATE INDEX menu_items_restaurant ON menu_items (restaurant_id);
CREATE INDEX menu_items_image ON menu_items (image_id) WHERE image_id IS NOT NULL;

CREATE FUNCTION assign_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := nextval('catalog_version');
  RETURN NEW;
END $$;
CREATE TRIGGER assign_version BEFORE UPDATE ON airports
  FOR EACH ROW EXECUTE FUNCTION assign_catalog_version();
CREATE TRIGGER assign_version BEFORE UPDATE ON restaurants
  FOR EACH ROW EXECUTE FUNCTION assign_catalog_version();

CREATE FUNCTION publish_airport_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A restaurant's API shape repeats these three fields.
  IF (OLD.code, OLD.name, OLD.timezone) <> (NEW.code, NEW.name, NEW.timezone) THEN
    UPDATE restaurants SET version = DEFAULT WHERE airport_id = NEW.id;
  END IF;
  PERFORM pg_notify('catalog_changed', json_build_object(
    'airportId', coalesce(NEW.id, OLD.id),
    'restaurantId', NULL
  )::text);
  RETURN NULL;
END $$;
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON airports
  FOR EACH ROW EXECUTE FUNCTION publish_airport_change();

CREATE FUNCTION publish_restaurant_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('catalog_changed', json_build_object(
    'airportId', coalesce(NEW.airport_id, OLD.airport_id),
    'restaurantId', coalesce(NEW.id, OLD.id)
  )::text);
  RETURN NULL;
END $$;
CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON restaurants
  FOR EACH ROW EXECUTE FUNCTION publish_restaurant_change();

-- Once per statement, so an import updates its restaurant once and not once per item.
CREATE FUNCTION propagate_menu_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE restaurants SET version = DEFAULT
  WHERE id IN (SELECT restaurant_id FROM changed_items);
  RETURN NULL;
END $$;
CREATE TRIGGER propagate_insert AFTER INSERT ON menu_items REFERENCING NEW TABLE AS changed_items
  FOR EACH STATEMENT EXECUTE FUNCTION propagate_menu_change();
CREATE TRIGGER propagate_update AFTER UPDATE ON menu_items REFERENCING NEW TABLE AS changed_items
  FOR EACH STATEMENT EXECUTE FUNCTION propagate_menu_change();
CREATE TRIGGER propagate_delete AFTER DELETE ON menu_items REFERENCING OLD TABLE AS changed_items
  FOR EACH STATEMENT EXECUTE FUNCTION propagate_menu_change();
