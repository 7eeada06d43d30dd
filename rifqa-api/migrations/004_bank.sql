-- from_id pays amount + fee and to_id receives amount. A null side is outside circulation.
CREATE TABLE coin_txns (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  season_id uuid NOT NULL,
  kind text NOT NULL
    CHECK (kind IN ('salary', 'grant', 'purchase', 'transfer', 'counter', 'fine', 'refund')),
  from_id uuid,
  to_id uuid,
  amount integer NOT NULL CHECK (amount > 0),
  fee integer NOT NULL DEFAULT 0 CHECK (fee >= 0),
  by_id uuid,
  note text NOT NULL DEFAULT '',
  refund_of_id uuid,
  -- Set on a prize: a grant paid from a committee's coin budget.
  committee_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  CHECK (from_id IS DISTINCT FROM to_id),
  CHECK ((kind = 'refund') = (refund_of_id IS NOT NULL)),
  FOREIGN KEY (association_id, season_id, from_id) REFERENCES memberships,
  FOREIGN KEY (association_id, season_id, to_id) REFERENCES memberships,
  FOREIGN KEY (association_id, by_id) REFERENCES people,
  FOREIGN KEY (association_id, refund_of_id) REFERENCES coin_txns,
  FOREIGN KEY (association_id, committee_id) REFERENCES committees
);
CREATE INDEX coin_txns_by_season ON coin_txns (association_id, season_id, seq);
CREATE INDEX coin_txns_by_sender ON coin_txns (association_id, season_id, from_id, seq)
  WHERE from_id IS NOT NULL;
CREATE INDEX coin_txns_by_recipient ON coin_txns (association_id, season_id, to_id, seq)
  WHERE to_id IS NOT NULL;
CREATE UNIQUE INDEX coin_txns_one_refund ON coin_txns (association_id, refund_of_id)
  WHERE refund_of_id IS NOT NULL;

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END;
$$;

-- note stays writable so that erasing a person can blank free text about them.
CREATE TRIGGER coin_txns_append_only
  BEFORE DELETE OR TRUNCATE OR UPDATE OF association_id, id, seq, season_id, kind, from_id, to_id,
    amount, fee, by_id, refund_of_id, committee_id, created_at
  ON coin_txns FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

CREATE TABLE idempotency_keys (
  association_id uuid NOT NULL,
  person_id uuid NOT NULL,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  response json NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, person_id, key),
  FOREIGN KEY (association_id, person_id) REFERENCES people
);
