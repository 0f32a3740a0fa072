-- name: GetNotificationChannels :one
SELECT
    (email_verified_at IS NOT NULL)::boolean AS is_email_verified,
    ARRAY(
        SELECT session_id FROM sessions JOIN device_tokens ON device_tokens.session_id = sessions.id
        WHERE sessions.account_id = accounts.id
    )::uuid[] AS device_session_ids
FROM accounts
WHERE accounts.id = @account_id AND notifications_enabled;

-- name: GetDeviceToken :one
SELECT * FROM device_tokens WHERE session_id = @session_id;

-- name: DeleteInvalidDeviceToken :exec
DELETE FROM device_tokens WHERE push_token = @push_token;

-- name: ListUnseenMatches :many
SELECT partner.name AS partner_name, member.unread_count
FROM match_members AS member
JOIN profiles AS partner ON partner.id = member.partner_id
WHERE member.profile_id = @profile_id AND (member.unread_count > 0 OR NOT member.is_seen)
    AND partner.status <> 'deleted'
ORDER BY member.last_message_at DESC, member.match_id DESC
LIMIT @max_count;

-- name: GetActivityMail :one
SELECT * FROM activity_mails WHERE account_id = @account_id;

-- name: RecordActivityMail :exec
INSERT INTO activity_mails (account_id, job_id, sent_at) VALUES (@account_id, @job_id, @sent_at)
ON CONFLICT (account_id) DO UPDATE SET job_id = excluded.job_id, sent_at = excluded.sent_at;
