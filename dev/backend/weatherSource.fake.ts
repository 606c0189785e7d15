import { RADIANS_PER_DEGREE } from '@tawny/domain/math';
import { type Coordinates } from '@tawny/domain/sky';

import type { WeatherSource } from '../../backend/src/services/liveWeather';

interface FakeConditions {
  temperature: number;
  /** From -1 to 1. */
  storminess: number;
  eastwardWind: number;
  northwardWind: number;
}

/** Trade winds and westerlies, with waves that stand in for weather systems. */
function calculateConditions(position: Coordinates): FakeConditions {
  const latitude = position.latitude * RADIANS_PER_DEGREE;
  const longitude = position.longitude * RADIANS_PER_DEGREE;
  const phase = 5 * longitude + 3 * Math.sin(4 * latitude);
  const storminess = Math.sin(phase) * Math.cos(7 * latitude + 2 * longitude);
  return {
    temperature: 58 * Math.cos(latitude) - 30 + 5 * storminess,
    storminess,
    eastwardWind: 8 - 30 * Math.cos(4 * latitude) + 12 * storminess,
    northwardWind: 22 * Math.cos(phase),
  };
}

export function createFakeWeatherSource(): WeatherSource {
  return {
    async fetchLayers(positions) {
      const createLayer = (getValue: (conditions: FakeConditions) => number): number[] =>
        positions.map((position) => Number(getValue(calculateConditions(position)).toFixed(1)));
      return {
        credit: 'Fake data for development',
        temperatureCelsius: createLayer(({ temperature }) => temperature),
        cloudPercent: createLayer(({ storminess }) => 50 + 50 * storminess),
        precipitationMmPerHour: createLayer(({ storminess }) => 5 * Math.max(storminess, 0) ** 6),
        windKmPerHour: createLayer(({ eastwardWind, northwardWind }) =>
          Math.hypot(eastwardWind, northwardWind),
        ),
        windDegrees: createLayer(
          ({ eastwardWind, northwardWind }) =>
            180 + Math.atan2(eastwardWind, northwardWind) / RADIANS_PER_DEGREE,
        ),
      };
    },
  };
}
