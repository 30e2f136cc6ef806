-- +goose Up
CREATE TABLE notifications (
    id                uuid PRIMARY KEY,
    firm_id           uuid NOT NULL,
    recipient_id      uuid NOT NULL,
    actor_id          uuid,
    kind              text NOT NULL,
    subject_id        uuid,
    deduplication_key text,
    created_at        timestamptz NOT NULL,
    read_at           timestamptz,
    UNIQUE (recipient_id, deduplication_key),
    FOREIGN KEY (firm_id, recipient_id) REFERENCES employees (firm_id, id),
    FOREIGN KEY (firm_id, actor_id) REFERENCES employees (firm_id, id)
);
CREATE INDEX ON notifications (recipient_id, created_at, id);
