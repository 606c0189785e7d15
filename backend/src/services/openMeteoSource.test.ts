import { once } from 'node:events';

import { listCellCenters } from '@tawny/domain/weather';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createOpenMeteoSource } from './openMeteoSource';

const POSITION = { latitude: 2.5, longitude: 7.5 };
const READING = {
  interval: 900,
  temperature_2m: 10,
  cloud_cover: 50,
  precipitation: 0.5,
  wind_speed_10m: 12,
  wind_direction_10m: 90,
};

/** Fetches from a loopback server that answers with `handleRequest`. */
async function fetchLayers(
  handleRequest,
  positions = [POSITION],
  signal = new AbortController().signal,
) {
  const server = express().get('/v1/forecast', handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return createOpenMeteoSource(`http://127.0.0.1:${server.address().port}/`).fetchLayers(
    positions,
    signal,
  );
}

describe('createOpenMeteoSource', () => {
  it('keeps the order of the positions across batches', async () => {
    const positions = listCellCenters();
    const echoLatitudes = ({ query }, response) =>
      response.json(
        query.latitude
          .split(',')
          .map((latitude) => ({ current: { ...READING, temperature_2m: Number(latitude) } })),
      );

    const layers = await fetchLayers(echoLatitudes, positions);

    expect(layers.temperatureCelsius).toEqual(positions.map(({ latitude }) => latitude));
  });

  it.each([
    [0.5, 2],
    [null, null],
  ])(
    'converts a 15-minute precipitation of %s to an hourly rate of %s',
    async (precipitation, expected) => {
      const layers = await fetchLayers((_, response) =>
        response.json({ current: { ...READING, precipitation } }),
      );

      expect(layers.precipitationMmPerHour).toEqual([expected]);
    },
  );

  it.each([
    ['an error status', 429, '{"error":true,"reason":"limit"}', /status 429/],
    ['truncated JSON', 200, '[{"current":', /JSON/],
    ['a missing position', 200, '[]', /too_small/],
  ])('rejects %s', async (_, status, body, expectedMessage) => {
    const result = fetchLayers((_request, response) => response.status(status).send(body));

    await expect(result).rejects.toThrow(expectedMessage);
  });

  it('abandons a pending request when the signal aborts', async () => {
    const controller = new AbortController();

    const result = fetchLayers(() => controller.abort(), [POSITION], controller.signal);

    await expect(result).rejects.toThrow(/aborted/);
  });
});
