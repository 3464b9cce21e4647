CREATE TABLE support_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- What the owner and the operator call the request.
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 101) UNIQUE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  subject text NOT NULL,
  message text NOT NULL,
  screenshot_key text REFERENCES media,
  transcript text,
  state text NOT NULL DEFAULT 'open'
    CHECK (state IN ('open', 'answered', 'closed')),
  -- { author, text, at }, oldest first.
  replies jsonb NOT NULL DEFAULT '[]',
  -- How many of the replies the owner has seen.
  read_reply_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON support_requests (owner_id);
CREATE INDEX ON support_requests (screenshot_key)
  WHERE screenshot_key IS NOT NULL;
