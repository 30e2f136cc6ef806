-- +goose Up
CREATE TABLE deletion_requests (
    id          uuid PRIMARY KEY,
    firm_id     uuid NOT NULL,
    employee_id uuid NOT NULL,
    status      text NOT NULL CHECK (status IN ('open', 'done', 'declined')),
    created_at  timestamptz NOT NULL,
    decided_by  uuid,
    decided_at  timestamptz CHECK ((decided_at IS NULL) = (status = 'open')),
    FOREIGN KEY (firm_id, employee_id) REFERENCES employees (firm_id, id),
    FOREIGN KEY (firm_id, decided_by) REFERENCES employees (firm_id, id)
);
CREATE UNIQUE INDEX deletion_requests_one_open_key ON deletion_requests (employee_id) WHERE status = 'open';
CREATE INDEX ON deletion_requests (firm_id, created_at, id);

-- Both skip an employee's own entries, which are most rows and the busiest write.
CREATE INDEX ON audit_events (actor_id, created_at) WHERE actor_id <> employee_id;
CREATE INDEX ON audit_events (firm_id, entity, created_at, id) WHERE entity <> 'time_entry';
