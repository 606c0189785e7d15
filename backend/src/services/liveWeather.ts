import { setTimeout } from 'node:timers/promises';

import type { Coordinates } from '@tawny/domain/sky';
import { listCellCenters, type LiveWeather, liveWeatherSchema } from '@tawny/domain/weather';
import type { Logger } from 'pino';

import type { Queryable } from '../database';
import {
  acquireRefreshLease,
  readCachedWeather,
  writeCachedWeather,
} from '../repositories/weatherRepository';

const CACHE_LIFETIME_SECONDS = 30 * 60;
/** Also the delay before the next attempt after a failure. */
const LEASE_SECONDS = 120;
const REFRESH_TIMEOUT_MS = 100_000;
/** Shorter than the app's request timeout. A slower refresh continues after the response. */
const MAX_WAIT_MS = 6000;

export interface WeatherSource {
  /** Resolves to layers with one value for each of `positions`. */
  fetchLayers(
    positions: Coordinates[],
    signal: AbortSignal,
  ): Promise<Omit<LiveWeather, 'fetchedAt'>>;
}

export interface WeatherDependencies {
  database: Queryable;
  logger: Logger;
  /** Without one, the cache is never filled and the route answers 503. */
  weatherSource?: WeatherSource;
}

async function refreshWeather(database: Queryable, source: WeatherSource): Promise<void> {
  const layers = await source.fetchLayers(
    listCellCenters(),
    AbortSignal.timeout(REFRESH_TIMEOUT_MS),
  );
  const weather = liveWeatherSchema.parse({ ...layers, fetchedAt: new Date().toISOString() });
  await writeCachedWeather(database, JSON.stringify(weather), CACHE_LIFETIME_SECONDS);
}

/** Resolves to the JSON of the last complete grid, or to null if there has never been one. */
export async function loadLiveWeather({
  database,
  logger,
  weatherSource,
}: WeatherDependencies): Promise<string | null> {
  const { body, isRefreshDue } = await readCachedWeather(database);
  if (!weatherSource || !isRefreshDue || !(await acquireRefreshLease(database, LEASE_SECONDS))) {
    return body;
  }
  const refresh = refreshWeather(database, weatherSource).catch((error: unknown) =>
    logger.warn({ err: error }, 'weather refresh failed'),
  );
  await Promise.race([refresh, setTimeout(MAX_WAIT_MS, undefined, { ref: false })]);
  return (await readCachedWeather(database)).body;
}
