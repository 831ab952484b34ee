INSERT INTO media_files SELECT owner_id, id, size_bytes FROM recordings;
