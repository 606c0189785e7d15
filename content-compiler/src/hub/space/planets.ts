import {
  convertPolar,
  drawHalo,
  pickPointInDisc,
  rotateMarkup,
  type SpaceOptions,
  type SpaceSubject,
} from './spaceDrawing';
import {
  type Coordinates,
  defineRadialGradient,
  fillEllipse,
  fillPath,
  repeatShape,
  strokePath,
  traceCircle,
} from '../shapes';

const RADIUS = 100;
const SHADOW_COLOR = '#070A1E';
const RINGED_SCALE = 0.74;
/** The outline of the unlit part of the disc, by phase. */
const PHASE_SHADOWS = {
  crescent: 'M0-101A101 101 0 0 0 0 101A58 101 0 0 0 0-101',
  half: 'M0-101A101 101 0 0 0 0 101z',
  gibbous: 'M0-101A101 101 0 0 0 0 101A55 101 0 0 1 0-101',
};

/** Returns a smooth closed outline whose radius varies between `minRadius` and `maxRadius`. */
function traceBlob(
  { random }: SpaceOptions,
  [centerX, centerY]: Coordinates,
  minRadius: number,
  maxRadius: number,
): string {
  const corners = Array.from({ length: 9 }, (_value, index) =>
    convertPolar(random.drawInteger(minRadius, maxRadius), index * 40),
  );
  const segments = corners.map(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length] ?? [x, y];
    return {
      control: `${centerX + x} ${centerY + y}`,
      end: `${centerX + Math.round((x + nextX) / 2)} ${centerY + Math.round((y + nextY) / 2)}`,
    };
  });
  return `M${segments.at(-1)?.end}${segments.map(({ control, end }) => `Q${control} ${end}`).join('')}`;
}

function traceBands({ random }: SpaceOptions, count: number): string {
  return repeatShape(
    count,
    (index) =>
      `M-100 ${Math.round((index * 190) / count) - 92 + random.drawInteger(0, 16)}q100 22 200 0`,
  );
}

/** In drawing order. */
const SURFACE_FEATURES: Record<string, (options: SpaceOptions) => string> = {
  bands: (options) =>
    strokePath(traceBands(options, 5), options.accentColor, 15, 0.55) +
    strokePath(traceBands(options, 8), '#fff', 5, 0.22),
  land: (options) =>
    fillPath(
      repeatShape(6, () => traceBlob(options, pickPointInDisc(options.random, 92), 12, 46)),
      options.accentColor,
      0.75,
    ),
  craters: ({ random }) => {
    const craters = repeatShape(16, (index) =>
      traceCircle(
        ...convertPolar(24 * Math.sqrt(index + 0.4), index * 137 + random.drawInteger(0, 24)),
        random.drawInteger(3, 12),
      ),
    );
    return fillPath(craters, SHADOW_COLOR, 0.17) + strokePath(craters, '#fff', 1.3, 0.28);
  },
  cracks: ({ random, accentColor }) =>
    strokePath(
      repeatShape(
        16,
        (index) =>
          `M${convertPolar(RADIUS, index * 47).join(' ')}Q${pickPointInDisc(random, 70).join(' ')} ${convertPolar(RADIUS, index * 47 + random.drawInteger(90, 200)).join(' ')}`,
      ),
      accentColor,
      1.6,
      0.65,
    ),
  spot: () =>
    '<ellipse cx="14" cy="36" rx="23" ry="13" fill="#9A2F12" fill-opacity=".7" stroke="#fff" stroke-opacity=".4" stroke-width="3"/>',
  ice: () =>
    fillPath('M-70-100v22q30 12 52 3t44 0t48-5v-20zM-60 100v-14q30-10 60-4t60 2v16z', '#fff', 0.9),
  clouds: ({ random }) => {
    const clouds = repeatShape(
      13,
      () =>
        `M${pickPointInDisc(random, RADIUS).join(' ')}q-12-7-24-1t-${random.drawInteger(10, 30)} 0`,
    );
    return strokePath(clouds, '#fff', 12, 0.2) + strokePath(clouds, '#fff', 5, 0.5);
  },
};

