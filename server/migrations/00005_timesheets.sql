-- +goose Up
CREATE TABLE time_reports (
    id           uuid PRIMARY KEY,
    firm_id      uuid NOT NULL,
    employee_id  uuid NOT NULL,
    week_start   date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
    status       text NOT NULL CHECK (status IN ('draft', 'submitted', 'approved', 'rejected')),
    version      integer NOT NULL,
    total_hours  numeric NOT NULL,
    submitted_at timestamptz,
    decided_by   uuid CHECK (decided_by <> employee_id),
    decided_at   timestamptz,
    comment      text,
    UNIQUE (employee_id, week_start),
    UNIQUE (firm_id, employee_id, id),
    FOREIGN KEY (firm_id, employee_id) REFERENCES employees (firm_id, id),
    FOREIGN KEY (firm_id, decided_by) REFERENCES employees (firm_id, id)
);
CREATE INDEX ON time_reports (firm_id, status, week_start, id);
CREATE INDEX ON time_reports (firm_id, week_start, id);

CREATE TABLE time_entries (
    id          uuid PRIMARY KEY,
    firm_id     uuid NOT NULL,
    employee_id uuid NOT NULL,
    project_id  uuid NOT NULL,
    report_id   uuid NOT NULL,
    work_date   date NOT NULL,
    hours       numeric NOT NULL CHECK (hours BETWEEN 0.25 AND 24 AND hours % 0.25 = 0),
    description text NOT NULL,
    billable    boolean NOT NULL,
    created_at  timestamptz NOT NULL,
    FOREIGN KEY (firm_id, project_id) REFERENCES projects (firm_id, id),
    FOREIGN KEY (firm_id, employee_id, report_id) REFERENCES time_reports (firm_id, employee_id, id)
);
-- The included columns let the payroll summary read a long period without a heap page per day.
CREATE INDEX ON time_entries (employee_id, work_date) INCLUDE (project_id, hours);
CREATE INDEX ON time_entries (report_id);
CREATE INDEX ON time_entries (project_id, work_date);
CREATE INDEX ON time_entries (firm_id, work_date, created_at, id);

-- The last state of deleted entries, so that a delayed copy of a request cannot restore one.
CREATE TABLE deleted_time_entries (LIKE time_entries, PRIMARY KEY (id));

-- The edits that were applied, so that a delayed copy cannot overwrite a later edit.
CREATE TABLE time_entry_mutations (
    entry_id    uuid NOT NULL,
    mutation_id uuid NOT NULL,
    PRIMARY KEY (entry_id, mutation_id)
);
