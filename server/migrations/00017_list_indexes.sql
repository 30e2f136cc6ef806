-- +goose Up
CREATE FUNCTION remove_accents(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN unaccent('unaccent', value);

-- The results are as before. PostgreSQL inlines this form, and ASCII text skips the slow unaccent.
CREATE OR REPLACE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(CASE WHEN octet_length(value) = length(value) THEN value ELSE remove_accents(value) END);

-- A page of the firm's clock events then needs no sort of a whole day.
DROP INDEX shifts_firm_id_work_date_idx;
CREATE INDEX ON shifts (firm_id, work_date, started_at);

-- The schedule board skips ended assignments.
CREATE INDEX ON assignments (firm_id, coalesce(end_date, 'infinity'));
