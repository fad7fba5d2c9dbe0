CREATE TABLE payment_methods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  label text NOT NULL,
  last4 text,
  vault_token text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX payment_methods_user ON payment_methods (user_id, created_at);

-- Stops a late or repeated webhook from restoring a removed method.
CREATE TABLE removed_vault_tokens (
  token_hash bytea PRIMARY KEY
);

CREATE TABLE payment_sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  amount_cents integer NOT NULL,
  save_method boolean NOT NULL,
  processor_reference text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX payment_sessions_user ON payment_sessions (user_id);

-- A refund or chargeback webhook names only the capture.
CREATE INDEX payments_capture ON payments (capture_id) WHERE capture_id IS NOT NULL;
