CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    refresh_token_hash text NOT NULL UNIQUE,
    previous_token_hash text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_agent ON sessions (agent_id);
CREATE INDEX sessions_previous_token ON sessions (previous_token_hash);
CREATE INDEX sessions_expiry ON sessions (expires_at);

CREATE TABLE receipts (
    id text PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    product_id text NOT NULL,
    amount text NOT NULL,
    purchased_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX receipts_agent ON receipts (agent_id);

CREATE TABLE identities (
    provider text NOT NULL,
    subject text NOT NULL,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    email text NOT NULL,
    grant_token text NOT NULL,
    PRIMARY KEY (provider, subject),
    UNIQUE (agent_id, provider)
);

-- Outlives the account, until the provider has revoked the grant.
CREATE TABLE grant_revocations (
    id uuid PRIMARY KEY,
    provider text NOT NULL,
    grant_token text NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A provider login in progress. secret_hash holds the state until the callback, then the one-time code.
CREATE TABLE authorizations (
    secret_hash text PRIMARY KEY,
    is_complete boolean NOT NULL,
    provider text NOT NULL,
    nonce text NOT NULL,
    code_challenge text NOT NULL,
    redirect_uri text NOT NULL,
    subject text NOT NULL,
    email text NOT NULL,
    name text NOT NULL,
    grant_token text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX authorizations_expiry ON authorizations (expires_at);

CREATE TABLE account_tokens (
    token_hash text PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('reauthentication', 'password_reset', 'pin_reset')),
    expires_at timestamptz NOT NULL
);
CREATE INDEX account_tokens_agent ON account_tokens (agent_id);
CREATE INDEX account_tokens_expiry ON account_tokens (expires_at);

-- Keyed by address, not by agent, so that an unknown address is limited in the same way.
CREATE TABLE attempt_counters (
    email_hash text NOT NULL,
    scope_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email_hash, scope_hash)
);
CREATE INDEX attempt_counters_expiry ON attempt_counters (expires_at);

-- Tells a deleted account from one that a database restore lost.
CREATE TABLE deleted_accounts (
    agent_id_hash text PRIMARY KEY
);
