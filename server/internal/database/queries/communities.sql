-- name: ListOwnCommunities :many
SELECT communities.id, communities.name
FROM communities
JOIN memberships ON memberships.community_id = communities.id
WHERE memberships.profile_id = @profile_id
ORDER BY fold_text(communities.name), communities.id;

-- name: GetCommunityByCode :one
SELECT id, name, active,
    EXISTS (SELECT FROM memberships WHERE community_id = communities.id AND profile_id = @profile_id) AS is_member
FROM communities
WHERE code = @code;

-- name: CreateMembership :exec
INSERT INTO memberships (profile_id, community_id, joined_at)
VALUES (@profile_id, @community_id, @joined_at);

-- name: DeleteMembership :execrows
DELETE FROM memberships WHERE profile_id = @profile_id AND community_id = @community_id;

-- name: ListFailedJoinAttempts :many
SELECT attempted_at FROM failed_join_attempts WHERE account_id = @account_id ORDER BY attempted_at DESC;

-- name: RecordFailedJoinAttempt :exec
WITH deleted AS (
    DELETE FROM failed_join_attempts AS old
    WHERE old.account_id = @account_id AND old.attempted_at <= @window_start
)
INSERT INTO failed_join_attempts (account_id, attempted_at) VALUES (@account_id, @attempted_at);
