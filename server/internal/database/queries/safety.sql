-- name: CreateSeparation :exec
INSERT INTO separations (profile_id, other_id)
VALUES (@first_id, @second_id), (@second_id, @first_id)
ON CONFLICT DO NOTHING;

-- name: CreateReport :exec
INSERT INTO reports (reporter_id, target_id, reason, note, created_at)
SELECT @reporter_id, @target_id, @reason, @note, @created_at
WHERE NOT EXISTS (
    SELECT FROM reports
    WHERE reporter_id = @reporter_id AND target_id = @target_id AND reason = @reason AND note = @note
);
