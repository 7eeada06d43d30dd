-- The riyal ledger. A reversal repeats its entry with the amount negated, so sums need no filter.
CREATE TABLE ledger_entries (
  association_id uuid NOT NULL REFERENCES associations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- Null for an entry recorded while no season was active.
  season_id uuid,
  direction text NOT NULL CHECK (direction IN ('income', 'outgoing')),
  amount numeric(12, 2) NOT NULL CHECK (amount <> 0),
  category text NOT NULL,
  fund text NOT NULL CHECK (fund IN ('unrestricted', 'restricted')),
  description text NOT NULL,
  date date NOT NULL,
  document_file_id uuid,
  expense_id uuid,
  reversal_of_id uuid,
  by_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  UNIQUE (association_id, expense_id),
  UNIQUE (association_id, reversal_of_id),
  CHECK ((amount < 0) = (reversal_of_id IS NOT NULL)),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons,
  FOREIGN KEY (association_id, document_file_id) REFERENCES files,
  FOREIGN KEY (association_id, expense_id) REFERENCES expenses,
  FOREIGN KEY (association_id, reversal_of_id) REFERENCES ledger_entries,
  FOREIGN KEY (association_id, by_id) REFERENCES people
);
CREATE INDEX ledger_entries_by_seq ON ledger_entries (association_id, seq);

-- document_file_id stays writable for a receipt that arrives later, and description for erasure.
CREATE TRIGGER ledger_entries_append_only
  BEFORE DELETE OR TRUNCATE OR UPDATE OF association_id, id, seq, season_id, direction, amount,
    category, fund, date, expense_id, reversal_of_id, by_id, created_at
  ON ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
