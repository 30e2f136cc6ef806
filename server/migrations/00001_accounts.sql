-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Searching and sorting by name ignore case and accents.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(unaccent('unaccent', value));

CREATE TABLE firms (
    id         uuid PRIMARY KEY,
    name       text NOT NULL,
    time_zone  text NOT NULL,
    currency   text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE accounts (
    id               uuid PRIMARY KEY,
    email            text NOT NULL UNIQUE,
    password_hash    text,
    language         text NOT NULL,
    can_create_firm  boolean NOT NULL,
    invited_at       timestamptz NOT NULL,
    invite_failed_at timestamptz,
    created_at       timestamptz NOT NULL,
    UNIQUE (id, email)
);

CREATE TABLE account_codes (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    purpose    text NOT NULL CHECK (purpose IN ('invite', 'reset')),
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, purpose)
);

CREATE TABLE sessions (
    id              uuid PRIMARY KEY,
    account_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    used_generation integer NOT NULL,
    expires_at      timestamptz NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

-- The keys are keyed hashes of an e-mail address and of a client address.
CREATE TABLE throttled_attempts (
    id          uuid PRIMARY KEY,
    account_key bytea NOT NULL,
    client_key  bytea,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON throttled_attempts (account_key, created_at);
CREATE INDEX ON throttled_attempts (client_key, created_at);

CREATE TABLE outbox_messages (
    id          uuid PRIMARY KEY,
    kind        text NOT NULL,
    payload     jsonb NOT NULL,
    created_at  timestamptz NOT NULL,
    enqueued_at timestamptz,
    finished_at timestamptz,
    failed      boolean NOT NULL DEFAULT false
);
CREATE INDEX ON outbox_messages (enqueued_at NULLS FIRST, created_at) WHERE finished_at IS NULL;
