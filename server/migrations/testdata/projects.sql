INSERT INTO projects (id, firm_id, code, name, client_company_id, work_location_id, start_date, budget_hours, status)
VALUES ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000001', 'NE-204', 'Compressor retrofit', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000004', '2026-01-05', 100, 'active');
INSERT INTO project_inactive_periods VALUES ('00000000-0000-4000-8000-000000000007', '2026-08-01Z', '2026-08-15Z');
INSERT INTO assignments (id, firm_id, project_id, employee_id, start_date, role, work_period_id, hourly_rate)
VALUES (gen_random_uuid(), '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000006', '2026-01-05', 'Engineer', '00000000-0000-4000-8000-000000000005', 90.50);
