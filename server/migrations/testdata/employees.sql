INSERT INTO employees (id, firm_id, account_id, full_name, employee_no, email, hire_date, roles, active, anonymized)
VALUES ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', 'Łukasz Wójcik', '001', 'lukasz@example.com', '2026-01-05', '{employee,manager,hr}', true, false);
