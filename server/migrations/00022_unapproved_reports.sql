-- +goose Up
-- Few reports are not approved, so a timesheet preview finds out here without reading the others.
CREATE INDEX time_reports_unapproved_idx ON time_reports (id) WHERE status <> 'approved';
