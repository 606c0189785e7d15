import { Router } from 'express';

import { ApiError } from '../apiError';
import { loadLiveWeather, type WeatherDependencies } from '../services/liveWeather';

export function createWeatherRouter(dependencies: WeatherDependencies): Router {
  const router = Router();

  router.get('/live', async (_request, response) => {
    const body = await loadLiveWeather(dependencies);
    if (body === null) {
      throw new ApiError('service_unavailable', 'No weather data has been fetched yet');
    }
    response.set('Cache-Control', 'public, max-age=60').type('json').send(body);
  });

  return router;
}
