-- Up Migration

-- Holds at most one row. `body` is null until the first successful refresh.
CREATE TABLE weather_cache (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  body text,
  refresh_after timestamptz NOT NULL
);

-- Down Migration

DROP TABLE weather_cache;
