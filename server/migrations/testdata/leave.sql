INSERT INTO leave_requests (id, firm_id, employee_id, kind, start_date, end_date, note, status, created_at)
VALUES (gen_random_uuid(), '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000006', 'vacation', '2027-02-01', '2027-02-05', 'Skiing', 'pending', '2027-01-06Z');
