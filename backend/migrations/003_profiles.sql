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
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON profiles (owner_id);

-- Every slug that a profile has had. Shared QR images contain the old ones.
CREATE TABLE profile_slugs (
  slug text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE
);
CREATE INDEX ON profile_slugs (profile_id);
