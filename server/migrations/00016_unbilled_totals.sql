-- +goose Up
-- The sums of a project's unbilled lines, since pricing a whole firm's for each read is too slow.
-- Rows are derived: the server recreates a missing one on the next read.
CREATE TABLE unbilled_totals (
    project_id    uuid PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    line_count    integer NOT NULL,
    total_hours   numeric NOT NULL,
    unrated_hours numeric NOT NULL,
    total_amount  numeric NOT NULL,
    first_date    date,
    last_date     date
);

-- Changes that outdate unbilled_totals. A row becomes visible together with its change, and
-- inserting it waits for no reader.
CREATE TABLE unbilled_total_invalidations (
    project_id uuid NOT NULL
);
CREATE INDEX ON unbilled_total_invalidations (project_id);

-- +goose StatementBegin
CREATE FUNCTION invalidate_unbilled_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO unbilled_total_invalidations
    SELECT DISTINCT project_id FROM (VALUES (OLD.project_id), (NEW.project_id)) AS versions (project_id)
    WHERE project_id IS NOT NULL;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION invalidate_timesheet_unbilled_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO unbilled_total_invalidations SELECT project_id FROM client_timesheet_projects WHERE timesheet_id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- An approval raises billable_hours, and an assignment sets the rate.
CREATE TRIGGER invalidate_unbilled_totals_on_insert AFTER INSERT ON project_totals
    FOR EACH ROW EXECUTE FUNCTION invalidate_unbilled_totals();
CREATE TRIGGER invalidate_unbilled_totals_on_update AFTER UPDATE ON project_totals
    FOR EACH ROW WHEN (OLD.billable_hours <> NEW.billable_hours) EXECUTE FUNCTION invalidate_unbilled_totals();
CREATE TRIGGER invalidate_unbilled_totals AFTER INSERT OR UPDATE OR DELETE ON assignments
    FOR EACH ROW EXECUTE FUNCTION invalidate_unbilled_totals();
CREATE TRIGGER invalidate_unbilled_totals AFTER INSERT ON client_timesheet_projects
    FOR EACH ROW EXECUTE FUNCTION invalidate_unbilled_totals();
CREATE TRIGGER invalidate_unbilled_totals AFTER UPDATE OF status ON client_timesheets
    FOR EACH ROW WHEN (NEW.status = 'void') EXECUTE FUNCTION invalidate_timesheet_unbilled_totals();

-- +goose Down
DROP FUNCTION invalidate_unbilled_totals, invalidate_timesheet_unbilled_totals CASCADE;
DROP TABLE unbilled_total_invalidations, unbilled_totals;
