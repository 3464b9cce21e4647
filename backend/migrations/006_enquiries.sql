CREATE TABLE enquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  access_token text NOT NULL UNIQUE,
  name text NOT NULL,
  phone text NOT NULL,
  message text NOT NULL,
  state text NOT NULL DEFAULT 'new'
    CHECK (state IN ('new', 'replied', 'closed')),
  replies jsonb NOT NULL DEFAULT '[]',
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON enquiries (owner_id, created_at DESC, id DESC);
CREATE INDEX ON enquiries (profile_id);
