-- name: GetFilter :one
SELECT * FROM filters WHERE owner_id = @owner_id;

-- name: UpsertFilter :exec
INSERT INTO filters (
    owner_id, industries, stages, radius_km, amount_min_eur, amount_max_eur, cooperation_model,
    community_id, country_codes, keyword
) VALUES (
    @owner_id, @industries, @stages, @radius_km, @amount_min_eur, @amount_max_eur, @cooperation_model,
    @community_id, @country_codes, @keyword
)
ON CONFLICT (owner_id) DO UPDATE
SET industries = excluded.industries, stages = excluded.stages, radius_km = excluded.radius_km,
    amount_min_eur = excluded.amount_min_eur, amount_max_eur = excluded.amount_max_eur,
    cooperation_model = excluded.cooperation_model, community_id = excluded.community_id,
    country_codes = excluded.country_codes, keyword = excluded.keyword;

-- name: IsCommunityMember :one
SELECT EXISTS (SELECT FROM memberships WHERE profile_id = @profile_id AND community_id = @community_id);
