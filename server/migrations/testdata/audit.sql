INSERT INTO audit_events VALUES (gen_random_uuid(), '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000006', 'time_entry', '00000000-0000-4000-8000-000000000012', 'updated', '{"hours": {"from": 8, "to": 7.25}}', '2027-01-06Z');
INSERT INTO audit_events
SELECT gen_random_uuid(), firm_id, id, id, 'employee', id, action, '{}', created_at::timestamptz
FROM employees, (VALUES ('deactivated', '2026-11-06 12:00Z'), ('reactivated', '2026-11-23 12:00Z')) AS changes (action, created_at)
WHERE id = '00000000-0000-4000-8000-000000000006';
