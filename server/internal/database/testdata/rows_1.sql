INSERT INTO accounts VALUES
    ('00000000-0000-4000-8000-000000000001', 'marta@example.com', 'Marta', true, now()),
    ('00000000-0000-4000-8000-000000000002', 'other@example.com', '', false, now());
INSERT INTO login_codes (email, client_network, code_hash, failed_attempts, is_used, created_at)
    SELECT email, '192.0.2.1', '\x01', 2, false, now() FROM accounts;
INSERT INTO auth_sessions SELECT gen_random_uuid(), id, sha256(email::bytea), NULL, now() FROM accounts;
