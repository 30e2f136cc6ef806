-- +goose Up
CREATE TABLE notifications (
    id                uuid PRIMARY KEY,
    firm_id           uuid NOT NULL,
    recipient_id      uuid NOT NULL,
    actor_id          uuid,
    kind              text NOT NULL,
    subject_id        uuid,
    week_start        date,
    report_count      integer,
    deduplication_key text,
    created_at        timestamptz NOT NULL,
    read_at           timestamptz,
    UNIQUE (recipient_id, deduplication_key),
    FOREIGN KEY (firm_id, recipient_id) REFERENCES employees (firm_id, id),
    FOREIGN KEY (firm_id, actor_id) REFERENCES employees (firm_id, id)
);
CREATE INDEX ON notifications (recipient_id, created_at, id);
CREATE INDEX ON notifications (recipient_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (subject_id) WHERE read_at IS NULL;

CREATE TABLE muted_notification_kinds (
    employee_id uuid NOT NULL REFERENCES employees,
    kind        text NOT NULL,
    PRIMARY KEY (employee_id, kind)
);

-- A token identifies a phone, so it belongs to one session at a time.
CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android')),
    app_id     text NOT NULL
);

-- week_start is the latest Monday whose reminders were stored.
CREATE TABLE weekly_reminder_runs (
    firm_id    uuid PRIMARY KEY REFERENCES firms,
    week_start date NOT NULL
);
