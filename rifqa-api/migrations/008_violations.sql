CREATE TABLE violations (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  season_id uuid NOT NULL,
  person_id uuid NOT NULL,
  type text NOT NULL,
  due_coins integer NOT NULL CHECK (due_coins >= 0),
  -- due_coins capped at the balance. txn_id is null when this is 0.
  fine_coins integer NOT NULL CHECK (fine_coins BETWEEN 0 AND due_coins),
  txn_id uuid,
  by_id uuid NOT NULL,
  at timestamptz NOT NULL,
  undone_at timestamptz,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, season_id, person_id) REFERENCES memberships,
  FOREIGN KEY (association_id, txn_id) REFERENCES coin_txns,
  FOREIGN KEY (association_id, by_id) REFERENCES people
);
CREATE INDEX violations_by_person ON violations (association_id, season_id, person_id);
CREATE INDEX violations_by_season ON violations (association_id, season_id, seq);

-- Suggestions for the violation form. A violation copies the name, so a type can be deleted.
CREATE TABLE violation_types (
  association_id uuid NOT NULL REFERENCES associations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  fine_coins integer NOT NULL CHECK (fine_coins >= 0),
  PRIMARY KEY (association_id, id),
  CONSTRAINT violation_types_name_unique UNIQUE (association_id, name)
);
