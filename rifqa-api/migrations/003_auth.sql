-- Deleting a row signs that installation out on its next request.
CREATE TABLE sessions (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  person_id uuid NOT NULL,
  install_id text,
  is_held boolean NOT NULL DEFAULT false,
  -- True once the person signed in again on the same installation.
  is_superseded boolean NOT NULL DEFAULT false,
  -- The generation of the newest refresh token, and of the token that it was exchanged for.
  refresh_generation integer NOT NULL DEFAULT 0,
  previous_generation integer,
  refreshed_at timestamptz,
  created_at timestamptz NOT NULL,
  last_active_at timestamptz GENERATED ALWAYS AS (coalesce(refreshed_at, created_at)) STORED,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, person_id) REFERENCES people
);
CREATE INDEX sessions_by_person ON sessions (association_id, person_id);
CREATE INDEX sessions_held ON sessions (association_id) WHERE is_held;

-- Sign-in precedes knowing the association, so this table has no association_id.
CREATE TABLE attempt_counters (
  -- The limit's name and the SHA-256 of its subject (an installation, address, email or person).
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  -- The end of the counting window or, once attempt_count reaches the limit, of the lockout.
  expires_at timestamptz NOT NULL
);

-- Set while an admin has been invited and has not chosen a password.
ALTER TABLE people ADD invited_at timestamptz;
