-- Deleting a row signs that installation out on its next request.
CREATE TABLE sessions (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  person_id uuid NOT NULL,
  install_id text,
  is_held boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, person_id) REFERENCES people
);
CREATE INDEX sessions_by_person ON sessions (association_id, person_id);
