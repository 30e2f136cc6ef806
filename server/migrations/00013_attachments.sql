-- +goose Up
-- The content is the file FILE_DIRECTORY/attachments/ID.
CREATE TABLE attachments (
    id           uuid PRIMARY KEY,
    firm_id      uuid NOT NULL,
    employee_id  uuid NOT NULL,
    report_id    uuid NOT NULL,
    week_start   date NOT NULL,
    file_name    text NOT NULL,
    content_type text NOT NULL,
    byte_count   integer NOT NULL CHECK (byte_count > 0),
    sha256       bytea NOT NULL,
    created_at   timestamptz NOT NULL,
    UNIQUE (report_id, sha256),
    FOREIGN KEY (firm_id, employee_id, report_id) REFERENCES time_reports (firm_id, employee_id, id)
);
CREATE INDEX ON attachments (firm_id, id);
CREATE INDEX ON attachments (employee_id, id);

-- A row is stored before its file is written, and deleted with the insert of its attachment. One
-- that remains names a file to remove, also after a crash.
CREATE TABLE pending_uploads (
    id         uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
);
