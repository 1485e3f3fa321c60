CREATE TABLE email_messages (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    open_house_id uuid NOT NULL REFERENCES open_houses ON DELETE CASCADE,
    visitor_id uuid NOT NULL,
    recipient text NOT NULL,
    subject text NOT NULL,
    provider_id text NOT NULL,
    status text NOT NULL CHECK (status IN ('queued', 'sent', 'delivered', 'opened', 'bounced', 'failed')),
    due_at timestamptz NOT NULL,
    is_held boolean NOT NULL,
    open_count integer NOT NULL,
    sent_at timestamptz,
    delivered_at timestamptz,
    first_opened_at timestamptz,
    clicked_at timestamptz,
    bounced_at timestamptz,
    unsubscribed_at timestamptz,
    sync_version bigint NOT NULL,
    UNIQUE (open_house_id, recipient)
);
CREATE INDEX email_messages_sync ON email_messages (agent_id, sync_version);

CREATE TABLE suppressions (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    email text NOT NULL,
    reason text NOT NULL CHECK (reason IN ('unsubscribed', 'bounced')),
    created_at timestamptz NOT NULL,
    sync_version bigint NOT NULL,
    UNIQUE (agent_id, email)
);
CREATE INDEX suppressions_sync ON suppressions (agent_id, sync_version);
