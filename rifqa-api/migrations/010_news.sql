-- The design that certificates issued together share. Each certificate is a post.
CREATE TABLE certificate_batches (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  season_id uuid NOT NULL,
  template text NOT NULL,
  language text NOT NULL,
  signatory text,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons
);
CREATE INDEX certificate_batches_by_season ON certificate_batches (association_id, season_id, seq);

CREATE TABLE posts (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  season_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('news', 'honour', 'certificate')),
  title text NOT NULL,
  body_md text NOT NULL,
  person_id uuid,
  batch_id uuid,
  by_id uuid NOT NULL,
  published_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons,
  FOREIGN KEY (association_id, season_id, person_id) REFERENCES memberships,
  FOREIGN KEY (association_id, batch_id) REFERENCES certificate_batches ON DELETE CASCADE,
  FOREIGN KEY (association_id, by_id) REFERENCES people
);
-- Certificates outnumber other posts, so the shared feed's index leaves them out.
CREATE INDEX posts_by_season ON posts (association_id, season_id, seq) WHERE type <> 'certificate';
CREATE INDEX posts_by_person ON posts (association_id, person_id, season_id, seq);
CREATE INDEX posts_by_batch ON posts (association_id, batch_id) WHERE batch_id IS NOT NULL;
