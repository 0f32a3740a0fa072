-- name: HasRankingProfile :one
SELECT EXISTS (SELECT FROM ranking_profiles WHERE profile_id = @profile_id);

-- name: ListSuggestedPairs :many
SELECT * FROM profile_pairs
WHERE viewer_id = @viewer_id AND candidate_id = ANY(ARRAY(
    SELECT profile_id FROM rank_suggestions(
        @viewer_id, @passes_expired_until::timestamptz,
        (@start_score::integer, @start_created_at::timestamptz, @start_id::uuid), @row_limit::integer
    )
))
ORDER BY score DESC, created_at DESC, candidate_id;

-- name: ListInboundLikePairs :many
SELECT * FROM profile_pairs
WHERE viewer_id = @viewer_id AND candidate_id = ANY(ARRAY(
    SELECT pending.profile_id FROM list_pending_likes(@viewer_id, @passes_expired_until::timestamptz) AS pending
    WHERE is_after(
        (@start_score::integer, @start_created_at::timestamptz, @start_id::uuid),
        pending.score, pending.created_at, pending.profile_id
    )
    ORDER BY pending.score DESC, pending.created_at DESC, pending.profile_id
    LIMIT @row_limit::integer
))
ORDER BY score DESC, created_at DESC, candidate_id;

-- name: CountInboundLikes :one
SELECT count(*) FROM list_pending_likes(@viewer_id::uuid, @passes_expired_until::timestamptz);

-- name: GetReadablePair :one
SELECT * FROM profile_pairs
WHERE viewer_id = @viewer_id AND candidate_id = @candidate_id
    AND NOT EXISTS (SELECT FROM separations WHERE separations.profile_id = @viewer_id AND other_id = @candidate_id)
    AND (is_listed OR EXISTS (
        SELECT FROM match_members WHERE match_id = @match_id AND match_members.profile_id = @viewer_id
    ));
