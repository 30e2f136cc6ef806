-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE leave_requests (
    id          uuid PRIMARY KEY,
    firm_id     uuid NOT NULL,
    employee_id uuid NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('vacation', 'sick', 'other')),
    start_date  date NOT NULL,
    end_date    date NOT NULL CHECK (end_date >= start_date),
    note        text,
    status      text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    decided_by  uuid CHECK (decided_by <> employee_id),
    decided_at  timestamptz,
    comment     text,
    created_at  timestamptz NOT NULL,
    CONSTRAINT leave_requests_employee_fkey FOREIGN KEY (firm_id, employee_id) REFERENCES employees (firm_id, id),
    FOREIGN KEY (firm_id, decided_by) REFERENCES employees (firm_id, id),
    CONSTRAINT leave_requests_no_overlap
        EXCLUDE USING gist (employee_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
        WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX ON leave_requests (employee_id, end_date);
CREATE INDEX ON leave_requests (firm_id, status, start_date);
CREATE INDEX ON leave_requests (firm_id, start_date, id);
