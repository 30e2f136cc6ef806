-- +goose Up
-- A timesheet copies what its documents print, so that later changes do not alter it. People's
-- names are the exception: they are read through employee ids, so that erasure reaches them.
CREATE TABLE client_timesheets (
    id                uuid PRIMARY KEY,
    firm_id           uuid NOT NULL REFERENCES firms,
    sequence_number   integer NOT NULL,
    client_company_id uuid NOT NULL,
    project_id        uuid,
    from_date         date NOT NULL,
    to_date           date NOT NULL CHECK (to_date >= from_date),
    status            text NOT NULL CHECK (status IN ('draft', 'sent', 'signed', 'disputed', 'invoiced', 'void')),
    firm_name         text NOT NULL,
    client_name       text NOT NULL,
    client_tax_id     text,
    currency          text NOT NULL,
    line_count        integer NOT NULL,
    total_hours       numeric NOT NULL,
    unrated_hours     numeric NOT NULL,
    total_amount      numeric NOT NULL,
    created_at        timestamptz NOT NULL,
    UNIQUE (firm_id, id),
    UNIQUE (firm_id, sequence_number),
    CONSTRAINT client_timesheets_client_company_fkey
        FOREIGN KEY (firm_id, client_company_id) REFERENCES client_companies (firm_id, id),
    CONSTRAINT client_timesheets_project_fkey FOREIGN KEY (firm_id, project_id) REFERENCES projects (firm_id, id)
);

CREATE TABLE client_timesheet_projects (
    timesheet_id          uuid NOT NULL REFERENCES client_timesheets,
    project_id            uuid NOT NULL REFERENCES projects,
    code                  text NOT NULL,
    name                  text NOT NULL,
    purchase_order_number text,
    PRIMARY KEY (timesheet_id, project_id)
);

CREATE TABLE client_timesheet_lines (
    timesheet_id uuid NOT NULL REFERENCES client_timesheets,
    position     integer NOT NULL,
    entry_id     uuid NOT NULL,
    employee_id  uuid NOT NULL,
    project_id   uuid NOT NULL,
    work_date    date NOT NULL,
    hours        numeric NOT NULL,
    description  text NOT NULL,
    hourly_rate  numeric,
    amount       numeric CHECK ((amount IS NULL) = (hourly_rate IS NULL)),
    PRIMARY KEY (timesheet_id, position)
);

-- One column, so an entry cannot be on two timesheets. Voiding clears it.
ALTER TABLE time_entries ADD COLUMN client_timesheet_id uuid,
    ADD FOREIGN KEY (firm_id, client_timesheet_id) REFERENCES client_timesheets (firm_id, id);
CREATE INDEX time_entries_unbilled_idx ON time_entries (firm_id, project_id, work_date)
    WHERE billable AND client_timesheet_id IS NULL;

-- The actor is an employee, or for 'signed' and 'disputed' a contact of the client.
CREATE TABLE client_timesheet_events (
    id            uuid PRIMARY KEY,
    timesheet_id  uuid NOT NULL REFERENCES client_timesheets,
    status        text NOT NULL CHECK (status IN ('draft', 'sent', 'signed', 'disputed', 'invoiced', 'void')),
    employee_id   uuid REFERENCES employees,
    contact_email text CHECK ((contact_email IS NULL) <> (employee_id IS NULL)),
    signer_name   text,
    comment       text,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON client_timesheet_events (timesheet_id);
CREATE UNIQUE INDEX ON client_timesheet_events (timesheet_id) WHERE status = 'signed';

-- token_hash is null until the mail job makes the token.
CREATE TABLE sign_off_links (
    id               uuid PRIMARY KEY,
    timesheet_id     uuid NOT NULL REFERENCES client_timesheets,
    contact_email    text NOT NULL,
    language         text NOT NULL,
    includes_amounts boolean NOT NULL,
    token_hash       bytea UNIQUE,
    delivery         text NOT NULL CHECK (delivery IN ('pending', 'mailed', 'failed')),
    expires_at       timestamptz NOT NULL,
    created_at       timestamptz NOT NULL
);
CREATE INDEX ON sign_off_links (timesheet_id);
