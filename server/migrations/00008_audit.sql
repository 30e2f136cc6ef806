-- +goose Up
-- Rows hold ids and never a name, an address or a phone number. actor_id is always the caller, and
-- there is no foreign key, which would add three lookups to every write.
CREATE TABLE audit_events (
    id          uuid PRIMARY KEY,
    firm_id     uuid NOT NULL,
    actor_id    uuid NOT NULL,
    employee_id uuid NOT NULL,
    entity      text NOT NULL,
    entity_id   uuid NOT NULL,
    action      text NOT NULL,
    changes     jsonb NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON audit_events (firm_id, created_at, id);
CREATE INDEX ON audit_events (employee_id, created_at);
