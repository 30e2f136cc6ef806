-- +goose Up
CREATE TABLE projects (
    id                    uuid PRIMARY KEY,
    firm_id               uuid NOT NULL REFERENCES firms,
    code                  text NOT NULL,
    name                  text NOT NULL,
    sort_name             text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED,
    client_company_id     uuid NOT NULL,
    work_location_id      uuid,
    start_date            date NOT NULL,
    end_date              date CHECK (end_date >= start_date),
    budget_hours          numeric CHECK (budget_hours > 0),
    status                text NOT NULL CHECK (status IN ('planned', 'active', 'on_hold', 'closed')),
    purchase_order_number text,
    UNIQUE (firm_id, id),
    CONSTRAINT projects_client_company_fkey
        FOREIGN KEY (firm_id, client_company_id) REFERENCES client_companies (firm_id, id),
    CONSTRAINT projects_work_location_fkey
        FOREIGN KEY (firm_id, work_location_id) REFERENCES work_locations (firm_id, id)
);
CREATE UNIQUE INDEX projects_code_key ON projects (firm_id, lower(code));
CREATE INDEX ON projects (firm_id, sort_name, id);

-- A clock-in made offline is judged by the status that the project had at its time.
CREATE TABLE project_inactive_periods (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    started_at timestamptz NOT NULL,
    ended_at   timestamptz
);
CREATE INDEX ON project_inactive_periods (project_id);

CREATE TABLE assignments (
    id             uuid PRIMARY KEY,
    firm_id        uuid NOT NULL,
    project_id     uuid NOT NULL,
    employee_id    uuid NOT NULL,
    start_date     date NOT NULL,
    end_date       date CHECK (end_date >= start_date),
    role           text NOT NULL,
    work_period_id uuid NOT NULL,
    hourly_rate    numeric CHECK (hourly_rate >= 0),
    CONSTRAINT assignments_project_fkey FOREIGN KEY (firm_id, project_id) REFERENCES projects (firm_id, id),
    CONSTRAINT assignments_employee_fkey FOREIGN KEY (firm_id, employee_id) REFERENCES employees (firm_id, id),
    CONSTRAINT assignments_work_period_fkey FOREIGN KEY (firm_id, work_period_id) REFERENCES work_periods (firm_id, id)
);
CREATE INDEX ON assignments (employee_id, project_id);
CREATE INDEX ON assignments (project_id);
