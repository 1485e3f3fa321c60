CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    refresh_token_hash text NOT NULL UNIQUE,
    previous_token_hash text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_agent ON sessions (agent_id);
CREATE INDEX sessions_previous_token ON sessions (previous_token_hash);

CREATE TABLE receipts (
    id text PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    product_id text NOT NULL,
    amount text NOT NULL,
    purchased_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX receipts_agent ON receipts (agent_id);
