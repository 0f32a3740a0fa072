-- +goose Up
-- PostgreSQL inlines the functions of this file into the calling query. Declaring one STRICT, or
-- adding a SET clause, prevents that.

-- The columns of a candidate that score_pair reads.
CREATE TYPE score_inputs AS (
    industry_mask             integer,
    stage_mask                integer,
    cooperation_mask          integer,
    amount_min_eur            integer,
    amount_max_eur            integer,
    startup_industry_count    smallint,
    startup_cooperation_count smallint
);

-- The only definition of the score. candidate is any row with the columns of score_inputs. An
-- investor's denominators are 0, so their sum is the startup's whichever side the viewer is on.
CREATE FUNCTION score_pair(viewer ranking_profiles, candidate anyelement, shares_community boolean)
RETURNS TABLE (
    industry integer, stage integer, amount integer, community integer, cooperation integer, score integer
)
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    SELECT *, industry + stage + amount + community + cooperation
    FROM (
        SELECT
            30 * count_bits(viewer.industry_mask & candidate.industry_mask)
                / greatest(viewer.startup_industry_count + candidate.startup_industry_count, 1) AS industry,
            CASE WHEN viewer.stage_mask & candidate.stage_mask <> 0 THEN 25 ELSE 0 END AS stage,
            CASE
                WHEN candidate.amount_min_eur <= viewer.amount_max_eur
                    AND candidate.amount_max_eur >= viewer.amount_min_eur THEN 25
                -- 0.5 * ticket minimum <= funding sought <= 1.5 * ticket maximum, in integers.
                WHEN viewer.is_startup
                    AND candidate.amount_min_eur <= 2 * viewer.amount_max_eur
                    AND 2 * viewer.amount_min_eur <= 3 * candidate.amount_max_eur::bigint THEN 13
                WHEN NOT viewer.is_startup
                    AND viewer.amount_min_eur <= 2 * candidate.amount_max_eur
                    AND 2 * candidate.amount_min_eur <= 3 * viewer.amount_max_eur::bigint THEN 13
                ELSE 0
            END AS amount,
            CASE WHEN shares_community THEN 10 ELSE 0 END AS community,
            -- 10 * shared / total, rounded half up.
            (20 * count_bits(viewer.cooperation_mask & candidate.cooperation_mask)
                / greatest(viewer.startup_cooperation_count + candidate.startup_cooperation_count, 1) + 1) / 2 AS cooperation
    ) AS terms
$$;

CREATE FUNCTION get_earth_radius_km() RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT 6371::double precision $$;

-- The haversine formula. Rounding can push the argument of asin above 1 for antipodes.
CREATE FUNCTION compute_distance_km(
    from_lat double precision, from_lng double precision, to_lat double precision, to_lng double precision
) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    SELECT CASE WHEN from_lat IS NOT NULL AND to_lat IS NOT NULL THEN
        2 * get_earth_radius_km() * asin(least(1, sqrt(
            sin(radians(to_lat - from_lat) / 2) ^ 2
            + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ^ 2
        )))
    END
$$;

-- Returns an upper bound of the degrees of latitude that radius_km spans.
CREATE FUNCTION compute_lat_span(radius_km integer) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT degrees(radius_km / get_earth_radius_km()) + 1e-9 $$;

-- Returns an upper bound of the degrees of longitude that radius_km spans from a point. Returns
-- 360 when the circle contains a pole or crosses the antimeridian.
CREATE FUNCTION compute_lng_span(lat double precision, lng double precision, radius_km integer)
RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    SELECT CASE WHEN abs(lng) + span < 180 THEN span ELSE 360 END
    FROM (
        SELECT CASE
            WHEN abs(lat) + compute_lat_span(radius_km) < 90
            THEN asind(least(1, sind(compute_lat_span(radius_km)) / cosd(lat)))
        END AS span
    ) AS spans
$$;

-- The filters that a posting can answer. candidate is a ranking_profiles or ranking_postings row.
CREATE FUNCTION passes_attribute_filters(viewer ranking_profiles, filter ranking_filters, candidate anyelement)
RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    SELECT (filter.industry_mask IS NULL
            OR candidate.industry_mask & filter.industry_mask <> 0 OR candidate.is_open_to_all_industries)
        AND (filter.stage_mask IS NULL OR candidate.stage_mask & filter.stage_mask <> 0)
        AND (filter.cooperation_mask IS NULL OR candidate.cooperation_mask & filter.cooperation_mask <> 0)
        AND (filter.amount_min_eur IS NULL OR candidate.amount_max_eur >= filter.amount_min_eur)
        AND (filter.amount_max_eur IS NULL OR candidate.amount_min_eur <= filter.amount_max_eur)
        AND (filter.country_codes IS NULL OR candidate.country_code = ANY(filter.country_codes))
        AND (filter.radius_km IS NULL OR (
            -- Comparing latitudes rejects most candidates without trigonometry.
            abs(candidate.lat - viewer.lat) <= compute_lat_span(filter.radius_km)
            AND compute_distance_km(viewer.lat, viewer.lng, candidate.lat, candidate.lng) <= filter.radius_km
        ))
$$;

-- Returns the profiles that are never suggested to viewer_id. A matched pair has both likes.
CREATE FUNCTION list_excluded_ids(viewer_id uuid, passes_expired_until timestamptz) RETURNS SETOF uuid
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
    SELECT to_id FROM swipes
    WHERE from_id = viewer_id AND (decision = 'like' OR created_at > passes_expired_until)
    UNION ALL
    SELECT other_id FROM separations WHERE profile_id = viewer_id
$$;

-- A position in the order of suggestions: score descending, created_at descending, profile_id.
CREATE TYPE ranking_position AS (score integer, created_at timestamptz, profile_id uuid);

CREATE FUNCTION is_after(start ranking_position, score integer, created_at timestamptz, profile_id uuid)
RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT (score, created_at, start.profile_id) < (start.score, start.created_at, profile_id) $$;

-- What a suggestion shows about each pair of profiles from opposite sides.
CREATE VIEW profile_pairs AS
SELECT
    viewer.profile_id AS viewer_id,
    candidate.profile_id AS candidate_id,
    candidate.created_at,
    candidate.is_listed,
    points.score::integer AS score,
    points.industry::integer AS industry,
    points.stage::integer AS stage,
    points.amount::integer AS amount,
    points.community::integer AS community,
    points.cooperation::integer AS cooperation,
    round(compute_distance_km(viewer.lat, viewer.lng, candidate.lat, candidate.lng))::integer AS distance_km,
    CASE WHEN points.community = 0 THEN '[]' ELSE (
        SELECT jsonb_agg(jsonb_build_object('id', id, 'name', name) ORDER BY name, id)
        FROM communities WHERE id = ANY(viewer.community_ids) AND id = ANY(candidate.community_ids)
    ) END::jsonb AS shared_communities
FROM ranking_profiles AS viewer
JOIN ranking_profiles AS candidate ON candidate.is_startup <> viewer.is_startup
CROSS JOIN score_pair(viewer, candidate, viewer.community_ids && candidate.community_ids) AS points;
