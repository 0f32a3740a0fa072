-- +goose Up
-- The latest request of an account for each purpose.
CREATE TABLE mail_codes (
    account_id    uuid NOT NULL REFERENCES accounts,
    purpose       text NOT NULL,
    request_id    uuid NOT NULL UNIQUE,
    -- NULL until the job that sends the mail has generated the code.
    code_hash     bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (account_id, purpose)
);

-- The latest mail about unseen matches and messages, and the outbox row that sent it.
CREATE TABLE activity_mails (
    account_id uuid PRIMARY KEY REFERENCES accounts,
    job_id     bigint NOT NULL,
    sent_at    timestamptz NOT NULL
);
