CREATE TABLE attendance (
  association_id uuid NOT NULL,
  activity_id uuid NOT NULL,
  person_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  status text NOT NULL CHECK (status IN ('present', 'excused')),
  marked_by uuid NOT NULL,
  at timestamptz NOT NULL,
  -- A printed or expired QR that the supervisor's phone accepted offline.
  is_flagged boolean NOT NULL DEFAULT false,
  PRIMARY KEY (association_id, activity_id, person_id),
  FOREIGN KEY (association_id, activity_id) REFERENCES activities,
  FOREIGN KEY (association_id, person_id) REFERENCES people,
  FOREIGN KEY (association_id, marked_by) REFERENCES people
);
CREATE INDEX attendance_by_person ON attendance (association_id, person_id);
