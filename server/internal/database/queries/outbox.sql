-- name: CreateJob :exec
INSERT INTO outbox (kind, payload, run_at) VALUES (@kind, @payload, @run_at);

-- name: MarkDueJobsEnqueued :many
WITH due AS (
    SELECT id FROM outbox
    WHERE run_at <= @now::timestamptz AND (enqueued_at IS NULL OR enqueued_at <= @enqueued_before::timestamptz)
    ORDER BY run_at, id
    LIMIT @max_count
    FOR UPDATE SKIP LOCKED
)
UPDATE outbox SET enqueued_at = @now::timestamptz FROM due WHERE outbox.id = due.id
RETURNING outbox.id, outbox.kind, outbox.attempt_count;

-- name: ClaimJob :one
-- Of several tasks for the same attempt, only the first finds the row.
UPDATE outbox SET attempt_count = attempt_count + 1, run_at = @lease_ends_at, enqueued_at = NULL
WHERE id = @id AND attempt_count = @attempt_count
RETURNING *;

-- name: RescheduleJob :exec
UPDATE outbox SET run_at = @run_at WHERE id = @id AND attempt_count = @attempt_count;

-- name: DeleteJob :exec
DELETE FROM outbox WHERE id = @id;
