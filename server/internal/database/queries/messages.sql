-- name: TakeSequenceNumber :one
-- The row lock serializes the messages of a match with each other and with the end of the match.
UPDATE matches
SET last_sequence_number = last_sequence_number + 1,
    last_message_at = greatest(last_message_at, @now::timestamptz)
WHERE id = @match_id AND status = 'active'
RETURNING last_sequence_number, last_message_at;

-- name: CreateMessage :one
INSERT INTO messages (match_id, sequence_number, sender_id, client_id, text, sent_at)
VALUES (@match_id, @sequence_number, @sender_id, @client_id, @text, @sent_at)
ON CONFLICT (match_id, sender_id, client_id) DO NOTHING
RETURNING *;

-- name: GetMessageByClientID :one
SELECT * FROM messages WHERE match_id = @match_id AND sender_id = @sender_id AND client_id = @client_id;

-- name: CountMessageForMembers :many
UPDATE match_members AS member
SET last_message_at = @sent_at,
    unread_count = member.unread_count + (member.profile_id <> @sender_id)::integer
FROM profiles
WHERE member.match_id = @match_id AND profiles.id = member.profile_id
RETURNING member.profile_id, member.is_seen, profiles.status;

-- name: AdvanceReadSequenceNumber :one
-- Subtracts from unread_count instead of recounting: this statement does not see a message that
-- commits while it waits for the row.
WITH target AS (
    SELECT least(last_sequence_number, @sequence_number::bigint)::integer AS sequence_number
    FROM matches WHERE matches.id = @match_id
)
UPDATE match_members AS member
SET read_sequence_number = target.sequence_number,
    unread_count = member.unread_count - (
        SELECT count(*) FROM messages
        WHERE messages.match_id = member.match_id AND messages.sender_id = member.partner_id
            AND messages.sequence_number > member.read_sequence_number
            AND messages.sequence_number <= target.sequence_number
    )
FROM target
WHERE member.match_id = @match_id AND member.profile_id = @reader_id
    AND member.read_sequence_number < target.sequence_number
RETURNING member.read_sequence_number, member.is_seen;

-- name: ListMessagesInRange :many
SELECT * FROM messages
WHERE match_id = @match_id AND sequence_number BETWEEN @first::bigint AND @last::bigint
ORDER BY sequence_number;
