INSERT INTO firms VALUES ('00000000-0000-4000-8000-000000000001', 'Meridian Engineering', 'Europe/Berlin', 'EUR', '2026-01-05Z');
INSERT INTO accounts VALUES ('00000000-0000-4000-8000-000000000002', 'lukasz@example.com', 'hash', 'pt-BR', false, '2026-01-05Z', NULL, '2026-01-05Z');
INSERT INTO sessions VALUES ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000002', 3, '2027-04-01Z', '2026-01-05Z');
INSERT INTO account_codes VALUES ('00000000-0000-4000-8000-000000000002', 'reset', '\x0102', '2027-01-14Z');
INSERT INTO outbox_messages (id, kind, payload, created_at) VALUES (gen_random_uuid(), 'reset_mail', jsonb_build_object('accountId', '00000000-0000-4000-8000-000000000002'), '2027-01-14Z');
