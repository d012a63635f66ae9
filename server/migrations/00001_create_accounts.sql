-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    master_key_id text NOT NULL,
    wrapped_key   bytea NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE tokens (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON tokens (user_id);

CREATE TABLE reset_codes (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    issued_at     timestamptz NOT NULL
);

-- +goose Down
DROP TABLE reset_codes, tokens, users;
