import { buildLiveWeather } from '@tawny/domain/testing';
import { liveWeatherSchema } from '@tawny/domain/weather';
import { describe, expect, it, vi } from 'vitest';

import { createTestClient, setUpTestDatabase } from '../testing';

const { database } = setUpTestDatabase();

function setUpWeather() {
  const fetchLayers = vi.fn().mockResolvedValue(buildLiveWeather());
  // Each request goes to a new instance, so that only PostgreSQL can hold the cache.
  const getWeather = () =>
    createTestClient({ database, weatherSource: { fetchLayers } }).get('/weather/live');
  return { fetchLayers, getWeather };
}

function expireCache() {
  return database.query('UPDATE weather_cache SET refresh_after = now()');
}

describe('GET /weather/live', () => {
  it('answers a guest with the grid and the time of its fetch', async () => {
    const startMs = Date.now();

    const response = await setUpWeather().getWeather();

    const weather = liveWeatherSchema.parse(response.body);
    expect(weather.temperatureCelsius[0]).toBe(21);
    expect(Date.parse(weather.fetchedAt)).toSatisfy(
      (timeMs) => timeMs >= startMs && timeMs <= Date.now(),
    );
  });

  it('serves a fresh cache without calling the source', async () => {
    const { fetchLayers, getWeather } = setUpWeather();
    await getWeather();

    await getWeather().expect(200);

    expect(fetchLayers).toHaveBeenCalledOnce();
  });

  it('replaces an expired cache', async () => {
    const { fetchLayers, getWeather } = setUpWeather();
    await getWeather();
    await expireCache();
    fetchLayers.mockResolvedValue(buildLiveWeather({ temperatureCelsius: -5 }));

    const response = await getWeather();

    expect(response.body.temperatureCelsius[0]).toBe(-5);
  });

  it('refreshes once for concurrent requests', async () => {
    const { fetchLayers, getWeather } = setUpWeather();

    await Promise.all(Array.from({ length: 6 }, getWeather));

    expect(fetchLayers).toHaveBeenCalledOnce();
  });

  it.each([
    ['fails', () => Promise.reject(new Error('unreachable'))],
    ['returns an incomplete grid', async () => ({ ...buildLiveWeather(), cloudPercent: [] })],
  ])('returns the last data and its timestamp when the source %s', async (_, implementation) => {
    const { fetchLayers, getWeather } = setUpWeather();
    const { body: expected } = await getWeather().expect(200);
    await expireCache();
    fetchLayers.mockImplementation(implementation);

    const response = await getWeather();

    expect(response.body).toEqual(expected);
  });

  it('does not retry a failed source on the next request', async () => {
    const { fetchLayers, getWeather } = setUpWeather();
    fetchLayers.mockRejectedValue(new Error('unreachable'));
    await getWeather();

    await getWeather().expect(503);

    expect(fetchLayers).toHaveBeenCalledOnce();
  });

  it('answers 503 without a configured source', async () => {
    const response = await createTestClient({ database }).get('/weather/live');

    expect([response.status, response.body.error.code]).toEqual([503, 'service_unavailable']);
  });
});