function drawSurface(options: SpaceOptions, outline: string): string {
  const { features, color } = options;
  const details = Object.entries(SURFACE_FEATURES).map(([name, drawFeature]) =>
    features.has(name) ? drawFeature(options) : '',
  );
  const phaseShadow = Object.entries(PHASE_SHADOWS).find(([name]) => features.has(name))?.[1];
  const shading =
    defineRadialGradient('shade', [
      [0, '#fff', 0.3],
      [0.4, color, 0],
      [0.72, SHADOW_COLOR, 0.35],
      [1, SHADOW_COLOR, 0.9],
    ]) +
    (phaseShadow
      ? fillEllipse('shade', [50, 0], 220) + fillPath(phaseShadow, SHADOW_COLOR, 0.86)
      : fillEllipse('shade', [-36, -36], 176));
  return `<defs><clipPath id="disc"><path d="${outline}"/></clipPath></defs><g clip-path="url(#disc)">${fillPath(outline, color)}${details.join('')}${shading}</g>`;
}

function drawRingHalf({ color }: SpaceOptions, side: 'far' | 'near'): string {
  const sweepFlag = side === 'far' ? 1 : 0;
  const traceRing = (inner: number, outer: number): string =>
    `M-${outer} 0A${outer} ${outer / 4} 0 0 ${sweepFlag} ${outer} 0H${inner}A${inner} ${inner / 4} 0 0 ${1 - sweepFlag} -${inner} 0z`;
  return (
    fillPath(traceRing(120, 140), color, 0.35) +
    fillPath(traceRing(140, 176), '#F5EBD3', 0.85) +
    fillPath(traceRing(182, 204), color, 0.7)
  );
}

function drawPlanet(options: SpaceOptions): string {
  const { features, color, random } = options;
  const globe =
    drawHalo('halo', color, features.has('haze') ? 1 : 0.4, 170) +
    drawSurface(options, traceCircle(0, 0, RADIUS));
  const body = features.has('rings')
    ? `<g transform="scale(${RINGED_SCALE})">${drawRingHalf(options, 'far')}${globe}${drawRingHalf(options, 'near')}</g>`
    : globe;
  const moons = [-32, 28, 150, 205].map((angle) =>
    traceCircle(...convertPolar(random.drawInteger(128, 160), angle), random.drawInteger(4, 8)),
  );
  const tiltDegrees = features.has('tilted') ? -62 : -random.drawInteger(6, 22);
  return (
    rotateMarkup(tiltDegrees, body) +
    (features.has('moons') ? fillPath(moons.join(''), '#D9DCE6') : '')
  );
}

const PLANET_FEATURES = [
  ...Object.keys(SURFACE_FEATURES),
  ...Object.keys(PHASE_SHADOWS),
  'rings',
  'tilted',
  'haze',
  'moons',
];

function createPlanet(defaultColors: [string, string], impliedFeatures: string[]): SpaceSubject {
  return {
    defaultColors,
    features: PLANET_FEATURES,
    drawSubject: (options) =>
      drawPlanet({ ...options, features: new Set([...options.features, ...impliedFeatures]) }),
  };
}

export const PLANET_SUBJECTS: Record<string, SpaceSubject> = {
  planet: createPlanet(['gold', 'brown'], []),
  moon: createPlanet(['silver', 'grey'], ['land', 'craters']),
  asteroid: {
    defaultColors: ['grey', 'brown'],
    features: [],
    drawSubject: (options) => {
      const surface = drawSurface(
        { ...options, features: new Set(['craters']) },
        traceBlob(options, [0, 0], 78, 124),
      );
      return rotateMarkup(
        -options.random.drawInteger(5, 40),
        `<g transform="scale(1.1 .8)">${surface}</g>`,
      );
    },
  },
};
