INSERT INTO client_companies (id, firm_id, name, tax_id, active) VALUES ('00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000001', 'Norvale Energy', 'DE 811204350', true);
INSERT INTO work_locations (id, firm_id, client_company_id, name, latitude, longitude, radius_m)
VALUES ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000003', 'East refinery', 48.1, 11.5, 300);
INSERT INTO work_periods (id, firm_id, name, weekdays, start_time, end_time, break_minutes, daily_target_hours)
VALUES ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000001', 'Night shift', '{1,2,3,4,5}', '22:00', '06:00', 30, 7.5);
INSERT INTO holidays (id, firm_id, date, name) VALUES (gen_random_uuid(), '00000000-0000-4000-8000-000000000001', '2027-01-01', 'New Year''s Day');
