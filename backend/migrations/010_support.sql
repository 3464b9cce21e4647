CREATE TABLE support_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  subject text NOT NULL,
  message text NOT NULL,
  screenshot_key text REFERENCES media,
  transcript text,
  state text NOT NULL DEFAULT 'open'
    CHECK (state IN ('open', 'answered', 'closed')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON support_requests (owner_id);
