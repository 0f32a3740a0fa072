-- name: CreateSession :one
INSERT INTO sessions (account_id, created_at, expires_at)
VALUES (@account_id, @created_at, @expires_at)
RETURNING id;

-- name: IsSessionActive :one
SELECT EXISTS (
    SELECT FROM sessions
    JOIN accounts ON accounts.id = sessions.account_id
    WHERE sessions.id = @id AND accounts.suspended_at IS NULL
);

-- name: ExtendSession :execrows
UPDATE sessions SET expires_at = @expires_at WHERE id = @id;

-- name: DeleteSession :execrows
DELETE FROM sessions WHERE id = @id;

-- name: DeleteOtherSessions :many
DELETE FROM sessions WHERE account_id = @account_id AND id <> @kept_session_id RETURNING id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: CreateRefreshToken :exec
INSERT INTO refresh_tokens (session_id, token_hash) VALUES (@session_id, @token_hash);

-- name: IsRefreshTokenUsed :one
SELECT is_used FROM refresh_tokens WHERE session_id = @session_id AND token_hash = @token_hash;

-- name: UseRefreshToken :exec
-- Invalidates the predecessor of the token, and the other successors of that predecessor.
WITH deleted AS (
    DELETE FROM refresh_tokens AS other
    WHERE other.session_id = @session_id AND other.token_hash <> @token_hash
)
UPDATE refresh_tokens AS used SET is_used = true
WHERE used.session_id = @session_id AND used.token_hash = @token_hash;

-- name: LockPushToken :exec
SELECT pg_advisory_xact_lock(hashtextextended(@push_token::text, 0));

-- name: DeleteDeviceTokens :exec
DELETE FROM device_tokens WHERE session_id = @session_id OR push_token = sqlc.narg(push_token);

-- name: CreateDeviceToken :execrows
INSERT INTO device_tokens (session_id, push_token, platform)
SELECT id, @push_token, @platform FROM sessions WHERE sessions.id = @session_id FOR KEY SHARE;

-- name: ListInactiveSessionIDs :many
SELECT unnest(@ids::uuid[])::uuid AS id
EXCEPT
SELECT sessions.id FROM sessions
JOIN accounts ON accounts.id = sessions.account_id
WHERE sessions.id = ANY(@ids::uuid[]) AND accounts.suspended_at IS NULL;
