CREATE TABLE activities (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('activity', 'trip')),
  place text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled')),
  -- Shared by the occurrences of one repeated activity.
  series_id uuid,
  -- Set when the start was planned as an offset from a prayer.
  start_prayer text CHECK (start_prayer IN ('fajr', 'dhuhr', 'asr', 'maghrib', 'isha')),
  start_offset_minutes integer,
  -- The row as GET /schedule returns it. serialize_activity() maintains it.
  json_text text NOT NULL,
  PRIMARY KEY (association_id, id),
  CHECK ((start_prayer IS NULL) = (start_offset_minutes IS NULL)),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons
);
CREATE INDEX activities_by_start ON activities (association_id, season_id, starts_at, id);

-- Every phone reads the whole schedule often, and it rarely changes, so rows are serialised on write.
CREATE FUNCTION serialize_activity() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  iso_8601_format constant text := 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';
BEGIN
  SELECT row_to_json(activity) INTO NEW.json_text
  FROM (
    SELECT NEW.id, NEW.season_id AS "seasonId", NEW.title, NEW.type, NEW.place,
           to_char(NEW.starts_at AT TIME ZONE 'UTC', iso_8601_format) AS "startsAt",
           to_char(NEW.ends_at AT TIME ZONE 'UTC', iso_8601_format) AS "endsAt",
           NEW.status, NEW.series_id AS "seriesId", NEW.start_prayer AS "startPrayer",
           NEW.start_offset_minutes AS "startOffsetMinutes"
  ) activity;
  RETURN NEW;
END
$$;
CREATE TRIGGER activities_serialize BEFORE INSERT OR UPDATE ON activities
  FOR EACH ROW EXECUTE FUNCTION serialize_activity();

CREATE TABLE excuses (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  activity_id uuid NOT NULL,
  person_id uuid NOT NULL,
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  decided_by uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, activity_id) REFERENCES activities,
  FOREIGN KEY (association_id, person_id) REFERENCES people,
  FOREIGN KEY (association_id, decided_by) REFERENCES people
);
-- A student may send a new excuse after a rejection.
CREATE UNIQUE INDEX excuses_one_open ON excuses (association_id, activity_id, person_id)
  WHERE status <> 'rejected';
CREATE INDEX excuses_by_activity ON excuses (association_id, activity_id);
CREATE INDEX excuses_by_person ON excuses (association_id, person_id, seq);
CREATE INDEX excuses_by_seq ON excuses (association_id, seq);
CREATE INDEX excuses_pending ON excuses (association_id) WHERE status = 'pending';
