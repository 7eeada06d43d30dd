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

CREATE TABLE league_matches (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL,
  home_team_id uuid NOT NULL,
  away_team_id uuid NOT NULL CHECK (away_team_id <> home_team_id),
  home_score integer NOT NULL CHECK (home_score >= 0),
  away_score integer NOT NULL CHECK (away_score >= 0),
  played_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, season_id, home_team_id)
    REFERENCES teams (association_id, season_id, id),
  FOREIGN KEY (association_id, season_id, away_team_id)
    REFERENCES teams (association_id, season_id, id)
);
CREATE INDEX league_matches_by_season ON league_matches (association_id, season_id, played_at);
