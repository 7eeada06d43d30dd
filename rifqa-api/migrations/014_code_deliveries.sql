-- The latest request to send a person's current code through one channel.
CREATE TABLE code_deliveries (
  association_id uuid NOT NULL,
  person_id uuid NOT NULL,
  channel text NOT NULL CHECK (channel IN ('mail', 'sms')),
  -- Changes with each request, so that the job of a superseded request does nothing.
  request_id uuid NOT NULL DEFAULT gen_random_uuid(),
  language text NOT NULL CHECK (language IN ('ar', 'en')),
  -- delayed: an attempt failed and will be retried. rejected: the address was refused.
  status text NOT NULL DEFAULT 'queued'
    CHECK (status IN ('queued', 'sent', 'delayed', 'rejected', 'failed')),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (association_id, person_id, channel),
  FOREIGN KEY (association_id, person_id) REFERENCES people ON DELETE CASCADE
);
