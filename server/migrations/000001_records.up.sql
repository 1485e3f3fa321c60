-- One row. reset-sync replaces the epoch after a database restore.
CREATE TABLE sync_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch text NOT NULL,
    reset_at timestamptz
);
INSERT INTO sync_state (epoch) VALUES (left(gen_random_uuid()::text, 8));

-- The fill factor leaves room for heap-only updates of sync_version.
CREATE TABLE agents (
    id uuid PRIMARY KEY,
    auth_uid text NOT NULL,
    name text NOT NULL,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    login_methods jsonb NOT NULL,
    brokerage text NOT NULL,
    phone_e164 text NOT NULL,
    photo_url text NOT NULL,
    license_number text NOT NULL,
    office_address text NOT NULL,
    reply_to_email text NOT NULL,
    kiosk_pin_hash text NOT NULL,
    premium_expires_at timestamptz,
    subscription_product_id text NOT NULL,
    public_token text NOT NULL UNIQUE,
    crm_email text NOT NULL,
    crm_delivered_at timestamptz,
    crm_error text NOT NULL,
    deleted_open_house_months jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    sync_version bigint NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE listings (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    address text NOT NULL,
    price bigint,
    beds double precision,
    baths double precision,
    area_sqft integer,
    description text NOT NULL,
    listed_by text NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'pending', 'sold', 'off_market')),
    page_published boolean NOT NULL,
    page_slug text NOT NULL UNIQUE,
    photo_ids jsonb NOT NULL,
    cover_photo_id uuid,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    sync_version bigint NOT NULL
);
CREATE INDEX listings_sync ON listings (agent_id, sync_version);

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    storage_path text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    position integer NOT NULL,
    is_cover boolean NOT NULL,
    sync_version bigint NOT NULL
);
CREATE INDEX photos_sync ON photos (agent_id, sync_version);
CREATE INDEX photos_listing ON photos (listing_id, position);

CREATE TABLE question_sets (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    name text NOT NULL,
    questions jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    sync_version bigint NOT NULL
);
CREATE INDEX question_sets_sync ON question_sets (agent_id, sync_version);

CREATE TABLE archived_questions (
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    id uuid NOT NULL,
    type text NOT NULL,
    label text NOT NULL,
    semantic_type text NOT NULL,
    sync_version bigint NOT NULL,
    PRIMARY KEY (agent_id, id)
);

CREATE TABLE email_templates (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    name text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    sync_version bigint NOT NULL
);
CREATE INDEX email_templates_sync ON email_templates (agent_id, sync_version);

CREATE TABLE open_houses (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    send_delay_hours integer NOT NULL CHECK (send_delay_hours BETWEEN 0 AND 72),
    question_set_id uuid REFERENCES question_sets ON DELETE SET NULL,
    template_id uuid REFERENCES email_templates ON DELETE SET NULL,
    notice text NOT NULL,
    phone_country text NOT NULL,
    skips_represented_visitors boolean NOT NULL,
    started_at timestamptz,
    manually_ended_at timestamptz,
    ended_at timestamptz,
    is_follow_up_enabled boolean NOT NULL,
    is_follow_up_cancelled boolean NOT NULL,
    follow_up_requested_at timestamptz,
    public_token text NOT NULL UNIQUE,
    report_token text UNIQUE,
    report_comment text NOT NULL,
    report_question_ids jsonb NOT NULL,
    received_visitor_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    sync_version bigint NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX open_houses_sync ON open_houses (agent_id, sync_version);
CREATE INDEX open_houses_listing ON open_houses (listing_id);
CREATE INDEX open_houses_question_set ON open_houses (question_set_id);
CREATE INDEX open_houses_template ON open_houses (template_id);
CREATE INDEX open_houses_unended ON open_houses (ends_at) WHERE ended_at IS NULL;

-- agent_id has no foreign key: the row is deleted with its open house.
CREATE TABLE visitors (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL,
    open_house_id uuid NOT NULL REFERENCES open_houses ON DELETE CASCADE,
    first_name text NOT NULL,
    last_name text NOT NULL,
    email text NOT NULL,
    phone_e164 text NOT NULL,
    answers jsonb NOT NULL,
    consent boolean NOT NULL,
    consent_text text NOT NULL,
    consent_source text NOT NULL,
    consented_at timestamptz,
    notice_text text NOT NULL,
    source text NOT NULL CHECK (source IN ('kiosk', 'qr', 'manual')),
    rating integer NOT NULL CHECK (rating BETWEEN 0 AND 5),
    notes text NOT NULL,
    is_follow_up_skipped boolean NOT NULL,
    is_locked boolean NOT NULL,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    sync_version bigint NOT NULL
);
CREATE INDEX visitors_sync ON visitors (agent_id, sync_version);
CREATE INDEX visitors_open_house ON visitors (open_house_id);

CREATE TABLE tombstones (
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    id uuid NOT NULL,
    collection text NOT NULL,
    sync_version bigint NOT NULL,
    PRIMARY KEY (agent_id, id, collection)
);
CREATE INDEX tombstones_sync ON tombstones (agent_id, sync_version);

CREATE TABLE idempotency_keys (
    agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
    key uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (agent_id, key)
);
CREATE INDEX idempotency_keys_age ON idempotency_keys (created_at);
