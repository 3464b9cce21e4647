CREATE TABLE media (
  key text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  content_type text NOT NULL,
  byte_count integer NOT NULL,
  width integer,
  height integer,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON media (owner_id);
