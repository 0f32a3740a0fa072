-- name: CreateJob :exec
INSERT INTO outbox (kind, payload, run_at) VALUES (@kind, @payload, @run_at);
