-- name: CreateMedia :exec
INSERT INTO media (id, owner_id, content_type, created_at)
VALUES (@id, @owner_id, @content_type, @created_at);

-- name: GetMedia :one
SELECT * FROM media WHERE id = @id;

-- name: ListOwnedMediaIDs :many
SELECT id FROM media WHERE owner_id = @owner_id;

-- name: DeleteMedia :exec
DELETE FROM media WHERE id = ANY(@ids::uuid[]);

-- name: ListUnreferencedMedia :many
SELECT media.id, media.owner_id
FROM media
LEFT JOIN profiles ON profiles.id = media.owner_id
WHERE media.created_at <= @created_before
    AND (media.id = profiles.logo_id OR media.id = ANY(profiles.photo_ids)) IS NOT TRUE
LIMIT @row_limit;
