-- Up Migration

CREATE TABLE content_manifest (
  -- The key has one valid value, so the table has at most one row.
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  manifest json NOT NULL
);

CREATE TABLE content_packs (
  id text PRIMARY KEY,
  hash text NOT NULL,
  -- The app verifies the hash, so the exact bytes are stored; jsonb would reformat them.
  body bytea NOT NULL
);

-- Down Migration

DROP TABLE content_packs;
DROP TABLE content_manifest;
