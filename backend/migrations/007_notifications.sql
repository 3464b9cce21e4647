CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  subject_id uuid,
  data jsonb NOT NULL,
  deduplication_key text,
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (owner_id, deduplication_key)
);
CREATE INDEX ON notifications (owner_id, id);
