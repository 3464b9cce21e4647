CREATE TABLE menus (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  media_keys text[] NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON menus (owner_id);

CREATE TABLE cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('nfc_card', 'qr_standee')),
  -- No cascade: a card outlives its owner's account and is released first.
  owner_id uuid REFERENCES users,
  reserved_phone text,
  state text NOT NULL DEFAULT 'unassigned'
    CHECK (state IN ('unassigned', 'active', 'paused')),
  name text,
  dest_type text,
  dest_value text,
  profile_id uuid REFERENCES profiles,
  menu_id uuid REFERENCES menus,
  suspension_reason text,
  activated_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((state = 'unassigned') = (owner_id IS NULL))
);
CREATE INDEX ON cards (owner_id);
CREATE INDEX ON cards (profile_id) WHERE profile_id IS NOT NULL;
CREATE INDEX ON cards (menu_id) WHERE menu_id IS NOT NULL;
