-- name: CreateAccount :one
INSERT INTO accounts (email, password_hash, language, created_at)
VALUES (@email::text, @password_hash::text, @language, @created_at)
ON CONFLICT (email) DO NOTHING
RETURNING id;

-- name: GetAccount :one
SELECT * FROM accounts WHERE id = @id;

-- name: GetAccountByEmail :one
SELECT * FROM accounts WHERE email = @email::text;

-- name: LockAccounts :many
-- The fixed order prevents a deadlock between two members who act on each other.
SELECT * FROM accounts WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: UpdateAccountSettings :one
UPDATE accounts
SET notifications_enabled = coalesce(sqlc.narg(notifications_enabled), notifications_enabled),
    language = coalesce(sqlc.narg(new_language)::text, language)
WHERE id = @id AND deleted_at IS NULL
RETURNING *;

-- name: SetPasswordHash :exec
UPDATE accounts SET password_hash = @password_hash::text WHERE id = @id;

-- name: EraseAccountData :exec
WITH erased_profile AS (
    UPDATE profiles
    SET status = 'deleted', name = '', tagline = '', city = NULL, country_code = NULL, lat = NULL,
        lng = NULL, industries = '{}', cooperation_models = '{}', website = NULL, logo_id = NULL,
        photo_ids = '{}', updated_at = @deleted_at::timestamptz
    WHERE profiles.id = @account_id
), deleted_startup_details AS (
    DELETE FROM startup_details WHERE startup_details.profile_id = @account_id
), deleted_investor_details AS (
    DELETE FROM investor_details WHERE investor_details.profile_id = @account_id
), deleted_swipes AS (
    -- The fixed order prevents a deadlock with a simultaneous deletion of the other member.
    DELETE FROM swipes WHERE (from_id, to_id) IN (
        SELECT from_id, to_id FROM swipes WHERE from_id = @account_id OR to_id = @account_id
        ORDER BY from_id, to_id FOR UPDATE
    )
), deleted_filter AS (
    DELETE FROM filters WHERE filters.owner_id = @account_id
), deleted_memberships AS (
    DELETE FROM memberships WHERE memberships.profile_id = @account_id
), deleted_mail_codes AS (
    DELETE FROM mail_codes WHERE mail_codes.account_id = @account_id
), deleted_activity_mails AS (
    DELETE FROM activity_mails WHERE activity_mails.account_id = @account_id
), deleted_join_attempts AS (
    DELETE FROM failed_join_attempts WHERE failed_join_attempts.account_id = @account_id
)
UPDATE accounts
SET email = NULL, password_hash = NULL, email_verified_at = NULL,
    deleted_at = @deleted_at::timestamptz
WHERE accounts.id = @account_id;
