-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Removes accents and letter case for searching.
CREATE FUNCTION fold_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
AS $$ SELECT lower(public.unaccent('public.unaccent'::regdictionary, value)) $$;

CREATE TABLE media (
    id           uuid PRIMARY KEY,
    owner_id     uuid NOT NULL REFERENCES accounts,
    content_type text NOT NULL,
    -- Never returns to false: an image that leaves its profile is deleted.
    is_in_use    boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL
);
CREATE INDEX media_owner_id ON media (owner_id);
CREATE INDEX media_unused ON media (created_at) WHERE NOT is_in_use;

-- openapi.yaml defines the values of industries, cooperation_models and stages.
CREATE TABLE profiles (
    id                 uuid PRIMARY KEY REFERENCES accounts,
    kind               text NOT NULL CHECK (kind IN ('startup', 'investor', 'corporate')),
    status             text NOT NULL CHECK (status IN ('draft', 'live', 'paused', 'deleted')),
    has_been_live      boolean NOT NULL,
    name               text NOT NULL,
    tagline            text NOT NULL,
    city               text,
    country_code       text,
    lat                double precision,
    lng                double precision,
    industries         text[] NOT NULL,
    cooperation_models text[] NOT NULL,
    website            text,
    logo_id            uuid,
    photo_ids          uuid[] NOT NULL,
    -- The moment of first going live.
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    CHECK (num_nulls(city, lat, lng) IN (0, 3))
);

CREATE TABLE startup_details (
    profile_id         uuid PRIMARY KEY REFERENCES profiles,
    stage              text NOT NULL,
    funding_sought_eur bigint NOT NULL,
    business_model     text NOT NULL
);

CREATE TABLE founders (
    profile_id uuid NOT NULL REFERENCES startup_details ON DELETE CASCADE,
    position   integer NOT NULL,
    name       text NOT NULL,
    role       text NOT NULL,
    bio        text NOT NULL,
    PRIMARY KEY (profile_id, position)
);

CREATE TABLE investor_details (
    profile_id                uuid PRIMARY KEY REFERENCES profiles,
    stages                    text[] NOT NULL,
    ticket_min_eur            bigint NOT NULL,
    ticket_max_eur            bigint NOT NULL,
    portfolio                 text NOT NULL,
    thesis                    text NOT NULL,
    is_open_to_all_industries boolean NOT NULL,
    CHECK (ticket_min_eur <= ticket_max_eur)
);
