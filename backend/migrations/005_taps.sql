-- card_id has no foreign key in either table: cards are never deleted, and the
-- check would make every tap wait for a lock on its card.
CREATE TABLE tap_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  at timestamptz(3) NOT NULL,
  source text NOT NULL,
  dest_type_at_tap text NOT NULL,
  user_agent_class text NOT NULL
);
CREATE INDEX ON tap_events (owner_id, at);

-- Keyed by owner as well as card, so a card's next owner starts from zero.
CREATE TABLE tap_daily (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  card_id uuid NOT NULL,
  total integer NOT NULL,
  nfc_total integer NOT NULL,
  -- 24 elements; the first is hour 0 in IST.
  by_hour integer[] NOT NULL,
  PRIMARY KEY (owner_id, date, card_id)
);
