-- name: ListMatchesByID :many
-- Returns each active match of match_ids as the member at the same index of member_ids sees it.
SELECT
    sqlc.embed(member),
    matches.created_at,
    partner.name AS partner_name,
    partner.logo_id AS partner_logo_id,
    partner.kind AS partner_kind,
    partner.status AS partner_status,
    partner_member.read_sequence_number AS partner_read_sequence_number,
    matches.last_sequence_number,
    messages.id AS message_id,
    messages.sender_id AS message_sender_id,
    messages.client_id AS message_client_id,
    messages.text AS message_text,
    messages.sent_at AS message_sent_at
FROM (SELECT unnest(@match_ids::text[]) AS match_id, unnest(@member_ids::uuid[]) AS member_id) AS requested
JOIN match_members AS member
    ON member.match_id = requested.match_id AND member.profile_id = requested.member_id
JOIN matches ON matches.id = member.match_id
JOIN profiles AS partner ON partner.id = member.partner_id
JOIN match_members AS partner_member
    ON partner_member.match_id = member.match_id AND partner_member.profile_id = member.partner_id
LEFT JOIN messages
    ON messages.match_id = matches.id AND messages.sequence_number = matches.last_sequence_number
ORDER BY member.last_message_at DESC, member.match_id DESC;

-- name: ListMatchSortKeys :many
SELECT match_id, last_message_at
FROM match_members
WHERE profile_id = @profile_id
    AND (last_message_at, match_id) < (@before_time::timestamptz, @before_id::text)
    AND strpos(partner_search_name, (SELECT fold_text(@partner_name::text))) > 0
ORDER BY last_message_at DESC, match_id DESC
LIMIT @row_limit;

-- name: CountBadge :one
SELECT coalesce(sum(greatest(unread_count, 1)), 0)::bigint
FROM match_members
WHERE profile_id = @profile_id AND (unread_count > 0 OR NOT is_seen);

-- name: MarkMatchSeen :execrows
UPDATE match_members SET is_seen = true
WHERE match_id = @match_id AND profile_id = @profile_id AND NOT is_seen;

-- name: HasMatch :one
SELECT EXISTS (SELECT FROM matches WHERE id = @id);

-- name: EndMatch :execrows
UPDATE matches SET status = 'unmatched' WHERE id = @id AND status = 'active';

-- name: DeleteMatchMembers :exec
DELETE FROM match_members WHERE match_id = @match_id;

-- name: LockMemberMatches :many
SELECT matches.id, match_members.partner_id
FROM matches
JOIN match_members ON match_members.match_id = matches.id
WHERE match_members.profile_id = @profile_id
ORDER BY matches.id
FOR NO KEY UPDATE OF matches;
