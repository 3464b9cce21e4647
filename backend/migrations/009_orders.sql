CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- What the owner and the operator call the order.
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  items jsonb NOT NULL,
  status text NOT NULL
    CHECK (status IN ('placed', 'packed', 'shipped', 'delivered', 'cancelled')),
  -- One { status, at, note } for each status that the order has had.
  timeline jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON orders (owner_id);

CREATE TABLE memberships (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL,
  ends_at timestamptz(3) NOT NULL
);
CREATE INDEX ON memberships (ends_at);
