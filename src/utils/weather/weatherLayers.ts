import { formatFixed } from '@tawny/domain/expressions';
import { clampValue, RADIANS_PER_DEGREE } from '@tawny/domain/math';
import { type Coordinates } from '@tawny/domain/sky';
import {
  findCellIndex,
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  GRID_ROW_COUNT,
  type LiveWeather,
} from '@tawny/domain/weather';

import type { Bitmap } from '../gl/texture';
import { getCompassPoint } from '../sky/skySnapshot';

export const WEATHER_LAYERS = ['Cloud', 'Temperature', 'Rain', 'Wind'] as const;
export type WeatherLayer = (typeof WEATHER_LAYERS)[number];

interface LayerScale {
  field: 'cloudPercent' | 'temperatureCelsius' | 'precipitationMmPerHour' | 'windKmPerHour';
  /** Maps a value to its position on the colour ramp, from 0 to 1. */
  normalizeValue: (value: number) => number;
  /** The values at 0, 0.5 and 1. */
  legend: string[];
}

export const LAYER_SCALES: Record<WeatherLayer, LayerScale> = {
  Cloud: {
    field: 'cloudPercent',
    normalizeValue: (percent) => percent / 100,
    legend: ['Clear', '50%', 'Overcast'],
  },
  Temperature: {
    field: 'temperatureCelsius',
    normalizeValue: (celsius) => (celsius + 40) / 80,
    legend: ['−40 °C', '0 °C', '40 °C'],
  },
  Rain: {
    field: 'precipitationMmPerHour',
    normalizeValue: (rate) => Math.sqrt(rate / 8),
    legend: ['Dry', '2 mm/h', '8 mm/h'],
  },
  Wind: {
    field: 'windKmPerHour',
    normalizeValue: (speed) => speed / 80,
    legend: ['Calm', '40 km/h', '80 km/h'],
  },
};

/**
 * Red is the position on the ramp. Green and blue are that value's eastward and northward parts
 * along the wind, offset by a half. Alpha is 0 where the source has no value.
 */
export function encodeLayer(weather: LiveWeather | undefined, layer: WeatherLayer): Bitmap {
  const { field, normalizeValue } = LAYER_SCALES[layer];
  const pixels = new Uint8Array(4 * GRID_CELL_COUNT);
  weather?.[field].forEach((value, cellIndex) => {
    const level = clampValue(normalizeValue(value ?? 0), 0, 1);
    const bearing = weather.windDegrees[cellIndex];
    const flow = typeof bearing === 'number' ? -level / 2 : 0;
    const radians = (bearing ?? 0) * RADIANS_PER_DEGREE;
    const channels = [
      level,
      0.5 + flow * Math.sin(radians),
      0.5 + flow * Math.cos(radians),
      value === null ? 0 : 1,
    ];
    pixels.set(
      channels.map((channel) => Math.round(255 * channel)),
      4 * cellIndex,
    );
  });
  return { width: GRID_COLUMN_COUNT, height: GRID_ROW_COUNT, pixels };
}

function formatValue(value: number | null | undefined, unit: string, decimalCount = 0): string {
  return typeof value === 'number' ? formatFixed(value, decimalCount) + unit : 'No data';
}

/** Returns formatted read-outs by label. */
export function describeWeatherAt(
  weather: LiveWeather,
  position: Coordinates,
): Record<string, string> {
  const cellIndex = findCellIndex(position);
  const bearing = weather.windDegrees[cellIndex];
  return {
    Temperature: formatValue(weather.temperatureCelsius[cellIndex], ' °C'),
    Cloud: formatValue(weather.cloudPercent[cellIndex], '%'),
    'Rain or snow': formatValue(weather.precipitationMmPerHour[cellIndex], ' mm/h', 1),
    [typeof bearing === 'number' ? `Wind from ${getCompassPoint(bearing)}` : 'Wind']: formatValue(
      weather.windKmPerHour[cellIndex],
      ' km/h',
    ),
  };
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${Math.abs(latitude)}° ${latitude < 0 ? 'S' : 'N'}, ${Math.abs(longitude)}° ${longitude < 0 ? 'W' : 'E'}`;
}
