-- Versions are never reused, so an overlay's URL can be cached forever.
CREATE TABLE airport_plans (
  version integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  airport_id uuid NOT NULL UNIQUE REFERENCES airports,
  -- The uploaded GeoJSON, from which a later release can compile the plan again.
  source text NOT NULL,
  plan json NOT NULL
);

CREATE TABLE plan_overlays (
  plan_version integer NOT NULL REFERENCES airport_plans ON DELETE CASCADE,
  level integer NOT NULL,
  png bytea NOT NULL,
  PRIMARY KEY (plan_version, level)
);
