-- +goose Up
CREATE TABLE employees (
    id                     uuid PRIMARY KEY,
    firm_id                uuid NOT NULL REFERENCES firms,
    account_id             uuid UNIQUE,
    full_name              text NOT NULL,
    sort_name              text NOT NULL GENERATED ALWAYS AS (fold_text(full_name)) STORED,
    employee_no            text NOT NULL,
    folded_number          text NOT NULL GENERATED ALWAYS AS (fold_text(employee_no)) STORED,
    email                  text NOT NULL,
    phone                  text,
    hire_date              date NOT NULL,
    roles                  text[] NOT NULL CHECK (roles <@ '{employee,manager,hr}'),
    default_work_period_id uuid,
    approver_id            uuid CHECK (approver_id <> id),
    active                 boolean NOT NULL,
    deactivated_on         date,
    anonymized             boolean NOT NULL,
    UNIQUE (firm_id, id),
    -- Checked at the end of a statement, so that one statement can swap two numbers.
    CONSTRAINT employees_employee_no_key
        EXCLUDE (firm_id WITH =, lower(employee_no) WITH =) WHERE (NOT anonymized) DEFERRABLE,
    -- A change of the account's address reaches the employee through this key.
    FOREIGN KEY (account_id, email) REFERENCES accounts (id, email) ON UPDATE CASCADE,
    CONSTRAINT employees_default_work_period_fkey
        FOREIGN KEY (firm_id, default_work_period_id) REFERENCES work_periods (firm_id, id),
    CONSTRAINT employees_approver_fkey FOREIGN KEY (firm_id, approver_id) REFERENCES employees (firm_id, id)
);
CREATE INDEX ON employees (firm_id, sort_name, id);
CREATE INDEX ON employees (approver_id);
