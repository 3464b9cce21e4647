CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  slug text NOT NULL UNIQUE,
  name text NOT NULL,
  title text NOT NULL DEFAULT '',
  business_name text NOT NULL DEFAULT '',
  about text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  whatsapp text NOT NULL DEFAULT '',
  email text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  opening_hours text NOT NULL DEFAULT '',
  photo_keys text[] NOT NULL DEFAULT '{}',
  links jsonb NOT NULL DEFAULT '[]',
  brochure_key text REFERENCES media,
  published boolean NOT NULL DEFAULT false,
  suspension_reason text,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON profiles (owner_id);
CREATE INDEX ON profiles (brochure_key) WHERE brochure_key IS NOT NULL;

-- Every slug that a profile has had. Shared QR images contain the old ones, so
-- a slug stays with its owner even after the profile is deleted.
CREATE TABLE profile_slugs (
  slug text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Deferred, because a new profile reserves its slug before it is inserted.
  profile_id uuid REFERENCES profiles ON DELETE SET NULL
    DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON profile_slugs (owner_id);
CREATE INDEX ON profile_slugs (profile_id);

-- The profiles that customers can open.
CREATE VIEW visible_profiles AS
SELECT profiles.*
FROM profiles
JOIN users ON users.id = profiles.owner_id
WHERE profiles.published
  AND profiles.suspension_reason IS NULL
  AND users.deletion_requested_at IS NULL;
