-- +goose Up
-- The number of one employee's requests of one status, so that a list's totalCount costs the same
-- at any size of history. Only the trigger writes it, under the lock on the employee's row that
-- serializes all writes to their leave.
CREATE TABLE leave_request_counts (
    firm_id       uuid NOT NULL,
    employee_id   uuid NOT NULL,
    status        text NOT NULL,
    request_count integer NOT NULL,
    PRIMARY KEY (firm_id, employee_id, status)
);

-- +goose StatementBegin
CREATE FUNCTION count_changed_leave_request() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE leave_request_counts SET request_count = request_count - 1
    WHERE (firm_id, employee_id, status) = (OLD.firm_id, OLD.employee_id, OLD.status);
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO leave_request_counts AS stored VALUES (NEW.firm_id, NEW.employee_id, NEW.status, 1)
        ON CONFLICT (firm_id, employee_id, status) DO UPDATE SET request_count = stored.request_count + 1;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER count_changed_leave_request AFTER INSERT OR UPDATE OF employee_id, status OR DELETE ON leave_requests
    FOR EACH ROW EXECUTE FUNCTION count_changed_leave_request();

INSERT INTO leave_request_counts SELECT firm_id, employee_id, status, count(*) FROM leave_requests GROUP BY 1, 2, 3;

-- With id, the index has the list's whole order, so PostgreSQL prefers it for any status.
DROP INDEX leave_requests_firm_id_status_start_date_idx;
CREATE INDEX ON leave_requests (firm_id, status, start_date, id);
