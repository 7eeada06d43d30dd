-- Every key leads with association_id, and every foreign key includes it.

CREATE TABLE associations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text NOT NULL UNIQUE,
  name text NOT NULL,
  profile_md text NOT NULL DEFAULT '',
  requires_phone_approval boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE files (
  association_id uuid NOT NULL REFERENCES associations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  file_name text NOT NULL,
  content_type text NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (association_id, id)
);

CREATE TABLE seasons (
  association_id uuid NOT NULL REFERENCES associations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  city text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  timezone text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  salary_coins integer NOT NULL CHECK (salary_coins >= 0),
  salary_every_days integer NOT NULL CHECK (salary_every_days > 0),
  next_salary_at timestamptz NOT NULL,
  customs_rate_pct numeric(4, 2) NOT NULL CHECK (customs_rate_pct BETWEEN 0 AND 20),
  default_coin_limit integer NOT NULL DEFAULT 100 CHECK (default_coin_limit >= 0),
  default_point_limit integer NOT NULL DEFAULT 100 CHECK (default_point_limit >= 0),
  status text NOT NULL CHECK (status IN ('draft', 'active', 'closed')),
  closed_at timestamptz,
  PRIMARY KEY (association_id, id)
);
CREATE UNIQUE INDEX seasons_one_active ON seasons (association_id) WHERE status = 'active';

-- The active season or, when none is active, the one that was active last.
ALTER TABLE associations
  ADD current_season_id uuid,
  ADD FOREIGN KEY (id, current_season_id) REFERENCES seasons;

CREATE TABLE teams (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL,
  name text NOT NULL,
  color text NOT NULL,
  points bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (association_id, id),
  UNIQUE (association_id, season_id, id),
  CONSTRAINT teams_name_unique UNIQUE (association_id, season_id, name),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons
);

CREATE TABLE committees (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL,
  name text NOT NULL,
  budget_money numeric(12, 2) NOT NULL CHECK (budget_money >= 0),
  budget_coins integer CHECK (budget_coins >= 0),
  PRIMARY KEY (association_id, id),
  UNIQUE (association_id, season_id, id),
  CONSTRAINT committees_name_unique UNIQUE (association_id, season_id, name),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons
);
