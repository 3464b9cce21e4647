CREATE TABLE menus (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  -- One PDF, or photos in display order.
  media_keys text[] NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON menus (owner_id);

-- The pages of a menu's PDF as images, which stay for as long as the PDF does.
CREATE TABLE pdf_pages (
  pdf_key text PRIMARY KEY REFERENCES media ON DELETE CASCADE,
  -- Null until rendered; empty if the PDF cannot be rendered.
  page_keys text[]
);
CREATE INDEX ON pdf_pages (pdf_key) WHERE page_keys IS NULL;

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

-- Weekly periods, in IST, during which a card opens another destination.
CREATE TABLE card_time_windows (
  card_id uuid NOT NULL REFERENCES cards,
  position smallint NOT NULL,
  -- The weekdays on which the window starts; 0 is Sunday.
  weekdays smallint[] NOT NULL,
  start_minute smallint NOT NULL,
  -- Exclusive. A value at or below start_minute is on the next day.
  end_minute smallint NOT NULL,
  dest_type text NOT NULL,
  dest_value text NOT NULL,
  profile_id uuid REFERENCES profiles,
  menu_id uuid REFERENCES menus,
  PRIMARY KEY (card_id, position)
);
CREATE INDEX ON card_time_windows (profile_id) WHERE profile_id IS NOT NULL;
CREATE INDEX ON card_time_windows (menu_id) WHERE menu_id IS NOT NULL;

-- Each card's default destination and those of its time windows.
CREATE VIEW card_destinations AS
SELECT id AS card_id, owner_id, name AS card_name, state AS card_state,
  suspension_reason IS NOT NULL AS is_suspended, profile_id, menu_id
FROM cards
UNION ALL
SELECT cards.id, cards.owner_id, cards.name, cards.state,
  cards.suspension_reason IS NOT NULL, time_window.profile_id,
  time_window.menu_id
FROM card_time_windows AS time_window
JOIN cards ON cards.id = time_window.card_id;

CREATE TABLE card_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES cards,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  changed_at timestamptz(3) NOT NULL,
  -- The destination and time windows after the change. A snapshot, so that it
  -- does not block the deletion of a profile or menu.
  routing jsonb NOT NULL
);
CREATE INDEX ON card_history (card_id, id);
CREATE INDEX ON card_history (owner_id);

-- Labels the taps that an owner keeps after releasing a card.
CREATE TABLE released_cards (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  card_id uuid NOT NULL REFERENCES cards,
  name text NOT NULL,
  kind text NOT NULL,
  PRIMARY KEY (owner_id, card_id)
);

-- An outbox: a row is deleted when the SMS that covers it has been sent.
CREATE TABLE upi_change_alerts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  card_id uuid NOT NULL,
  upi_id text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Set after a failed attempt to send.
  retry_at timestamptz(3)
);
CREATE INDEX ON upi_change_alerts (owner_id);
