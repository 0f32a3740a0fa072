-- +goose Up
-- Work that must follow a commit. The job's handler deletes the row.
CREATE TABLE outbox (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind          text NOT NULL,
    payload       jsonb NOT NULL,
    run_at        timestamptz NOT NULL,
    enqueued_at   timestamptz,
    attempt_count integer NOT NULL DEFAULT 0
);
CREATE INDEX outbox_run_at ON outbox (run_at);
