-- +goose Up
-- The counts of one assignee's tasks on one project, so that Team progress costs the same for any
-- number of done tasks. Only update_task_counts writes them. A row stays when it reaches zero.
CREATE TABLE task_counts (
    project_id  uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    assignee_id uuid,
    todo        integer NOT NULL,
    in_progress integer NOT NULL,
    blocked     integer NOT NULL,
    done        integer NOT NULL,
    percent_sum bigint NOT NULL,
    UNIQUE NULLS NOT DISTINCT (project_id, assignee_id)
);

-- A statement locks its rows of task_counts in key order, so that two statements cannot deadlock.
-- +goose StatementBegin
CREATE FUNCTION update_task_counts(added tasks[], removed tasks[]) RETURNS void LANGUAGE sql AS $$
    INSERT INTO task_counts AS stored
    SELECT project_id, assignee_id,
        sum(sign * (status = 'todo')::integer), sum(sign * (status = 'in_progress')::integer),
        sum(sign * (status = 'blocked')::integer), sum(sign * (status = 'done')::integer), sum(sign * percent)
    FROM (SELECT 1 AS sign, * FROM unnest(added) UNION ALL SELECT -1, * FROM unnest(removed)) AS changes
    GROUP BY project_id, assignee_id ORDER BY project_id, assignee_id
    ON CONFLICT (project_id, assignee_id) DO UPDATE SET
        todo = stored.todo + excluded.todo, in_progress = stored.in_progress + excluded.in_progress,
        blocked = stored.blocked + excluded.blocked, done = stored.done + excluded.done,
        percent_sum = stored.percent_sum + excluded.percent_sum
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION count_changed_tasks() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    added   tasks[];
    removed tasks[];
BEGIN
    IF TG_OP <> 'DELETE' THEN
        added := ARRAY(SELECT new_tasks::tasks FROM new_tasks);
    END IF;
    IF TG_OP <> 'INSERT' THEN
        removed := ARRAY(SELECT old_tasks::tasks FROM old_tasks);
    END IF;
    PERFORM update_task_counts(added, removed);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER count_inserted_tasks AFTER INSERT ON tasks REFERENCING NEW TABLE AS new_tasks
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_tasks();
CREATE TRIGGER count_updated_tasks AFTER UPDATE ON tasks REFERENCING OLD TABLE AS old_tasks NEW TABLE AS new_tasks
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_tasks();
CREATE TRIGGER count_deleted_tasks AFTER DELETE ON tasks REFERENCING OLD TABLE AS old_tasks
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_tasks();

SELECT update_task_counts(array_agg(tasks), NULL) FROM tasks GROUP BY project_id;

DROP INDEX tasks_assignee_id_idx, tasks_project_id_idx, tasks_project_id_due_date_idx,
    tasks_project_id_assignee_id_status_due_date_percent_idx;
CREATE INDEX ON tasks (assignee_id, sort_key, id);
CREATE INDEX ON tasks (project_id, sort_key, id);
CREATE INDEX ON tasks (project_id, due_date) INCLUDE (assignee_id) WHERE status <> 'done';

-- Without fastupdate, no search has to read a list of pending rows.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX ON tasks USING gin (folded_title gin_trgm_ops) WITH (fastupdate = off);
