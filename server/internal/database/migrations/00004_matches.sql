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
    PRIMARY KEY (match_id, profile_id)
);
CREATE INDEX match_members_activity ON match_members (profile_id, last_message_at, match_id);
CREATE INDEX match_members_badge ON match_members (profile_id) INCLUDE (unread_count)
    WHERE unread_count > 0 OR NOT is_seen;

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
