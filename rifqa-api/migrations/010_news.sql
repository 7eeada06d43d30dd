CREATE TABLE posts (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  season_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('news', 'honour', 'certificate')),
  title text NOT NULL,
  body_md text NOT NULL,
  person_id uuid,
  by_id uuid NOT NULL,
  published_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons,
  FOREIGN KEY (association_id, season_id, person_id) REFERENCES memberships,
  FOREIGN KEY (association_id, by_id) REFERENCES people
);
CREATE INDEX posts_by_season ON posts (association_id, season_id, seq);
