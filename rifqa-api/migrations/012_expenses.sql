CREATE TABLE expenses (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  committee_id uuid NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  description text NOT NULL,
  invoice_file_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'approved', 'rejected')),
  by_id uuid NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, committee_id) REFERENCES committees,
  FOREIGN KEY (association_id, invoice_file_id) REFERENCES files,
  FOREIGN KEY (association_id, by_id) REFERENCES people
);
CREATE INDEX expenses_by_committee ON expenses (association_id, committee_id, seq);
