-- Up Migration

-- The requests that count towards an account's limits. Their text is not stored.
CREATE TABLE topic_requests (
  id uuid PRIMARY KEY,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- Short until the posts are generated, so that a request whose process crashed stops counting.
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON topic_requests (uid);

-- Down Migration

DROP TABLE topic_requests;
