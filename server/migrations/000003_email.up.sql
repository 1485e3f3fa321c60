-- visitor_id is null only between a visitor's deletion and the next reconciliation.
CREATE TABLE email_messages (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    open_house_id uuid NOT NULL REFERENCES open_houses ON DELETE CASCADE,
    visitor_id uuid REFERENCES visitors ON DELETE SET NULL,
    recipient text NOT NULL,
    subject text NOT NULL,
    provider_id text NOT NULL,
    status text NOT NULL CHECK (status IN ('queued', 'sent', 'delivered', 'opened', 'bounced', 'failed')),
    due_at timestamptz NOT NULL,
    is_held boolean NOT NULL,
    is_correction boolean NOT NULL,
    requested_at timestamptz,
    open_count integer NOT NULL,
    sent_at timestamptz,
    delivered_at timestamptz,
    first_opened_at timestamptz,
    last_opened_at timestamptz,
    clicked_at timestamptz,
    bounced_at timestamptz,
    unsubscribed_at timestamptz,
    sync_version bigint NOT NULL,
    UNIQUE (open_house_id, recipient)
);
CREATE INDEX email_messages_sync ON email_messages (agent_id, sync_version);
CREATE INDEX email_messages_recipient ON email_messages (recipient);
CREATE INDEX email_messages_visitor ON email_messages (visitor_id);

-- The follow-ups that went out to a visitor who was deleted since. The key is a hash of the address.
CREATE TABLE erased_follow_ups (
    open_house_id uuid NOT NULL REFERENCES open_houses ON DELETE CASCADE,
    follow_up_key uuid NOT NULL,
    PRIMARY KEY (open_house_id, follow_up_key)
);

-- The schedule. A row sends an email message or a visitor's CRM lead, and is deleted with its parent.
CREATE TABLE deliveries (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL,
    email_message_id uuid UNIQUE REFERENCES email_messages ON DELETE CASCADE,
    visitor_id uuid REFERENCES visitors ON DELETE CASCADE,
    next_attempt_at timestamptz NOT NULL,
    first_attempt_at timestamptz,
    attempt_count integer NOT NULL,
    is_leased boolean NOT NULL,
    CHECK (num_nonnulls(email_message_id, visitor_id) = 1)
);
CREATE INDEX deliveries_due ON deliveries (next_attempt_at);
CREATE INDEX deliveries_visitor ON deliveries (visitor_id) WHERE visitor_id IS NOT NULL;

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

CREATE TABLE unsubscribe_tokens (
    token text PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    email text NOT NULL,
    UNIQUE (agent_id, email)
);
