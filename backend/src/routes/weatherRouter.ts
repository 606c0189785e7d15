import { Router } from 'express';

import { ApiError } from '../apiError';
import { type CompressedJson, compressJson } from '../compressedJson';
import { sendCompressedJson } from './sendCompressedJson';
import { loadLiveWeather, type WeatherDependencies } from '../services/liveWeather';

export function createWeatherRouter(dependencies: WeatherDependencies): Router {
  const router = Router();
  let lastGrid: { body: string; json: CompressedJson } | undefined;

  router.get('/live', async (_request, response) => {
    const body = await loadLiveWeather(dependencies);
    if (body === null) {
      throw new ApiError('service_unavailable', 'No weather data has been fetched yet');
    }
    if (lastGrid?.body !== body) {
      lastGrid = { body, json: await compressJson(body) };
    }
    response.set('Cache-Control', 'public, max-age=60');
    await sendCompressedJson(response, lastGrid.json);
  });

  return router;
}
