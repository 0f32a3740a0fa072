-- +goose Up
-- The tables of this file are derived data. Triggers keep them equal to their source views, so no
-- other code writes to them. docs/matching.md describes how the ranking reads them.

-- One row for each profile that has been live and is not deleted. Both sides have the same shape: a
-- startup has one stage, and an amount range that holds only its funding sought.
CREATE TABLE ranking_profiles (
    profile_id                uuid PRIMARY KEY,
    created_at                timestamptz NOT NULL,
    industry_mask             integer NOT NULL,
    stage_mask                integer NOT NULL,
    cooperation_mask          integer NOT NULL,
    amount_min_eur            integer NOT NULL,
    amount_max_eur            integer NOT NULL,
    -- The denominators of the score. Both are 0 for an investor.
    startup_industry_count    smallint NOT NULL,
    startup_cooperation_count smallint NOT NULL,
    is_startup                boolean NOT NULL,
    -- Live and not suspended.
    is_listed                 boolean NOT NULL,
    is_open_to_all_industries boolean NOT NULL,
    lat                       double precision,
    lng                       double precision,
    country_code              text,
    community_ids             uuid[] NOT NULL,
    search_vector             tsvector NOT NULL
);
CREATE INDEX ranking_profiles_location ON ranking_profiles (is_startup, lat, lng) WHERE is_listed;
CREATE INDEX ranking_profiles_country_code ON ranking_profiles (is_startup, country_code) WHERE is_listed;
CREATE INDEX ranking_profiles_amount ON ranking_profiles (is_startup, amount_max_eur, amount_min_eur) WHERE is_listed;
-- Without fastupdate, a search never has to read a list of pending entries.
CREATE INDEX ranking_profiles_startup_search ON ranking_profiles USING gin (search_vector)
    WITH (fastupdate = off) WHERE is_listed AND is_startup;
CREATE INDEX ranking_profiles_investor_search ON ranking_profiles USING gin (search_vector)
    WITH (fastupdate = off) WHERE is_listed AND NOT is_startup;
CREATE INDEX ranking_profiles_community_ids ON ranking_profiles USING gin (community_ids) WITH (fastupdate = off);

CREATE VIEW ranking_profile_sources AS
SELECT
    profiles.id AS profile_id,
    profiles.created_at,
    encode_industries(profiles.industries) AS industry_mask,
    encode_stages(coalesce(investor.stages, ARRAY[startup.stage])) AS stage_mask,
    encode_cooperation_models(profiles.cooperation_models) AS cooperation_mask,
    coalesce(investor.ticket_min_eur, startup.funding_sought_eur) AS amount_min_eur,
    coalesce(investor.ticket_max_eur, startup.funding_sought_eur) AS amount_max_eur,
    CASE profiles.kind WHEN 'startup' THEN cardinality(profiles.industries) ELSE 0 END AS startup_industry_count,
    CASE profiles.kind WHEN 'startup' THEN cardinality(profiles.cooperation_models) ELSE 0 END AS startup_cooperation_count,
    profiles.kind = 'startup' AS is_startup,
    profiles.status = 'live' AND accounts.suspended_at IS NULL AS is_listed,
    coalesce(investor.is_open_to_all_industries, false) AS is_open_to_all_industries,
    profiles.lat,
    profiles.lng,
    profiles.country_code,
    ARRAY(SELECT community_id FROM memberships WHERE memberships.profile_id = profiles.id ORDER BY 1) AS community_ids,
    build_search_vector(
        concat_ws(' ', profiles.name, profiles.tagline, startup.business_model, investor.thesis, investor.portfolio)
    ) AS search_vector
FROM profiles
JOIN accounts ON accounts.id = profiles.id
LEFT JOIN startup_details AS startup ON startup.profile_id = profiles.id
LEFT JOIN investor_details AS investor ON investor.profile_id = profiles.id
WHERE profiles.has_been_live AND coalesce(startup.profile_id, investor.profile_id) IS NOT NULL;

-- Packs what the profiles of a bucket have in common into one index column.
CREATE FUNCTION build_bucket_key(
    industry_subset integer, stage_bit integer, startup_industry_count integer, has_amount boolean
) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    SELECT (industry_subset::bigint << 32) + (stage_bit << 8) + (startup_industry_count << 1) + has_amount::integer
$$;

-- The community_id of the postings that every viewer reads.
CREATE FUNCTION get_public_community_id() RETURNS uuid
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT '00000000-0000-0000-0000-000000000000'::uuid $$;

-- An inverted index of the listed profiles. A bucket is the postings with one (bucket_key,
-- community_id). A profile has a posting for each combination of a subset of its industries, one of
-- its stages, and one of its communities or the public one. The other columns are copies.
CREATE TABLE ranking_postings (
    bucket_key                bigint NOT NULL,
    community_id              uuid NOT NULL,
    profile_id                uuid NOT NULL,
    created_at                timestamptz NOT NULL,
    industry_mask             integer NOT NULL,
    stage_mask                integer NOT NULL,
    cooperation_mask          integer NOT NULL,
    amount_min_eur            integer NOT NULL,
    amount_max_eur            integer NOT NULL,
    startup_industry_count    smallint NOT NULL,
    startup_cooperation_count smallint NOT NULL,
    lat                       double precision,
    lng                       double precision,
    is_open_to_all_industries boolean NOT NULL,
    country_code              text
)
-- An index-only scan has to visit the table for each page that changed since the last vacuum.
WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
CREATE INDEX ranking_postings_profile_id ON ranking_postings (profile_id);
-- The amounts are key columns so that the index scan itself can skip postings by amount.
CREATE INDEX ranking_postings_bucket ON ranking_postings (
    bucket_key, community_id, created_at DESC, profile_id, amount_min_eur, amount_max_eur
) INCLUDE (
    industry_mask, stage_mask, cooperation_mask, startup_industry_count, startup_cooperation_count,
    lat, lng, is_open_to_all_industries, country_code
);

CREATE VIEW ranking_posting_sources AS
SELECT
    build_bucket_key(industry_subset, stage_bit, startup_industry_count, amount_max_eur > 0) AS bucket_key,
    community_id, profile_id, created_at, industry_mask, stage_mask, cooperation_mask, amount_min_eur,
    amount_max_eur, startup_industry_count, startup_cooperation_count, lat, lng,
    is_open_to_all_industries, country_code
FROM ranking_profiles,
    list_submasks(industry_mask) AS industry_subset,
    list_bits(stage_mask) AS stage_bit,
    unnest(community_ids || get_public_community_id()) AS community_id
WHERE is_listed;

-- The filter of each profile in the encoding of ranking_profiles. NULL means no restriction.
CREATE VIEW ranking_filters AS
SELECT
    viewer.profile_id,
    nullif(encode_industries(filters.industries), 0) AS industry_mask,
    nullif(encode_stages(filters.stages), 0) AS stage_mask,
    nullif(encode_cooperation_models(ARRAY[filters.cooperation_model]), 0) AS cooperation_mask,
    filters.amount_min_eur,
    filters.amount_max_eur,
    CASE WHEN viewer.lat IS NOT NULL THEN filters.radius_km END AS radius_km,
    nullif(filters.country_codes, '{}') AS country_codes,
    filters.community_id,
    build_search_query(filters.keyword) AS search_query
FROM ranking_profiles AS viewer
JOIN filters ON filters.owner_id = viewer.profile_id;
