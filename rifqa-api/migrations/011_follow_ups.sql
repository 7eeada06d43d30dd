CREATE TABLE follow_ups (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  season_id uuid NOT NULL,
  student_id uuid NOT NULL,
  supervisor_id uuid NOT NULL,
  category text NOT NULL,
  note text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  at timestamptz NOT NULL,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, season_id, student_id) REFERENCES memberships,
  FOREIGN KEY (association_id, supervisor_id) REFERENCES people
);
CREATE INDEX follow_ups_by_student ON follow_ups (association_id, season_id, student_id);
CREATE INDEX follow_ups_by_season ON follow_ups (association_id, season_id, seq);
