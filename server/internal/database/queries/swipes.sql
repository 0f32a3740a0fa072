-- name: GetSwipeParticipants :one
SELECT
    coalesce((own.kind = 'startup') <> (target.kind = 'startup'), false)::boolean AS is_opposite_side,
    coalesce(
        target.status IN ('live', 'paused')
            AND NOT EXISTS (SELECT FROM separations WHERE profile_id = own.id AND other_id = target.id),
        false
    )::boolean AS is_available
FROM profiles AS own
LEFT JOIN profiles AS target ON target.id = @target_id
WHERE own.id = @own_id AND own.has_been_live;

-- name: UpsertSwipe :exec
-- A like is final. A pass is replaced by a like, or by a pass once it has expired.
INSERT INTO swipes (from_id, to_id, decision, created_at)
VALUES (@from_id, @to_id, @decision, @created_at)
ON CONFLICT (from_id, to_id) DO UPDATE
SET decision = excluded.decision, created_at = excluded.created_at
WHERE swipes.decision = 'pass'
    AND (excluded.decision = 'like' OR swipes.created_at <= @pass_expired_at::timestamptz);

-- name: GetSwipeDecision :one
SELECT decision FROM swipes WHERE from_id = @from_id AND to_id = @to_id;

-- name: DeleteSwipe :exec
DELETE FROM swipes WHERE from_id = @from_id AND to_id = @to_id;

-- name: CreateMatchIfMutual :execrows
WITH likes AS (
    SELECT from_id, to_id FROM swipes
    WHERE decision = 'like'
        AND (from_id, to_id) IN ((@first_id::uuid, @second_id::uuid), (@second_id::uuid, @first_id::uuid))
), created AS (
    INSERT INTO matches (id, created_at, last_message_at)
    SELECT @match_id::text, @now::timestamptz, @now::timestamptz FROM likes HAVING count(*) = 2
    ON CONFLICT (id) DO NOTHING
    RETURNING id, created_at
)
INSERT INTO match_members (match_id, profile_id, partner_id, last_message_at)
SELECT created.id, likes.from_id, likes.to_id, created.created_at FROM created, likes;
