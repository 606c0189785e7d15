import { z } from 'zod';

import type { Coordinates } from '../sky';

const CELL_DEGREES = 5;
export const GRID_COLUMN_COUNT = 360 / CELL_DEGREES;
export const GRID_ROW_COUNT = 180 / CELL_DEGREES;
export const GRID_CELL_COUNT = GRID_COLUMN_COUNT * GRID_ROW_COUNT;

/** One value per cell, in rows from the north-west. Null means that the source has no value. */
const layerSchema = z.array(z.number().nullable()).length(GRID_CELL_COUNT);

/** The body of `GET /weather/live`. */
export const liveWeatherSchema = z.object({
  fetchedAt: z.iso.datetime(),
  /** The attribution that the source's licence requires beside the data. */
  credit: z.string(),
  temperatureCelsius: layerSchema,
  cloudPercent: layerSchema,
  precipitationMmPerHour: layerSchema,
  windKmPerHour: layerSchema,
  /** The bearing that the wind blows from. */
  windDegrees: layerSchema,
});

export type LiveWeather = z.infer<typeof liveWeatherSchema>;

export function getCellCenter(cellIndex: number): Coordinates {
  return {
    latitude: 90 - (Math.floor(cellIndex / GRID_COLUMN_COUNT) + 0.5) * CELL_DEGREES,
    longitude: ((cellIndex % GRID_COLUMN_COUNT) + 0.5) * CELL_DEGREES - 180,
  };
}

export function listCellCenters(): Coordinates[] {
  return Array.from({ length: GRID_CELL_COUNT }, (_, cellIndex) => getCellCenter(cellIndex));
}

export function findCellIndex({ latitude, longitude }: Coordinates): number {
  const rowIndex = Math.min(Math.floor((90 - latitude) / CELL_DEGREES), GRID_ROW_COUNT - 1);
  const columnIndex = Math.floor((longitude + 180) / CELL_DEGREES) % GRID_COLUMN_COUNT;
  return rowIndex * GRID_COLUMN_COUNT + columnIndex;
}
