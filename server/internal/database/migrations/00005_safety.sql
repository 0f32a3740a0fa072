-- +goose Up
CREATE TABLE reports (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid NOT NULL REFERENCES accounts,
    target_id   uuid NOT NULL REFERENCES profiles,
    reason      text NOT NULL,
    note        text NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX reports_target_id ON reports (target_id, reporter_id);

-- Pairs that an unmatch, a report or a block hides from each other permanently.
-- Each pair has one row per direction.
CREATE TABLE separations (
    profile_id uuid NOT NULL REFERENCES accounts,
    other_id   uuid NOT NULL REFERENCES accounts,
    PRIMARY KEY (profile_id, other_id)
);
