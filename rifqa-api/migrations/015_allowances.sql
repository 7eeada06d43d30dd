-- A supervisor without a row has the season's default limits and no caps.
CREATE TABLE supervisor_limits (
  association_id uuid NOT NULL,
  season_id uuid NOT NULL,
  supervisor_id uuid NOT NULL,
  coin_limit integer NOT NULL CHECK (coin_limit >= 0),
  point_limit integer NOT NULL CHECK (point_limit >= 0),
  -- The largest single sale and fine. Null means no cap.
  sale_cap integer CHECK (sale_cap >= 0),
  fine_cap integer CHECK (fine_cap >= 0),
  PRIMARY KEY (association_id, season_id, supervisor_id),
  FOREIGN KEY (association_id, season_id, supervisor_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE TABLE allowance_usage (
  association_id uuid NOT NULL,
  season_id uuid NOT NULL,
  supervisor_id uuid NOT NULL,
  -- The day in the season's time zone.
  date date NOT NULL,
  coins_used integer NOT NULL CHECK (coins_used >= 0),
  points_used integer NOT NULL CHECK (points_used >= 0),
  PRIMARY KEY (association_id, season_id, supervisor_id, date),
  FOREIGN KEY (association_id, season_id, supervisor_id) REFERENCES memberships ON DELETE CASCADE
);
