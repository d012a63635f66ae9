-- +goose Up
CREATE TABLE workbooks (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id              uuid NOT NULL,
    name_ciphertext bytea NOT NULL,
    size_bytes      integer NOT NULL,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- +goose Down
DROP TABLE workbooks;
