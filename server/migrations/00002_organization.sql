-- +goose Up
CREATE TABLE client_companies (
    id        uuid PRIMARY KEY,
    firm_id   uuid NOT NULL REFERENCES firms,
    name      text NOT NULL,
    sort_name text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED,
    tax_id    text,
    notes     text,
    active    boolean NOT NULL,
    UNIQUE (firm_id, id)
);

CREATE TABLE work_locations (
    id                uuid PRIMARY KEY,
    firm_id           uuid NOT NULL REFERENCES firms,
    client_company_id uuid NOT NULL,
    name              text NOT NULL,
    sort_name         text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED,
    latitude          double precision CHECK (latitude BETWEEN -90 AND 90),
    longitude         double precision CHECK (longitude BETWEEN -180 AND 180),
    radius_m          integer NOT NULL CHECK (radius_m > 0),
    time_zone         text,
    UNIQUE (firm_id, id),
    CHECK ((latitude IS NULL) = (longitude IS NULL)),
    CONSTRAINT work_locations_client_company_fkey
        FOREIGN KEY (firm_id, client_company_id) REFERENCES client_companies (firm_id, id)
);

CREATE TABLE work_periods (
    id                 uuid PRIMARY KEY,
    firm_id            uuid NOT NULL REFERENCES firms,
    name               text NOT NULL,
    sort_name          text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED,
    weekdays           integer[] NOT NULL CHECK (weekdays <@ '{1,2,3,4,5,6,7}'),
    start_time         time NOT NULL,
    end_time           time NOT NULL,
    break_minutes      integer NOT NULL CHECK (break_minutes >= 0),
    daily_target_hours numeric NOT NULL CHECK (daily_target_hours BETWEEN 0 AND 24),
    UNIQUE (firm_id, id)
);

CREATE TABLE holidays (
    id               uuid PRIMARY KEY,
    firm_id          uuid NOT NULL REFERENCES firms,
    date             date NOT NULL,
    name             text NOT NULL,
    work_location_id uuid,
    CONSTRAINT holidays_work_location_fkey
        FOREIGN KEY (firm_id, work_location_id) REFERENCES work_locations (firm_id, id)
);
CREATE UNIQUE INDEX holidays_date_key ON holidays (firm_id, date, coalesce(work_location_id, firm_id));
