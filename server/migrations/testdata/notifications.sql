INSERT INTO notifications (id, firm_id, recipient_id, kind, subject_id, created_at) VALUES (gen_random_uuid(), '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000006', 'report_approved', '00000000-0000-4000-8000-000000000008', '2027-01-11Z');
INSERT INTO muted_notification_kinds VALUES ('00000000-0000-4000-8000-000000000006', 'task_commented');
