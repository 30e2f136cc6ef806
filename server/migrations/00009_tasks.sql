-- +goose Up
CREATE TABLE tasks (
    id             uuid PRIMARY KEY,
    firm_id        uuid NOT NULL,
    project_id     uuid NOT NULL,
    assignee_id    uuid,
    title          text NOT NULL,
    folded_title   text NOT NULL GENERATED ALWAYS AS (fold_text(title)) STORED,
    description    text NOT NULL,
    due_date       date,
    estimate_hours numeric CHECK (estimate_hours > 0),
    percent        integer NOT NULL CHECK (percent BETWEEN 0 AND 100),
    status         text NOT NULL CHECK (status IN ('todo', 'in_progress', 'blocked', 'done')),
    created_by     uuid,
    updated_at     timestamptz NOT NULL,
    -- Ascending: open tasks by due date, open tasks without one, then done tasks, latest first.
    sort_key       bigint NOT NULL GENERATED ALWAYS AS (CASE
        WHEN status = 'done' THEN 1e12 - extract(epoch FROM updated_at - timestamptz 'epoch')
        ELSE coalesce(due_date - date 'epoch', 1e6) END) STORED,
    UNIQUE (firm_id, id),
    CONSTRAINT tasks_project_fkey FOREIGN KEY (firm_id, project_id) REFERENCES projects (firm_id, id),
    CONSTRAINT tasks_assignee_fkey FOREIGN KEY (firm_id, assignee_id) REFERENCES employees (firm_id, id),
    FOREIGN KEY (firm_id, created_by) REFERENCES employees (firm_id, id)
);
CREATE INDEX ON tasks (firm_id, sort_key, id);
CREATE INDEX ON tasks (assignee_id);
CREATE INDEX ON tasks (project_id, assignee_id) INCLUDE (status, due_date, percent);
CREATE INDEX ON tasks (project_id, due_date) WHERE status <> 'done';
CREATE INDEX ON tasks (project_id) WHERE status = 'done';

CREATE TABLE task_comments (
    id         uuid PRIMARY KEY,
    firm_id    uuid NOT NULL,
    task_id    uuid NOT NULL,
    author_id  uuid NOT NULL,
    body       text NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at  timestamptz,
    FOREIGN KEY (firm_id, task_id) REFERENCES tasks (firm_id, id) ON DELETE CASCADE,
    FOREIGN KEY (firm_id, author_id) REFERENCES employees (firm_id, id)
);
CREATE INDEX ON task_comments (task_id, created_at, id);
CREATE INDEX ON task_comments (firm_id, created_at, id);
