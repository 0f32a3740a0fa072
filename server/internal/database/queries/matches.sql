-- name: ListMatchesByID :many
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
FROM match_members AS member
JOIN matches ON matches.id = member.match_id
JOIN profiles AS partner ON partner.id = member.partner_id
JOIN match_members AS partner_member
    ON partner_member.match_id = member.match_id AND partner_member.profile_id = member.partner_id
LEFT JOIN messages
    ON messages.match_id = matches.id AND messages.sequence_number = matches.last_sequence_number
WHERE member.profile_id = ANY(@member_ids::uuid[]) AND member.match_id = ANY(@match_ids::text[])
ORDER BY member.last_message_at DESC, member.match_id DESC;
