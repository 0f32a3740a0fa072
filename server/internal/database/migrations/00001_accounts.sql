-- +goose Up
-- A deleted account keeps its row, without email and password_hash, because matches and reports
-- reference it. The row is also the lock that serializes a member's writes.
CREATE TABLE accounts (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                 text UNIQUE,
    password_hash         text,
    email_verified_at     timestamptz,
    language              text NOT NULL DEFAULT 'en',
    notifications_enabled boolean NOT NULL DEFAULT true,
    created_at            timestamptz NOT NULL DEFAULT now(),
    suspended_at          timestamptz,
    deleted_at            timestamptz
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

-- The valid refresh tokens of a session: the one used last, and the successors issued for it.
CREATE TABLE refresh_tokens (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    token_hash bytea NOT NULL,
    is_used    boolean NOT NULL DEFAULT false,
    PRIMARY KEY (session_id, token_hash)
);

CREATE TABLE device_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    push_token text NOT NULL,
    platform   text NOT NULL,
    -- A unique B-tree index cannot hold a token of 4,096 characters.
    EXCLUDE USING hash (push_token WITH =)
);
