-- +goose Up
-- Returns a bitmask in which bit n stands for enumeration[n + 1].
CREATE FUNCTION encode_mask(members text[], enumeration text[]) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT coalesce(bit_or(1 << (array_position(enumeration, member) - 1)), 0) FROM unnest(members) AS member $$;

-- Stored masks depend on the order of the three enumerations, so only append to them.
CREATE FUNCTION encode_industries(industries text[]) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    SELECT encode_mask(industries, ARRAY[
        'ai_data', 'enterprise_software', 'developer_tools', 'fintech', 'consumer', 'health',
        'commerce', 'sales_marketing', 'industry_robotics', 'deep_tech', 'media_gaming', 'biotech',
        'legal_govtech', 'logistics', 'real_estate', 'future_of_work', 'cybersecurity',
        'food_agriculture', 'education', 'climate', 'space_defence', 'energy', 'mobility', 'web3'
    ])
$$;

CREATE FUNCTION encode_cooperation_models(models text[]) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    SELECT encode_mask(models, ARRAY[
        'equity', 'pilot', 'co_development', 'mentoring', 'distribution', 'licensing', 'acquisition'
    ])
$$;

CREATE FUNCTION get_all_stages() RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT ARRAY['idea', 'pre_seed', 'seed', 'series_a', 'series_b_plus'] $$;

CREATE FUNCTION encode_stages(stages text[]) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT encode_mask(stages, get_all_stages()) $$;

CREATE FUNCTION count_bits(mask integer) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT bit_count(mask::bit(32))::integer $$;

-- Returns one mask for each set bit of mask.
CREATE FUNCTION list_bits(mask integer) RETURNS SETOF integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    WITH RECURSIVE remainders (remainder) AS (
        SELECT mask WHERE mask <> 0
        UNION ALL
        SELECT remainder & (remainder - 1) FROM remainders WHERE count_bits(remainder) > 1
    )
    SELECT remainder & -remainder FROM remainders
$$;

-- Returns one mask for each subset of the set bits of mask, including mask and 0.
CREATE FUNCTION list_submasks(mask integer) RETURNS SETOF integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    WITH RECURSIVE submasks (submask) AS (
        SELECT mask
        UNION ALL
        SELECT (submask - 1) & mask FROM submasks WHERE submask <> 0
    )
    SELECT submask FROM submasks
$$;

-- Splits at all punctuation: the text search parser would keep "b2b/saas" or "ampline.io" whole.
CREATE FUNCTION build_search_vector(content text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT strip(to_tsvector('simple', regexp_replace(fold_text(content), '[[:punct:]]', ' ', 'g'))) $$;

-- Requires every word of keyword as a prefix, or as a whole word if it has 1 or 2 characters: such a
-- prefix would read much of the index. Returns NULL for a keyword without a word.
CREATE FUNCTION build_search_query(keyword text) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
AS $$
    SELECT string_agg(quote_literal(word) || CASE WHEN length(word) > 2 THEN ':*' ELSE '' END, ' & ')::tsquery
    FROM unnest(tsvector_to_array(build_search_vector(keyword))) AS word
$$;
