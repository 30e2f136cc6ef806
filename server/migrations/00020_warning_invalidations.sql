-- +goose Up
-- A holiday outdates the warnings of its week alone, and a project those of its assignees. NULL
-- stands for all, as in employee_id. The reader resolves them, since the writer cannot see a report
-- or an assignment that is stored at the same time.
ALTER TABLE report_warning_invalidations ADD COLUMN week_start date, ADD COLUMN project_id uuid;

-- +goose StatementBegin
CREATE FUNCTION invalidate_holiday_report_warnings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO report_warning_invalidations (firm_id, week_start)
    SELECT DISTINCT firm_id, date_trunc('week', date::timestamp)::date
    FROM (VALUES (OLD.firm_id, OLD.date), (NEW.firm_id, NEW.date)) AS versions (firm_id, date)
    WHERE firm_id IS NOT NULL;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION invalidate_project_report_warnings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO report_warning_invalidations (firm_id, project_id) VALUES (NEW.firm_id, NEW.id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE OR REPLACE TRIGGER invalidate_report_warnings AFTER INSERT OR UPDATE OR DELETE ON holidays
    FOR EACH ROW EXECUTE FUNCTION invalidate_holiday_report_warnings();
CREATE OR REPLACE TRIGGER invalidate_report_warnings AFTER UPDATE OF weekdays ON work_periods
    FOR EACH ROW WHEN (OLD.weekdays <> NEW.weekdays) EXECUTE FUNCTION invalidate_report_warnings();
CREATE OR REPLACE TRIGGER invalidate_report_warnings AFTER UPDATE OF status, end_date, work_location_id ON projects
    FOR EACH ROW WHEN ((OLD.status, OLD.end_date, OLD.work_location_id) IS DISTINCT FROM (NEW.status, NEW.end_date, NEW.work_location_id))
    EXECUTE FUNCTION invalidate_project_report_warnings();
