CREATE TABLE governance_items (
  association_id uuid NOT NULL REFERENCES associations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('meeting', 'decision')),
  -- The meeting at which a decision was taken, if any.
  meeting_id uuid CHECK (meeting_id IS NULL OR kind = 'decision'),
  date date NOT NULL,
  title text NOT NULL,
  document_file_id uuid,
  is_published boolean NOT NULL DEFAULT false,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, meeting_id) REFERENCES governance_items,
  FOREIGN KEY (association_id, document_file_id) REFERENCES files
);
