-- +goose Up
CREATE TABLE accounts (
    id           uuid PRIMARY KEY,
    email        text NOT NULL UNIQUE,
    display_name text NOT NULL,
    is_moderator boolean NOT NULL,
    created_at   timestamptz NOT NULL
);

-- A row outlives its code, because the rate limits count rows.
CREATE TABLE login_codes (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email           text NOT NULL,
    client_network  text NOT NULL,
    code_hash       bytea, -- null until the mail job generates the code
    failed_attempts integer NOT NULL,
    is_used         boolean NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON login_codes (email, created_at);
CREATE INDEX ON login_codes (client_network, created_at);

CREATE TABLE auth_sessions (
    id                    uuid PRIMARY KEY,
    account_id            uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    refresh_hash          bytea NOT NULL UNIQUE,
    previous_refresh_hash bytea UNIQUE,
    expires_at            timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (account_id);
CREATE INDEX ON auth_sessions (expires_at);
