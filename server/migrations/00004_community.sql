-- +goose Up
-- Unlike the unaccent extension, this is immutable, as a generated column requires.
CREATE FUNCTION remove_accents(value text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g');

-- A thread has the id of its first post, which holds its title, author and visibility. The other
-- columns summarise its visible posts, so that a page of threads reads no replies.
CREATE TABLE threads (
    id                 uuid PRIMARY KEY,
    reply_count        integer NOT NULL,
    last_post_sequence bigint NOT NULL,
    last_activity_at   timestamptz NOT NULL
);
CREATE INDEX ON threads (last_post_sequence);

-- A deleted post keeps its row, without its text: it still counts for the rate limit, and a late
-- retry of its request must not create it again.
CREATE TABLE posts (
    id            uuid PRIMARY KEY,
    sequence      bigint GENERATED ALWAYS AS IDENTITY,
    thread_id     uuid NOT NULL REFERENCES threads,
    author_id     uuid REFERENCES accounts ON DELETE SET NULL,
    title         text,
    body          text NOT NULL,
    hidden        boolean NOT NULL,
    deleted       boolean NOT NULL,
    created_at    timestamptz NOT NULL,
    search_vector tsvector
        GENERATED ALWAYS AS (to_tsvector('english', remove_accents(coalesce(title, '') || ' ' || body))) STORED
);
CREATE INDEX ON posts (thread_id, sequence);
CREATE INDEX ON posts (thread_id, author_id);
CREATE INDEX ON posts (author_id, created_at);
CREATE INDEX ON posts USING gin (search_vector);
-- With the default sample the planner overestimates rare words, and scans every thread for them.
ALTER TABLE posts ALTER COLUMN search_vector SET STATISTICS 1000;

CREATE TABLE reports (
    post_id     uuid NOT NULL REFERENCES posts,
    reporter_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    reason      text NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (post_id, reporter_id)
);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    author_id  uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    sequence   bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (blocker_id, author_id)
);
CREATE INDEX ON blocks (author_id);
