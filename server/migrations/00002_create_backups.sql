-- +goose Up
CREATE TABLE backups (
    user_id      uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    generation   uuid NOT NULL,
    revision     bigint NOT NULL,
    saved_at     timestamptz,
    metric_count integer NOT NULL,
    entry_count  integer NOT NULL
);

CREATE TABLE metrics (
    user_id    uuid NOT NULL,
    id         uuid NOT NULL,
    metric_id  uuid,                 -- the parent metric; NULL for a metric and for a combined chart
    updated_at timestamptz NOT NULL, -- by the device's clock
    stored_at  timestamptz NOT NULL DEFAULT now(),
    revision   bigint NOT NULL,      -- backups.revision of the sync that changed the row; 0 after a save
    deleted    boolean NOT NULL,
    ciphertext bytea,
    PRIMARY KEY (user_id, id),
    CONSTRAINT only_live_records_have_content CHECK (deleted = (ciphertext IS NULL))
);
-- The index is partial, so that a save does not write to it.
CREATE INDEX ON metrics (user_id, revision) WHERE revision > 0;

CREATE TABLE entries (LIKE metrics INCLUDING ALL);
CREATE TABLE chart_configs (LIKE metrics INCLUDING ALL);

-- With statistics on user_id, the planner estimates one row for a user whom they do not list yet, and then
-- scans all of that user's rows to find one id.
ALTER TABLE metrics ALTER user_id SET STATISTICS 0;
ALTER TABLE entries ALTER user_id SET STATISTICS 0;
ALTER TABLE chart_configs ALTER user_id SET STATISTICS 0;

-- This trigger replaces ON DELETE CASCADE, because a foreign key costs one lookup per row of a COPY.
-- Every writer holds the lock on the user's row, so no record can outlive its user.
-- +goose StatementBegin
CREATE FUNCTION delete_user_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM metrics WHERE user_id = OLD.id;
    DELETE FROM entries WHERE user_id = OLD.id;
    DELETE FROM chart_configs WHERE user_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER delete_user_records AFTER DELETE ON users
    FOR EACH ROW EXECUTE FUNCTION delete_user_records();

-- +goose Down
DROP FUNCTION delete_user_records CASCADE;
DROP TABLE chart_configs, entries, metrics, backups;
