-- +goose Up
-- A shift is derived from its clock events and its latest correction. Its id is that of its
-- clock-in, or of the correction that added it.
CREATE TABLE shifts (
    id               uuid PRIMARY KEY,
    firm_id          uuid NOT NULL,
    employee_id      uuid NOT NULL,
    project_id       uuid NOT NULL,
    time_zone        text NOT NULL,
    work_date        date NOT NULL,
    started_at       timestamptz NOT NULL,
    ended_at         timestamptz CHECK (ended_at >= started_at),
    break_started_at timestamptz,
    break_seconds    bigint NOT NULL CHECK (break_seconds >= 0),
    worked_seconds   bigint NOT NULL CHECK (worked_seconds >= 0),
    last_event_at    timestamptz NOT NULL,
    event_count      integer NOT NULL,
    flags            text[] NOT NULL,
    UNIQUE (id, firm_id, employee_id),
    FOREIGN KEY (firm_id, employee_id) REFERENCES employees (firm_id, id),
    FOREIGN KEY (firm_id, project_id) REFERENCES projects (firm_id, id)
);
CREATE INDEX ON shifts (employee_id, work_date);
CREATE INDEX ON shifts (firm_id, work_date);
CREATE UNIQUE INDEX shifts_one_open_key ON shifts (employee_id) WHERE ended_at IS NULL;
CREATE INDEX ON shifts (employee_id, coalesce(ended_at, 'infinity'));

CREATE TABLE clock_events (
    id          uuid PRIMARY KEY,
    firm_id     uuid NOT NULL,
    employee_id uuid NOT NULL,
    shift_id    uuid NOT NULL,
    sequence    integer NOT NULL,
    type        text NOT NULL CHECK (type IN ('in', 'break_start', 'break_end', 'out')),
    at          timestamptz NOT NULL,
    project_id  uuid NOT NULL,
    latitude    double precision,
    longitude   double precision,
    distance_m  integer,
    flags       text[] NOT NULL,
    synced_at   timestamptz NOT NULL,
    UNIQUE (shift_id, sequence),
    FOREIGN KEY (shift_id, firm_id, employee_id) REFERENCES shifts (id, firm_id, employee_id)
);

CREATE TABLE shift_corrections (
    id            uuid PRIMARY KEY,
    firm_id       uuid NOT NULL,
    employee_id   uuid NOT NULL,
    shift_id      uuid NOT NULL,
    sequence      integer NOT NULL,
    project_id    uuid NOT NULL,
    started_at    timestamptz NOT NULL,
    ended_at      timestamptz NOT NULL CHECK (ended_at >= started_at),
    break_minutes integer NOT NULL CHECK (break_minutes >= 0),
    reason        text NOT NULL,
    created_at    timestamptz NOT NULL,
    UNIQUE (shift_id, sequence),
    FOREIGN KEY (shift_id, firm_id, employee_id) REFERENCES shifts (id, firm_id, employee_id),
    FOREIGN KEY (firm_id, project_id) REFERENCES projects (firm_id, id)
);

-- Every write to an employee's shifts raises the version, which serializes them. No row is version 0.
CREATE TABLE clock_versions (
    employee_id uuid PRIMARY KEY REFERENCES employees,
    version     bigint NOT NULL
);

-- +goose StatementBegin
CREATE FUNCTION refuse_clock_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    OLD.latitude := NULL;
    OLD.longitude := NULL;
    IF TG_OP = 'UPDATE' AND NEW IS NOT DISTINCT FROM OLD THEN
        RETURN NEW;
    END IF;
    RAISE EXCEPTION 'clock event % is append-only: only its coordinates can be erased', OLD.id;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER clock_events_append_only BEFORE UPDATE OR DELETE ON clock_events
    FOR EACH ROW EXECUTE FUNCTION refuse_clock_event_change();
