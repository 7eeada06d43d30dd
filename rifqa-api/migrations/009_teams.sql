CREATE TABLE team_point_entries (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL,
  points integer NOT NULL CHECK (points > 0),
  reason text NOT NULL,
  by_id uuid NOT NULL,
  at timestamptz NOT NULL,
  undone_at timestamptz,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, team_id) REFERENCES teams,
  FOREIGN KEY (association_id, by_id) REFERENCES people
);
CREATE INDEX team_point_entries_by_team ON team_point_entries (association_id, team_id, seq);
