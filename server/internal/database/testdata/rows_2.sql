INSERT INTO checkpoints SELECT id, gen_random_uuid(), 8 FROM accounts;
INSERT INTO reeds
    SELECT id, gen_random_uuid(), 1, now(), false, 'Box A #1', 'oboe', NULL, 'Brand', 'Cut', '3.5', 'A',
        '2027-03-14', NULL, false, '2027-04-01', 'chipped', 'Notes', now()
    FROM accounts;
INSERT INTO routines
    SELECT id, gen_random_uuid(), 2, now(), false, 'Gentle', '[{"day": 1, "minutes": 5, "instruction": ""}]'
    FROM accounts;
INSERT INTO instruments SELECT id, gen_random_uuid(), 3, now(), false, 'Oboe', 'oboe' FROM accounts;
INSERT INTO mouthpieces SELECT owner_id, gen_random_uuid(), 4, now(), true, 'Bocal', id FROM instruments;
INSERT INTO sessions
    SELECT owner_id, gen_random_uuid(), 5, now(), false, id, gen_random_uuid(), NULL, now(), now(), 300,
        '2027-03-14', true, 0, NULL, 2, 300, 4, 'Notes'
    FROM reeds;
INSERT INTO recordings
    SELECT owner_id, gen_random_uuid(), 6, now(), false, id, reed_id, now(), 95, 1000, '[4, 38]', -21.7, NULL
    FROM sessions;
INSERT INTO adjustments
    SELECT owner_id, gen_random_uuid(), 7, now(), false, id, 'wire', now(), '2027-03-15', 'Notes' FROM reeds;
INSERT INTO settings SELECT id, 'settings', 8, now(), false, 'dark', 'cane', 'bar', 2.5, 5, NULL FROM accounts;
