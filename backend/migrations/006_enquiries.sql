CREATE TABLE enquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- An enquiry outlives its profile, so it keeps the name that the customer saw.
  profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  profile_name text NOT NULL,
  -- The secret in the address of the customer's private page.
  access_token text NOT NULL UNIQUE,
  name text NOT NULL,
  phone text NOT NULL,
  message text NOT NULL,
  state text NOT NULL DEFAULT 'new'
    CHECK (state IN ('new', 'replied', 'closed')),
  replies jsonb NOT NULL DEFAULT '[]',
  read_at timestamptz(3),
  -- Set on every enquiry that one unread-enquiry SMS covers, to the same value.
  sms_sent_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON enquiries (owner_id, created_at DESC, id DESC);
CREATE INDEX ON enquiries (owner_id, state, created_at DESC, id DESC);
CREATE INDEX ON enquiries (profile_id, phone, created_at);
CREATE INDEX ON enquiries (owner_id) WHERE read_at IS NULL;
CREATE INDEX ON enquiries (created_at)
  WHERE read_at IS NULL AND sms_sent_at IS NULL;

-- The unread-enquiry SMS attempts on an owner's latest IST date with one. A
-- failed attempt counts, because the gateway may have delivered the SMS.
CREATE TABLE unread_sms_attempts (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  attempt_count integer NOT NULL,
  retry_at timestamptz(3)
);
