INSERT INTO client_timesheets (id, firm_id, sequence_number, client_company_id, from_date, to_date, status, firm_name, client_name, currency,
    line_count, total_hours, unrated_hours, total_amount, created_at)
VALUES ('00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000001', 1, '00000000-0000-4000-8000-000000000003', '2027-01-01', '2027-01-10', 'void', 'Meridian Engineering', 'Norvale Energy', 'EUR', 1, 7.25, 0, 656.13, '2027-01-11Z');
INSERT INTO client_timesheet_projects (timesheet_id, project_id, code, name) VALUES ('00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000007', 'NE-204', 'Compressor retrofit');
INSERT INTO client_timesheet_lines (timesheet_id, position, entry_id, employee_id, project_id, work_date, hours, description, hourly_rate, amount)
VALUES ('00000000-0000-4000-8000-000000000013', 1, '00000000-0000-4000-8000-000000000012', '00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000007', '2027-01-05', 7.25, 'Loop checks', 90.50, 656.13);
