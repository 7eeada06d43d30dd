CREATE TABLE expenses (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  committee_id uuid NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  description text NOT NULL,
  invoice_file_id uuid NOT NULL,
  -- The result of parseInvoiceQr; null when the invoice's QR was not scanned.
  scanned_invoice jsonb,
  status text NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'approved', 'rejected')),
  by_id uuid NOT NULL,
  at timestamptz NOT NULL,
  decided_by_id uuid,
  decided_at timestamptz,
  decision_note text,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, committee_id) REFERENCES committees,
  FOREIGN KEY (association_id, invoice_file_id) REFERENCES files,
  FOREIGN KEY (association_id, by_id) REFERENCES people,
  FOREIGN KEY (association_id, decided_by_id) REFERENCES people
);
CREATE INDEX expenses_by_committee ON expenses (association_id, committee_id, seq);

-- The QR holds no invoice number, so the seller's VAT number, the time and the total identify it.
CREATE FUNCTION get_invoice_key(invoice jsonb) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT AS $$
  SELECT ARRAY[invoice ->> 'vatNumber', invoice ->> 'issuedAt', invoice ->> 'total']
$$;
CREATE UNIQUE INDEX expenses_invoice_unique
  ON expenses (association_id, get_invoice_key(scanned_invoice)) WHERE status <> 'rejected';

CREATE INDEX coin_txns_prizes ON coin_txns (association_id, season_id, seq)
  WHERE committee_id IS NOT NULL;
