CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_issuer text NOT NULL,
  auth_subject text NOT NULL,
  display_name text NOT NULL,
  email text NOT NULL,
  phone text,
  phone_verified_at timestamptz(3),
  app_lock boolean NOT NULL DEFAULT false,
  notif_prefs jsonb NOT NULL DEFAULT '{
    "tapsDigest": true,
    "newEnquiry": true,
    "orderUpdates": true,
    "membershipReminders": true,
    "supportReplies": true
  }',
  language text NOT NULL DEFAULT 'en',
  deletion_requested_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (auth_issuer, auth_subject),
  CHECK ((phone IS NULL) = (phone_verified_at IS NULL))
);

CREATE INDEX ON users (phone);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (owner_id);

CREATE TABLE phone_verifications (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  phone text NOT NULL,
  code_hash text NOT NULL,
  sent_at timestamptz(3) NOT NULL
);

CREATE TABLE idempotency_keys (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_line text NOT NULL,
  response_body jsonb,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (owner_id, key)
);

-- The columns are those of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The next value of an updated_at column. It strictly increases, even for two
-- edits in one millisecond, because clients send it back as the row's version.
CREATE FUNCTION get_next_updated_at(updated_at timestamptz)
RETURNS timestamptz LANGUAGE sql
RETURN greatest(
  date_trunc('milliseconds', clock_timestamp()),
  updated_at + interval '1 millisecond'
);
