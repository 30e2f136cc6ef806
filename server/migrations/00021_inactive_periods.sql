-- +goose Up
-- The dates between an employee's last day and their reactivation, both exclusive.
CREATE TABLE employee_inactive_periods (
    employee_id    uuid NOT NULL REFERENCES employees,
    deactivated_on date NOT NULL,
    reactivated_on date NOT NULL CHECK (reactivated_on > deactivated_on + 1),
    PRIMARY KEY (employee_id, deactivated_on)
);

-- Earlier reactivations are in the change history.
INSERT INTO employee_inactive_periods
SELECT employee_id, previous_date, date FROM (
    SELECT employee_id, action, date, lag(action) OVER history AS previous_action, lag(date) OVER history AS previous_date
    FROM audit_events JOIN firms ON firms.id = firm_id, LATERAL (SELECT (audit_events.created_at AT TIME ZONE time_zone)::date) local (date)
    WHERE entity = 'employee' AND action IN ('deactivated', 'reactivated')
    WINDOW history AS (PARTITION BY employee_id ORDER BY audit_events.created_at, audit_events.id)
) AS changes
WHERE previous_action = 'deactivated' AND action = 'reactivated' AND date > previous_date + 1;

INSERT INTO report_warning_invalidations (firm_id, employee_id)
SELECT firm_id, id FROM employees WHERE id IN (SELECT employee_id FROM employee_inactive_periods);
