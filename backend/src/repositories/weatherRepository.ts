import type { Queryable } from '../database';

interface CachedWeather {
  /** The response's JSON. */
  body: string | null;
  isRefreshDue: boolean;
}

export async function readCachedWeather(database: Queryable): Promise<CachedWeather> {
  const { rows } = await database.query<CachedWeather>(
    'SELECT body, refresh_after <= now() AS "isRefreshDue" FROM weather_cache',
  );
  return rows[0] ?? { body: null, isRefreshDue: true };
}

/** Resolves to true for one caller in each `leaseSeconds`, across all instances. */
export async function acquireRefreshLease(
  database: Queryable,
  leaseSeconds: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO weather_cache (refresh_after) VALUES (now() + make_interval(secs => $1))
     ON CONFLICT (is_singleton) DO UPDATE SET refresh_after = excluded.refresh_after
     WHERE weather_cache.refresh_after <= now()`,
    [leaseSeconds],
  );
  return rowCount === 1;
}

export async function writeCachedWeather(
  database: Queryable,
  body: string,
  lifetimeSeconds: number,
): Promise<void> {
  await database.query(
    'UPDATE weather_cache SET body = $1, refresh_after = now() + make_interval(secs => $2)',
    [body, lifetimeSeconds],
  );
}
