-- +goose Up
CREATE TABLE swipes (
    from_id    uuid NOT NULL REFERENCES profiles,
    to_id      uuid NOT NULL REFERENCES profiles,
    decision   text NOT NULL CHECK (decision IN ('like', 'pass')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (from_id, to_id) INCLUDE (decision, created_at)
);
CREATE INDEX swipes_to_id ON swipes (to_id, decision, from_id);

-- id is the two member ids, sorted and joined with an underscore.
CREATE TABLE matches (
    id                   text COLLATE "C" PRIMARY KEY,
    status               text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'unmatched')),
    created_at           timestamptz NOT NULL,
    last_message_at      timestamptz NOT NULL,
    last_sequence_number integer NOT NULL DEFAULT 0
);

-- Each member's state of an active match. Ending the match deletes both rows.
CREATE TABLE match_members (
    match_id             text COLLATE "C" NOT NULL REFERENCES matches,
    profile_id           uuid NOT NULL REFERENCES profiles,
    partner_id           uuid NOT NULL REFERENCES profiles,
    is_seen              boolean NOT NULL DEFAULT false,
    read_sequence_number integer NOT NULL DEFAULT 0,
    unread_count         integer NOT NULL DEFAULT 0,
    -- A copy of matches.last_message_at, so that one index orders the match list.
    last_message_at      timestamptz NOT NULL,
    -- fold_text of the partner's name, so that a search reads no profile. Triggers maintain it.
    partner_search_name  text NOT NULL,
    PRIMARY KEY (match_id, profile_id)
);
CREATE INDEX match_members_activity ON match_members (profile_id, last_message_at, match_id)
    INCLUDE (partner_search_name);
CREATE INDEX match_members_badge ON match_members (profile_id) INCLUDE (unread_count)
    WHERE unread_count > 0 OR NOT is_seen;

-- +goose StatementBegin
CREATE FUNCTION set_partner_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.partner_search_name := (SELECT fold_text(name) FROM profiles WHERE id = NEW.partner_id);
    RETURN NEW;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER set_partner_search_name BEFORE INSERT ON match_members
FOR EACH ROW EXECUTE FUNCTION set_partner_search_name();

-- +goose StatementBegin
CREATE FUNCTION update_partner_search_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE match_members SET partner_search_name = fold_text(NEW.name)
    WHERE (match_id, profile_id) IN (SELECT match_id, partner_id FROM match_members WHERE profile_id = NEW.id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER update_partner_search_names AFTER UPDATE OF name ON profiles
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION update_partner_search_names();

CREATE TABLE messages (
    id              uuid NOT NULL DEFAULT gen_random_uuid(),
    match_id        text COLLATE "C" NOT NULL REFERENCES matches,
    sequence_number integer NOT NULL,
    sender_id       uuid NOT NULL,
    client_id       text NOT NULL,
    text            text NOT NULL,
    sent_at         timestamptz NOT NULL,
    PRIMARY KEY (match_id, sequence_number),
    UNIQUE (match_id, sender_id, client_id)
);
