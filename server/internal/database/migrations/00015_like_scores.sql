-- +goose Up
-- A like stores the ranking position of its sender, so that one index orders the inbound likes.
-- liker_score is NULL for a pass, and while the sender is not listed.
ALTER TABLE swipes ADD COLUMN liker_score integer;
ALTER TABLE swipes ADD COLUMN liker_created_at timestamptz;
CREATE INDEX swipes_inbound_likes ON swipes (to_id, liker_score DESC, liker_created_at DESC, from_id)
    WHERE liker_score IS NOT NULL;

-- +goose StatementBegin
CREATE FUNCTION set_liker_position() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
    SELECT CASE WHEN is_listed THEN score END, created_at INTO NEW.liker_score, NEW.liker_created_at
    FROM profile_pairs WHERE viewer_id = NEW.to_id AND candidate_id = NEW.from_id;
    RETURN NEW;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER set_liker_position BEFORE INSERT OR UPDATE OF decision ON swipes
FOR EACH ROW WHEN (NEW.decision = 'like') EXECUTE FUNCTION set_liker_position();

-- The likes that can still be listed. A pair has at most one.
CREATE VIEW unreturned_likes AS
SELECT
    from_id, to_id, liker_score,
    (SELECT score FROM profile_pairs WHERE viewer_id = to_id AND candidate_id = from_id AND is_listed) AS current_score
FROM swipes
WHERE decision = 'like' AND NOT EXISTS (
    SELECT FROM swipes AS answer
    WHERE answer.from_id = swipes.to_id AND answer.to_id = swipes.from_id AND answer.decision = 'like'
);

-- Updates the stored scores of the likes from and to a changed profile.
-- +goose StatementBegin
CREATE FUNCTION refresh_liker_scores(changed_id uuid) RETURNS void
LANGUAGE plpgsql
AS $$
BEGIN
    -- Waits for a concurrent change of the other profile, so that the next statement sees it.
    PERFORM FROM unreturned_likes WHERE changed_id IN (from_id, to_id) ORDER BY from_id, to_id FOR NO KEY UPDATE;
    UPDATE unreturned_likes SET liker_score = current_score
    WHERE changed_id IN (from_id, to_id) AND liker_score IS DISTINCT FROM current_score;
END
$$;
-- +goose StatementEnd

-- Returns the positions of the listed profiles whose like awaits an answer from viewer_id.
CREATE FUNCTION list_pending_likes(viewer_id uuid, passes_expired_until timestamptz)
RETURNS SETOF ranking_position
LANGUAGE sql STABLE
AS $$
    SELECT liker_score, liker_created_at, from_id FROM swipes
    WHERE to_id = viewer_id AND liker_score IS NOT NULL
        AND from_id NOT IN (SELECT * FROM list_excluded_ids(viewer_id, passes_expired_until))
$$;
