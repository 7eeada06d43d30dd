CREATE TABLE compliance_items (
  association_id uuid NOT NULL REFERENCES associations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  title text NOT NULL,
  due_date date NOT NULL,
  done boolean NOT NULL DEFAULT false,
  PRIMARY KEY (association_id, id)
);
