-- +goose Up

-- One row for each push or upload. The account's revision is that of its latest checkpoint.
CREATE TABLE checkpoints (
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id       uuid NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (owner_id, id),
    UNIQUE (owner_id, revision)
);

-- No foreign key joins the record tables: a child may arrive before its parent.
CREATE TABLE reeds (
    owner_id            uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id                  uuid NOT NULL,
    revision            bigint NOT NULL,
    updated_at          timestamptz NOT NULL,
    deleted             boolean NOT NULL,
    label               text NOT NULL,
    instrument          text NOT NULL,
    instrument_id       uuid,
    brand               text NOT NULL,
    cut                 text NOT NULL,
    strength            text NOT NULL,
    box                 text NOT NULL,
    opened_on           date NOT NULL,
    routine_id          uuid,
    is_break_in_skipped boolean NOT NULL,
    retired_on          date,
    retire_reason       text,
    notes               text NOT NULL,
    created_at          timestamptz NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON reeds (owner_id, revision);

CREATE TABLE routines (
    owner_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id         uuid NOT NULL,
    revision   bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted    boolean NOT NULL,
    name       text NOT NULL,
    steps      jsonb NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON routines (owner_id, revision);

CREATE TABLE instruments (
    owner_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id         uuid NOT NULL,
    revision   bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted    boolean NOT NULL,
    name       text NOT NULL,
    type       text NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON instruments (owner_id, revision);

CREATE TABLE mouthpieces (
    owner_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id            uuid NOT NULL,
    revision      bigint NOT NULL,
    updated_at    timestamptz NOT NULL,
    deleted       boolean NOT NULL,
    name          text NOT NULL,
    instrument_id uuid NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON mouthpieces (owner_id, revision);

CREATE TABLE sessions (
    owner_id            uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id                  uuid NOT NULL,
    revision            bigint NOT NULL,
    updated_at          timestamptz NOT NULL,
    deleted             boolean NOT NULL,
    reed_id             uuid NOT NULL,
    instrument_id       uuid NOT NULL,
    mouthpiece_id       uuid,
    started_at          timestamptz NOT NULL,
    ended_at            timestamptz,
    duration_sec        integer NOT NULL,
    local_date          date NOT NULL,
    is_break_in         boolean NOT NULL,
    step_index          integer,
    routine_id          uuid,
    step_count          integer,
    target_duration_sec integer,
    rating              integer,
    notes               text NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON sessions (owner_id, revision);

CREATE TABLE recordings (
    owner_id     uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id           uuid NOT NULL,
    revision     bigint NOT NULL,
    updated_at   timestamptz NOT NULL,
    deleted      boolean NOT NULL,
    session_id   uuid NOT NULL,
    reed_id      uuid NOT NULL,
    recorded_at  timestamptz NOT NULL,
    duration_sec integer NOT NULL,
    size_bytes   integer NOT NULL,
    waveform     jsonb NOT NULL,
    loudness_db  double precision NOT NULL,
    remote_path  text,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON recordings (owner_id, revision);

CREATE TABLE adjustments (
    owner_id    uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id          uuid NOT NULL,
    revision    bigint NOT NULL,
    updated_at  timestamptz NOT NULL,
    deleted     boolean NOT NULL,
    reed_id     uuid NOT NULL,
    type        text NOT NULL,
    adjusted_at timestamptz NOT NULL,
    local_date  date NOT NULL,
    notes       text NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON adjustments (owner_id, revision);

CREATE TABLE settings (
    owner_id          uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id                text NOT NULL,
    revision          bigint NOT NULL,
    updated_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    theme             text NOT NULL,
    accent            text NOT NULL,
    timer_style       text NOT NULL,
    retire_min_rating double precision NOT NULL,
    retire_window     integer NOT NULL,
    retire_max_hours  double precision,
    PRIMARY KEY (owner_id, id)
);
