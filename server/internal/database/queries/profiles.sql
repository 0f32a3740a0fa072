-- name: GetProfileRow :one
SELECT * FROM profiles WHERE id = @id;

-- name: ListProfiles :many
-- startup and investor are JSON in the shape of StartupDetails and InvestorDetails, or NULL.
SELECT
    sqlc.embed(profiles),
    accounts.email,
    accounts.email_verified_at,
    (
        SELECT jsonb_build_object(
            'stage', stage,
            'fundingSoughtEur', funding_sought_eur,
            'businessModel', business_model,
            'founders', ARRAY(
                SELECT jsonb_build_object('name', founders.name, 'role', role, 'bio', bio)
                FROM founders WHERE founders.profile_id = profiles.id ORDER BY position
            )
        )
        FROM startup_details WHERE startup_details.profile_id = profiles.id
    )::jsonb AS startup,
    (
        SELECT jsonb_build_object(
            'stages', stages,
            'ticketMinEur', ticket_min_eur,
            'ticketMaxEur', ticket_max_eur,
            'portfolio', portfolio,
            'thesis', thesis,
            'isOpenToAllIndustries', is_open_to_all_industries
        )
        FROM investor_details WHERE investor_details.profile_id = profiles.id
    )::jsonb AS investor
FROM profiles
JOIN accounts ON accounts.id = profiles.id
WHERE profiles.id = ANY(@ids::uuid[]);

-- name: UpsertProfile :exec
WITH used_media AS (
    UPDATE media SET is_in_use = true WHERE media.id = @logo_id OR media.id = ANY(@photo_ids::uuid[])
)
INSERT INTO profiles (
    id, kind, status, has_been_live, name, tagline, city, country_code, lat, lng, industries,
    cooperation_models, website, logo_id, photo_ids, created_at, updated_at
) VALUES (
    @id, @kind, @status, @has_been_live, @name, @tagline, @city, @country_code, @lat, @lng,
    @industries, @cooperation_models, @website, @logo_id, @photo_ids, @now, @now
)
ON CONFLICT (id) DO UPDATE
SET kind = excluded.kind, status = excluded.status, name = excluded.name,
    tagline = excluded.tagline, city = excluded.city, country_code = excluded.country_code,
    lat = excluded.lat, lng = excluded.lng, industries = excluded.industries,
    cooperation_models = excluded.cooperation_models, website = excluded.website,
    logo_id = excluded.logo_id, photo_ids = excluded.photo_ids, updated_at = excluded.updated_at,
    has_been_live = profiles.has_been_live OR excluded.has_been_live,
    created_at = CASE WHEN profiles.has_been_live THEN profiles.created_at ELSE excluded.created_at END;

-- name: DeleteProfileDetails :exec
WITH deleted AS (DELETE FROM startup_details WHERE startup_details.profile_id = @profile_id)
DELETE FROM investor_details WHERE investor_details.profile_id = @profile_id;

-- name: CreateStartupDetails :exec
INSERT INTO startup_details (profile_id, stage, funding_sought_eur, business_model)
VALUES (@profile_id, @stage, @funding_sought_eur, @business_model);

-- name: CreateFounder :exec
INSERT INTO founders (profile_id, position, name, role, bio)
VALUES (@profile_id, @position, @name, @role, @bio);

-- name: CreateInvestorDetails :exec
INSERT INTO investor_details (
    profile_id, stages, ticket_min_eur, ticket_max_eur, portfolio, thesis, is_open_to_all_industries
) VALUES (
    @profile_id, @stages, @ticket_min_eur, @ticket_max_eur, @portfolio, @thesis,
    @is_open_to_all_industries
);
