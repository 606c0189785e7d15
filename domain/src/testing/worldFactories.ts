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
