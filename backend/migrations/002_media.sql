CREATE TABLE media (
  key text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The stored bytes of a PDF, or of all sizes of an image.
  byte_count integer NOT NULL,
  -- Of the large size; null for a PDF.
  width integer,
  height integer,
  -- When the file was uploaded or last attached to a record.
  used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON media (owner_id);
