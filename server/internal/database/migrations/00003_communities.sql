-- +goose Up
CREATE TABLE communities (
    id     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name   text NOT NULL CHECK (name <> ''),
    code   text NOT NULL UNIQUE CHECK (code ~ '^[A-Z0-9]{6,10}$'),
    active boolean NOT NULL DEFAULT true
);

-- References accounts, so that a member can join before the profile is finished.
CREATE TABLE memberships (
    profile_id   uuid NOT NULL REFERENCES accounts,
    community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
    joined_at    timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (profile_id, community_id)
);
CREATE INDEX memberships_community_id ON memberships (community_id, profile_id);

CREATE TABLE failed_join_attempts (
    account_id   uuid NOT NULL REFERENCES accounts,
    attempted_at timestamptz NOT NULL
);
CREATE INDEX failed_join_attempts_account_id ON failed_join_attempts (account_id);
