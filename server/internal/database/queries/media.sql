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
SELECT id, owner_id FROM media WHERE NOT is_in_use AND created_at <= @created_before LIMIT @row_limit;
