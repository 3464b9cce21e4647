-- A writer holds its owner's row here until it commits, so an owner's
-- notifications commit in sequence order and a cursor cannot skip one. An
-- identity column gives no such guarantee.
CREATE TABLE notification_counters (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_sequence integer NOT NULL
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence integer NOT NULL,
  type text NOT NULL,
  subject_id uuid,
  data jsonb NOT NULL,
  deduplication_key text,
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (owner_id, sequence),
  UNIQUE (owner_id, deduplication_key)
);
CREATE INDEX ON notifications (owner_id, subject_id) WHERE read_at IS NULL;
