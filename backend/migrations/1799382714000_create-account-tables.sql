-- Up Migration

CREATE TABLE accounts (
  uid uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- The highest sync_records.revision, and the size of the account's records.
  revision bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0,
  record_length integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  token_hash text NOT NULL,
  previous_token_hash text,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (uid);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sync_records (
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- "<record type>/<record key>".
  id text COLLATE "C" NOT NULL,
  -- Increases in commit order within one account.
  revision bigint NOT NULL,
  -- JSON. The database never reads it, and jsonb would reject \u0000 in a string.
  value text NOT NULL,
  PRIMARY KEY (uid, id)
);

CREATE INDEX ON sync_records (uid, revision);

-- The layout that rate-limiter-flexible expects. `expire` is in milliseconds since the Unix epoch.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits;
DROP TABLE sync_records;
DROP TABLE sign_in_codes;
DROP TABLE sessions;
DROP TABLE accounts;
