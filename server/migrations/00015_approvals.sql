-- +goose Up
CREATE INDEX ON time_reports (firm_id, decided_at, id) WHERE decided_at IS NOT NULL;
CREATE INDEX ON time_reports (decided_by) WHERE decided_by IS NOT NULL;

-- The submitted reports with their warnings. The inbox sorts by these, and evaluating a whole firm's
-- for each page is too slow. Rows are derived: the read after an invalidation recreates them.
CREATE TABLE report_warnings (
    report_id           uuid PRIMARY KEY REFERENCES time_reports ON DELETE CASCADE,
    firm_id             uuid NOT NULL,
    employee_id         uuid NOT NULL,
    week_start          date NOT NULL,
    version             integer NOT NULL,
    total_hours         numeric NOT NULL,
    codes               text[] NOT NULL,
    over_clocked_hours  numeric NOT NULL,
    under_clocked_hours numeric NOT NULL
);
CREATE INDEX ON report_warnings (firm_id, employee_id);

-- Changes that outdate report_warnings, for one employee or, with NULL, for the whole firm. A row
-- becomes visible together with its change, and inserting it waits for no reader.
CREATE TABLE report_warning_invalidations (
    firm_id     uuid NOT NULL,
    employee_id uuid
);
CREATE INDEX ON report_warning_invalidations (firm_id);

-- The argument names the column with the employee's id. Without one, the whole firm is affected.
-- +goose StatementBegin
CREATE FUNCTION invalidate_report_warnings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO report_warning_invalidations
    SELECT DISTINCT (changed ->> 'firm_id')::uuid, (changed ->> TG_ARGV[0])::uuid
    FROM (VALUES (to_jsonb(OLD)), (to_jsonb(NEW))) AS versions (changed)
    WHERE changed IS NOT NULL;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- Clocking is the busiest write, so it leaves a row only when its week is already submitted.
-- +goose StatementBegin
CREATE FUNCTION invalidate_shift_report_warnings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO report_warning_invalidations
    SELECT firm_id, employee_id FROM time_reports
    WHERE employee_id = NEW.employee_id AND status = 'submitted' AND week_start IN (
        date_trunc('week', NEW.work_date::timestamp)::date, date_trunc('week', OLD.work_date::timestamp)::date);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER invalidate_report_warnings_on_insert AFTER INSERT ON time_reports
    FOR EACH ROW WHEN (NEW.status = 'submitted') EXECUTE FUNCTION invalidate_report_warnings('employee_id');
CREATE TRIGGER invalidate_report_warnings_on_update AFTER UPDATE ON time_reports
    FOR EACH ROW WHEN (OLD.status = 'submitted' OR NEW.status = 'submitted') EXECUTE FUNCTION invalidate_report_warnings('employee_id');
CREATE TRIGGER invalidate_report_warnings AFTER INSERT OR UPDATE ON shifts
    FOR EACH ROW EXECUTE FUNCTION invalidate_shift_report_warnings();
CREATE TRIGGER invalidate_report_warnings AFTER INSERT OR UPDATE OR DELETE ON leave_requests
    FOR EACH ROW EXECUTE FUNCTION invalidate_report_warnings('employee_id');
CREATE TRIGGER invalidate_report_warnings AFTER INSERT OR UPDATE OR DELETE ON assignments
    FOR EACH ROW EXECUTE FUNCTION invalidate_report_warnings('employee_id');
CREATE TRIGGER invalidate_report_warnings
    AFTER UPDATE OF hire_date, default_work_period_id, active, deactivated_on ON employees
    FOR EACH ROW EXECUTE FUNCTION invalidate_report_warnings('id');
CREATE TRIGGER invalidate_report_warnings AFTER INSERT OR UPDATE OR DELETE ON holidays
    FOR EACH ROW EXECUTE FUNCTION invalidate_report_warnings();
CREATE TRIGGER invalidate_report_warnings AFTER UPDATE OF weekdays ON work_periods
    FOR EACH ROW EXECUTE FUNCTION invalidate_report_warnings();
CREATE TRIGGER invalidate_report_warnings AFTER UPDATE OF status, end_date, work_location_id ON projects
    FOR EACH ROW WHEN ((OLD.status, OLD.end_date, OLD.work_location_id) IS DISTINCT FROM (NEW.status, NEW.end_date, NEW.work_location_id))
    EXECUTE FUNCTION invalidate_report_warnings();
