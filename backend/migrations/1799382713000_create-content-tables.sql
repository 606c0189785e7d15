-- Up Migration

-- Both tables store JSON as it is sent, compressed. `hash` is the SHA-256 of the uncompressed bytes.

CREATE TABLE content_manifest (
  -- The key has one valid value, so the table has at most one row.
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  hash text NOT NULL,
  gzip_body bytea NOT NULL
);

CREATE TABLE content_packs (
  id text PRIMARY KEY,
  hash text NOT NULL,
  gzip_body bytea NOT NULL
);

-- Down Migration

DROP TABLE content_packs;
DROP TABLE content_manifest;
