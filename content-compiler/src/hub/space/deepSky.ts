import {
  convertPolar,
  drawBrightStar,
  drawHalo,
  ORIGIN,
  pickPointInDisc,
  rotateMarkup,
  type SpaceOptions,
  type SpaceSubject,
  traceStarsInDisc,
} from './spaceDrawing';
import {
  defineGlow,
  defineRadialGradient,
  fillEllipse,
  repeatShape,
  strokePath,
  traceDot,
} from '../shapes';

const ARM_POINT_COUNT = 22;

function drawNebula({ random, color, accentColor, features }: SpaceOptions): string {
  const glows = defineGlow('outer', color, 0.7) + defineGlow('inner', accentColor, 0.75);
  const angle = random.drawInteger(-35, 35);
  if (features.has('ring')) {
    const shell = defineRadialGradient('shell', [
      [0, accentColor, 0.35],
      [0.45, accentColor, 0.75],
      [0.62, '#FDE9B8', 0.85],
      [0.76, color, 0.75],
      [1, color, 0],
    ]);
    const knots = repeatShape(12, (index) =>
      fillEllipse('outer', convertPolar(98, index * 30), random.drawInteger(26, 52)),
    );
    return (
      glows +
      shell +
      rotateMarkup(angle, knots + fillEllipse('shell', ORIGIN, 142, 116)) +
      drawBrightStar(ORIGIN, 9)
    );
  }
  if (features.has('lobes')) {
    const lobes = [-1, 1].map((side) =>
      repeatShape(4, (index) =>
        fillEllipse(
          index < 2 ? 'outer' : 'inner',
          [side * (104 - index * 20), random.drawInteger(-8, 8)],
          104 - index * 16,
          92 - index * 20,
        ),
      ),
    );
    return glows + rotateMarkup(angle, lobes.join('')) + drawBrightStar(ORIGIN, 18);
  }
  const drawClouds = (id: string, count: number, spread: number): string =>
    repeatShape(count, () =>
      fillEllipse(
        id,
        pickPointInDisc(random, spread),
        random.drawInteger(50, 125),
        random.drawInteger(30, 75),
      ),
    );
  return (
    glows +
    rotateMarkup(angle, drawClouds('outer', 11, 115) + drawClouds('inner', 6, 62)) +
    drawHalo('core', '#fff', 0.7, 56) +
    strokePath(traceStarsInDisc(random, 26, 130), '#fff', 2) +
    repeatShape(4, () => drawBrightStar(pickPointInDisc(random, 105), random.drawInteger(7, 15)))
  );
}

function drawSpiralDisc({ random, color, accentColor, features }: SpaceOptions): string {
  const innerRadius = features.has('barred') ? 52 : 22;
  const arms = [0, 180].map((startAngle) =>
    Array.from({ length: ARM_POINT_COUNT }, (_value, index) =>
      convertPolar(
        innerRadius + (165 - innerRadius) * (index / ARM_POINT_COUNT) ** 1.3,
        startAngle + index * 17,
      ),
    ),
  );
  const armPath = arms.map((points) => `M${points.flat().join(' ')}`).join('');
  const traceArmStars = (spread: number): string =>
    arms
      .flat()
      .map(([x, y]) =>
        traceDot(x + random.drawInteger(-spread, spread), y + random.drawInteger(-spread, spread)),
      )
      .join('');
  return (
    drawHalo('disc', color, 0.8, 215) +
    [40, 26, 12].map((width) => strokePath(armPath, color, width, 0.2)).join('') +
    strokePath(traceArmStars(16) + traceArmStars(8), '#fff', 2.4, 0.85) +
    strokePath(traceArmStars(12), '#F9A8D4', 3.4, 0.7) +
    drawHalo('bulge', accentColor, 1, 90, features.has('barred') ? 40 : 90) +
    drawHalo('core', '#fff', 1, 40)
  );
}

function drawGalaxy(options: SpaceOptions): string {
  const { random, color, accentColor, features } = options;
  const angle = random.drawInteger(-32, 24);
  if (features.has('elliptical')) {
    return rotateMarkup(
      angle,
      drawHalo('halo', accentColor, 1, 200, 130) +
        drawHalo('core', '#fff', 1, 80, 54) +
        strokePath(traceStarsInDisc(random, 70, 120, 0.8), '#FFF3DC', 1.5, 0.7),
    );
  }
  if (features.has('edge-on')) {
    return rotateMarkup(
      angle,
      drawHalo('bulge', accentColor, 0.9, 140, 92) +
        drawHalo('disc', color, 1, 230, 36) +
        drawHalo('core', '#fff', 1, 170, 24) +
        '<path d="M-165 2q165 26 330 0q-165 12-330 0" fill="#24122B" fill-opacity=".8"/>',
    );
  }
  return rotateMarkup(
    angle,
    `<g transform="scale(1 ${random.drawInteger(50, 74) / 100})">${drawSpiralDisc(options)}</g>`,
  );
}

function drawCluster({ random, color, accentColor, features }: SpaceOptions): string {
  if (features.has('open')) {
    const brightStars = repeatShape(9, (index) => {
      const point = convertPolar(40 * Math.sqrt(index), index * 137 + random.drawInteger(0, 40));
      return fillEllipse('star', point, 58) + drawBrightStar(point, random.drawInteger(11, 24));
    });
    return (
      defineGlow('star', accentColor, 0.75) +
      brightStars +
      strokePath(traceStarsInDisc(random, 40, 140), '#fff', 2.2)
    );
  }
  return (
    drawHalo('halo', color, 0.8, 165) +
    drawHalo('core', '#fff', 0.9, 64) +
    strokePath(traceStarsInDisc(random, 150, 132, 1.1), '#fff', 1.8, 0.85) +
    strokePath(traceStarsInDisc(random, 40, 118, 1), color, 3.2) +
    strokePath(traceStarsInDisc(random, 16, 110), accentColor, 3)
  );
}

function drawDeepField({ random, color, accentColor }: SpaceOptions): string {
  const galaxies = repeatShape(22, (index) => {
    const [x, y] = convertPolar(36 * Math.sqrt(index), index * 137 + random.drawInteger(0, 30));
    const radius = random.drawInteger(14, 38);
    return `<g transform="translate(${Math.round(x * 1.4)} ${y}) rotate(${random.drawInteger(0, 179)})">${fillEllipse(index % 2 === 0 ? 'old' : 'young', ORIGIN, radius, radius / random.drawInteger(2, 4))}</g>`;
  });
  const defineGalaxy = (id: string, edgeColor: string): string =>
    defineRadialGradient(id, [
      [0, '#fff', 1],
      [0.35, edgeColor, 0.8],
      [1, edgeColor, 0],
    ]);
  return defineGalaxy('old', color) + defineGalaxy('young', accentColor) + galaxies;
}

export const DEEP_SKY_SUBJECTS: Record<string, SpaceSubject> = {
  nebula: { defaultColors: ['pink', 'cyan'], features: ['ring', 'lobes'], drawSubject: drawNebula },
  galaxy: {
    defaultColors: ['blue', 'gold'],
    features: ['barred', 'edge-on', 'elliptical'],
    drawSubject: drawGalaxy,
  },
  cluster: { defaultColors: ['gold', 'blue'], features: ['open'], drawSubject: drawCluster },
  'deep-field': { defaultColors: ['orange', 'blue'], features: [], drawSubject: drawDeepField },
};
