import {
  convertPolar,
  drawBrightStar,
  drawHalo,
  ORIGIN,
  rotateMarkup,
  type SpaceOptions,
  type SpaceSubject,
  traceStarsInDisc,
} from './spaceDrawing';
import {
  defineGlow,
  defineRadialGradient,
  fillEllipse,
  fillPath,
  repeatShape,
  strokePath,
  traceCircle,
} from '../shapes';

const SILHOUETTE_COLOR = '#04050F';

function drawStellarDisc(id: string, color: string, radius: number): string {
  return (
    drawHalo(`${id}-halo`, color, 1, radius * 2.3) +
    defineRadialGradient(id, [
      [0, '#fff', 1],
      [0.35, '#FFF8E8', 1],
      [1, color, 1],
    ]) +
    fillEllipse(id, ORIGIN, radius)
  );
}

function drawRays(
  { random }: SpaceOptions,
  color: string,
  count: number,
  maxLength: number,
): string {
  return (
    defineGlow('ray', color, 0.8) +
    repeatShape(count, (index) =>
      rotateMarkup(
        Math.round((index * 180) / count) + random.drawInteger(0, 16),
        fillEllipse(
          'ray',
          ORIGIN,
          random.drawInteger(maxLength - 60, maxLength),
          random.drawInteger(14, 44),
        ),
      ),
    )
  );
}

function drawStar(options: SpaceOptions): string {
  const { random, color, accentColor, features } = options;
  if (features.has('pair')) {
    return `<g transform="translate(-48 -10)">${drawStellarDisc('primary', color, 64)}</g><g transform="translate(92 34)">${drawStellarDisc('secondary', accentColor, 22)}</g>`;
  }
  if (features.has('dwarf')) {
    return (
      drawHalo('glare', color, 0.5, 150) +
      drawBrightStar(ORIGIN, 92) +
      drawStellarDisc('disc', color, 30)
    );
  }
  const flares = repeatShape(4, (index) => {
    const angle = index * 90 + random.drawInteger(0, 50);
    return `M${convertPolar(84, angle).join(' ')}C${[convertPolar(130, angle - 6), convertPolar(130, angle + 22), convertPolar(84, angle + 16)].flat().join(' ')}`;
  });
  const spots = traceStarsInDisc(random, 6, 66);
  return (
    (features.has('flares')
      ? strokePath(flares, color, 10, 0.35) + strokePath(flares, color, 3)
      : '') +
    drawStellarDisc('disc', color, 88) +
    (features.has('spots')
      ? strokePath(spots, '#9A3412', 12, 0.45) + strokePath(spots, '#431407', 6)
      : '') +
    (features.has('transit')
      ? fillPath(traceCircle(random.drawInteger(-50, 50), 22, 12), SILHOUETTE_COLOR)
      : '')
  );
}

function drawEclipse(options: SpaceOptions): string {
  const { features, color, random } = options;
  if (features.has('annular')) {
    return (
      drawStellarDisc('sun', '#FB923C', 82) + fillPath(traceCircle(0, 0, 73), SILHOUETTE_COLOR)
    );
  }
  return (
    drawRays(options, color, 7, 210) +
    drawStellarDisc('sun', color, 73) +
    fillPath(traceCircle(0, 0, 71), SILHOUETTE_COLOR) +
    drawBrightStar(convertPolar(72, random.drawInteger(200, 340)), 30)
  );
}

function drawJets(color: string): string {
  return (
    defineGlow('jet', color, 1) +
    fillEllipse('jet', [0, -85], 15, 120) +
    fillEllipse('jet', [0, 85], 15, 120) +
    strokePath('M0-150V150', '#fff', 1.5, 0.6)
  );
}

function drawBlackHole({ random, color, accentColor, features }: SpaceOptions): string {
  const markup =
    drawHalo('halo', color, 0.6, 220, 160) +
    (features.has('jets') ? drawJets(accentColor) : '') +
    defineRadialGradient('disc', [
      [0.45, '#FFF7E0', 1],
      [0.68, color, 0.95],
      [1, color, 0],
    ]) +
    fillEllipse('disc', ORIGIN, 100) +
    fillPath(traceCircle(0, 0, 54), SILHOUETTE_COLOR) +
    fillEllipse('disc', [0, 4], 180, 20) +
    fillPath('M-54 0a54 54 0 0 1 108 0q-54 10-108 0', SILHOUETTE_COLOR);
  return rotateMarkup(random.drawInteger(-20, 12), markup);
}

function drawPulsar({ random, color, accentColor }: SpaceOptions): string {
  const fieldLines = repeatShape(3, (index) => {
    const radius = 26 + index * 18;
    return traceCircle(-radius, 0, radius) + traceCircle(radius, 0, radius);
  });
  return rotateMarkup(
    random.drawInteger(25, 65),
    strokePath(fieldLines, accentColor, 1.3, 0.5) +
      drawJets(color) +
      drawStellarDisc('disc', color, 22),
  );
}

export const STAR_SUBJECTS: Record<string, SpaceSubject> = {
  star: {
    defaultColors: ['orange', 'blue'],
    features: ['spots', 'flares', 'transit', 'pair', 'dwarf'],
    drawSubject: drawStar,
  },
  eclipse: { defaultColors: ['white', 'white'], features: ['annular'], drawSubject: drawEclipse },
  'black-hole': {
    defaultColors: ['orange', 'cyan'],
    features: ['jets'],
    drawSubject: drawBlackHole,
  },
  pulsar: { defaultColors: ['cyan', 'purple'], features: [], drawSubject: drawPulsar },
  supernova: {
    defaultColors: ['orange', 'purple'],
    features: [],
    drawSubject: (options) =>
      drawHalo('shell', options.accentColor, 0.9, 220, 180) +
      drawRays(options, options.color, 8, 190) +
      strokePath(traceStarsInDisc(options.random, 50, 140), '#FFF3DC', 2, 0.8) +
      drawHalo('core', '#fff', 1, 80) +
      drawBrightStar(ORIGIN, 90),
  },
};
