-- +goose Up

-- One row for each stored audio file. The quota counts these sizes, not those that devices report.
CREATE TABLE media_files (
    owner_id     uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    recording_id uuid NOT NULL,
    size_bytes   bigint NOT NULL,
    PRIMARY KEY (owner_id, recording_id)
);
