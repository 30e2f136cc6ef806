-- +goose Up
-- Sums of entries, kept in the transaction that changes a report's status, so that reading them
-- costs the same at any size of history. Used hours are approved, pending hours are submitted, and
-- billable hours are the billable part of the used ones.
CREATE TABLE project_totals (
    project_id     uuid PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    used_hours     numeric NOT NULL,
    pending_hours  numeric NOT NULL,
    billable_hours numeric NOT NULL
);

CREATE TABLE project_week_totals (
    project_id    uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    week_start    date NOT NULL,
    used_hours    numeric NOT NULL,
    pending_hours numeric NOT NULL,
    PRIMARY KEY (project_id, week_start)
);

CREATE TABLE project_employee_totals (
    project_id    uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    employee_id   uuid NOT NULL REFERENCES employees,
    used_hours    numeric NOT NULL,
    pending_hours numeric NOT NULL,
    PRIMARY KEY (project_id, employee_id)
);
