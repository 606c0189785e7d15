import type { Coordinates } from '@tawny/domain/sky';
import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { WeatherSource } from './liveWeather';

/** Keeps a request's URL under 4 kB. */
const BATCH_SIZE = 216;

const variablesSchema = z.object({
  temperature_2m: z.number().nullable(),
  cloud_cover: z.number().nullable(),
  precipitation: z.number().nullable(),
  wind_speed_10m: z.number().nullable(),
  wind_direction_10m: z.number().nullable(),
});

/** `precipitation` is the total of the preceding `interval` seconds. */
const readingSchema = variablesSchema.extend({ interval: z.number().positive() });

type Reading = z.infer<typeof readingSchema>;

async function fetchBatch(
  baseUrl: string,
  positions: Coordinates[],
  signal: AbortSignal,
): Promise<Reading[]> {
  const query = new URLSearchParams({
    latitude: positions.map(({ latitude }) => latitude).join(),
    longitude: positions.map(({ longitude }) => longitude).join(),
    current: Object.keys(variablesSchema.shape).join(),
    cell_selection: 'nearest',
  });
  const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/v1/forecast?${query}`, { signal });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`WEATHER_BASE_URL answered with status ${response.status}`);
  }
  // The reply for a single position is an object instead of an array.
  const forecasts = z
    .array(z.object({ current: readingSchema }))
    .length(positions.length)
    .parse([await response.json()].flat());
  return forecasts.map(({ current }) => current);
}

export function createOpenMeteoSource(baseUrl: string): WeatherSource {
  return {
    async fetchLayers(positions, signal) {
      const readings: Reading[] = [];
      for (let start = 0; start < positions.length; start += BATCH_SIZE) {
        readings.push(
          ...(await fetchBatch(baseUrl, positions.slice(start, start + BATCH_SIZE), signal)),
        );
      }
      return {
        credit: 'Open-Meteo.com, CC BY 4.0',
        temperatureCelsius: readings.map((reading) => reading.temperature_2m),
        cloudPercent: readings.map((reading) => reading.cloud_cover),
        precipitationMmPerHour: readings.map(({ precipitation, interval }) =>
          precipitation === null ? null : precipitation * (secondsInHour / interval),
        ),
        windKmPerHour: readings.map((reading) => reading.wind_speed_10m),
        windDegrees: readings.map((reading) => reading.wind_direction_10m),
      };
    },
  };
}
