CREATE TABLE people (
  association_id uuid NOT NULL REFERENCES associations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('admin', 'supervisor', 'student', 'guest')),
  display_name text NOT NULL,
  -- normalizeSearchText(display_name)
  search_name text NOT NULL,
  email text,
  phone text,
  password_hash text,
  card_code_hash bytea UNIQUE,
  card_code_encrypted bytea,
  card_number text,
  card_status text NOT NULL DEFAULT 'active' CHECK (card_status IN ('active', 'revoked')),
  -- { model, colors }; null until the person saves one.
  avatar jsonb,
  withdrawn_abilities text[] NOT NULL DEFAULT '{}',
  guest_expires_at timestamptz,
  erased_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (association_id, id)
);
-- Partial, so that the planner cannot choose it for a lookup by id and scan the whole association.
CREATE UNIQUE INDEX people_card_number_unique ON people (association_id, card_number)
  WHERE card_number IS NOT NULL;
-- Sign-in takes no association, so an admin's email is unique across all of them.
CREATE UNIQUE INDEX people_admin_email_unique ON people (email) WHERE role = 'admin';

-- A student's or supervisor's team, committee and wallet in one season.
CREATE TABLE memberships (
  association_id uuid NOT NULL,
  season_id uuid NOT NULL,
  person_id uuid NOT NULL,
  team_id uuid,
  committee_id uuid,
  committee_role text CHECK (committee_role IN ('member', 'treasurer')),
  balance bigint NOT NULL DEFAULT 0 CONSTRAINT balance_not_negative CHECK (balance >= 0),
  joined_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (association_id, season_id, person_id),
  CHECK ((committee_id IS NULL) = (committee_role IS NULL)),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons,
  FOREIGN KEY (association_id, person_id) REFERENCES people,
  FOREIGN KEY (association_id, season_id, team_id)
    REFERENCES teams (association_id, season_id, id),
  FOREIGN KEY (association_id, season_id, committee_id)
    REFERENCES committees (association_id, season_id, id)
) WITH (fillfactor = 70);
CREATE INDEX memberships_by_person ON memberships (association_id, person_id);

CREATE TABLE audit_entries (
  association_id uuid NOT NULL REFERENCES associations,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  actor_id uuid,
  action text NOT NULL,
  target_id uuid,
  person_id uuid,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, seq),
  FOREIGN KEY (association_id, actor_id) REFERENCES people,
  FOREIGN KEY (association_id, person_id) REFERENCES people
);
