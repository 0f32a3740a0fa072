-- name: RequestMailCode :one
INSERT INTO mail_codes (account_id, purpose, request_id, expires_at)
VALUES (@account_id, @purpose, gen_random_uuid(), @expires_at)
ON CONFLICT (account_id, purpose) DO UPDATE
SET request_id = excluded.request_id, code_hash = NULL, attempt_count = 0, expires_at = excluded.expires_at
RETURNING request_id;

-- name: SetMailCode :one
UPDATE mail_codes SET code_hash = @code_hash, expires_at = @expires_at
FROM accounts
WHERE request_id = @request_id AND accounts.id = mail_codes.account_id
RETURNING mail_codes.purpose, accounts.email, accounts.language;

-- name: CountMailCodeAttempt :one
UPDATE mail_codes SET attempt_count = attempt_count + 1
WHERE account_id = @account_id AND purpose = @purpose AND code_hash IS NOT NULL
    AND expires_at > @now AND attempt_count < @attempt_max_count::integer
RETURNING request_id, code_hash;

-- name: DeleteMailCode :exec
DELETE FROM mail_codes WHERE request_id = @request_id;

-- name: DeleteExpiredMailCodes :exec
DELETE FROM mail_codes WHERE expires_at <= @expired_before;

-- name: SetEmailVerified :one
UPDATE accounts SET email_verified_at = @verified_at::timestamptz WHERE id = @id RETURNING *;
