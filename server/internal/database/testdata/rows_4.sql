INSERT INTO threads VALUES (gen_random_uuid(), 0, 1, now());
INSERT INTO posts (id, thread_id, author_id, title, body, hidden, deleted, created_at)
    SELECT id, id, '00000000-0000-4000-8000-000000000001', 'Title', 'Body', false, false, now() FROM threads;
INSERT INTO reports (post_id, reporter_id, reason, created_at)
    SELECT id, '00000000-0000-4000-8000-000000000002', 'spam', now() FROM posts;
INSERT INTO blocks VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001');
