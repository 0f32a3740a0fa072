-- +goose Up
CREATE TABLE filters (
    owner_id          uuid PRIMARY KEY REFERENCES accounts,
    industries        text[] NOT NULL,
    stages            text[] NOT NULL,
    radius_km         integer,
    amount_min_eur    bigint,
    amount_max_eur    bigint,
    cooperation_model text,
    community_id      uuid,
    country_codes     text[] NOT NULL,
    keyword           text,
    -- Leaving a community clears a filter that names it.
    FOREIGN KEY (owner_id, community_id) REFERENCES memberships ON DELETE SET NULL (community_id)
);
