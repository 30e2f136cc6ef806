INSERT INTO time_reports (id, firm_id, employee_id, week_start, status, version, total_hours)
VALUES ('00000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000006', '2027-01-04', 'approved', 3, 7.25);
INSERT INTO time_entries (id, firm_id, employee_id, project_id, report_id, work_date, hours, description, billable, created_at)
VALUES ('00000000-0000-4000-8000-000000000012', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000008', '2027-01-05', 7.25, 'Loop checks', true, '2027-01-06Z');
INSERT INTO time_entry_mutations VALUES ('00000000-0000-4000-8000-000000000012', gen_random_uuid());
