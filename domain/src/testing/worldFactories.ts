import { GRID_CELL_COUNT } from '../weather';

export function buildWorld(overrides = {}) {
  return {
    id: 'fractal-explorer',
    title: 'Fractal explorer',
    kind: 'fractal',
    group: 'Patterns',
    blurb: 'Zoom without end.',
    about: 'One rule, repeated.',
    needsNetwork: false,
    needsSensors: false,
    lessonIds: [],
    ...overrides,
  };
}

/** The same weather everywhere. `values` replaces a layer's value by field name. */
export function buildLiveWeather({ fetchedAt = new Date(2027, 2, 10, 18, 30), ...values } = {}) {
  const defaults = {
    temperatureCelsius: 21,
    cloudPercent: 40,
    precipitationMmPerHour: 0.4,
    windKmPerHour: 80,
    windDegrees: 270,
  };
  const layers = Object.entries({ ...defaults, ...values }).map(([field, value]) => [
    field,
    Array(GRID_CELL_COUNT).fill(value),
  ]);
  return { fetchedAt: fetchedAt.toISOString(), credit: 'Test data', ...Object.fromEntries(layers) };
}
