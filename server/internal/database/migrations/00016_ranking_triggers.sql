-- +goose Up
-- Rebuilds the derived data of one profile. The trigger's argument names the column with its id.
-- +goose StatementBegin
CREATE FUNCTION refresh_ranking() RETURNS trigger
LANGUAGE plpgsql
AS $$
DECLARE
    changed_id uuid := to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0];
    expected ranking_profiles;
    stored ranking_profiles;
BEGIN
    -- The server already holds this lock. An operator's statement takes it here.
    PERFORM FROM accounts WHERE id = changed_id FOR NO KEY UPDATE;
    SELECT * INTO expected FROM ranking_profile_sources WHERE profile_id = changed_id;
    SELECT * INTO stored FROM ranking_profiles WHERE profile_id = changed_id;
    IF stored IS DISTINCT FROM expected THEN
        DELETE FROM ranking_postings WHERE profile_id = changed_id;
        DELETE FROM ranking_profiles WHERE profile_id = changed_id;
        INSERT INTO ranking_profiles SELECT expected.* WHERE expected.profile_id IS NOT NULL;
        INSERT INTO ranking_postings SELECT * FROM ranking_posting_sources WHERE profile_id = changed_id;
        PERFORM refresh_liker_scores(changed_id);
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- The triggers run at the commit, so a profile that changes in several tables is rebuilt once.
CREATE CONSTRAINT TRIGGER refresh_ranking AFTER UPDATE OF suspended_at ON accounts
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_ranking('id');
CREATE CONSTRAINT TRIGGER refresh_ranking AFTER UPDATE ON profiles
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_ranking('id');
CREATE CONSTRAINT TRIGGER refresh_ranking AFTER INSERT OR UPDATE OR DELETE ON startup_details
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_ranking('profile_id');
CREATE CONSTRAINT TRIGGER refresh_ranking AFTER INSERT OR UPDATE OR DELETE ON investor_details
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_ranking('profile_id');
CREATE CONSTRAINT TRIGGER refresh_ranking AFTER INSERT OR UPDATE OR DELETE ON memberships
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_ranking('profile_id');
