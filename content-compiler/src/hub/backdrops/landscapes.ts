import type { Random } from '@tawny/domain/random';

import {
  defineGlow,
  drawGround,
  drawStars,
  fillEllipse,
  fillPath,
  scatterShapes,
  strokePath,
  traceCircle,
  traceDot,
  traceHills,
} from '../shapes';

function drawClouds(random: Random, count: number, maxY: number, opacity: number): string {
  const clouds = scatterShapes(
    random,
    count,
    (x) =>
      `M${x - 50} ${random.drawInteger(45, maxY)}a14 14 0 0 1 4-27a23 23 0 0 1 43-7a18 18 0 0 1 25 12a11 11 0 0 1 2 22z`,
  );
  return fillPath(clouds, '#fff', opacity);
}

function drawSun(random: Random, color: string): string {
  const x = 290 + 320 * random.drawInteger(0, 1);
  const y = random.drawInteger(48, 76);
  return (
    defineGlow('sun', color, 0.8) +
    fillEllipse('sun', [x, y], 90) +
    fillPath(traceCircle(x, y, 22), color)
  );
}

function drawPeaks(random: Random, maxHeight: number, color: string, capColor: string): string {
  return scatterShapes(random, 7, (x) => {
    const height = 4 * random.drawInteger(Math.round(maxHeight / 6), Math.round(maxHeight / 4));
    const summit = `M${x} ${300 - height}`;
    return (
      fillPath(`${summit}l${height} ${height}h${-2 * height}z`, color) +
      fillPath(`${summit}l32 32-19-6-11 14-13-14-21 6z`, capColor) +
      fillPath(`${summit}l${height} ${height}h${-0.75 * height}z`, '#0F172A', 0.1)
    );
  });
}

function tracePines(random: Random, count: number, baseY: number, unit: number): string {
  const outline = [3, 5, -1, 0, 3, 5, -2, 0, 4, 6, -14, 0, 4, -6, -2, 0, 3, -5, -1, 0];
  return scatterShapes(
    random,
    count,
    (x) =>
      `M${x} ${baseY - 16 * unit + random.drawInteger(0, 5 * unit)}l${outline.map((length) => length * unit).join(' ')}z`,
  );
}

export function drawSea(random: Random): string {
  const rays = scatterShapes(
    random,
    7,
    (x) => `M${x} 0h${random.drawInteger(14, 40)}l-40 300h-80z`,
  );
  const bubbles = scatterShapes(random, 26, (x, y) => traceCircle(x, y, random.drawInteger(3, 11)));
  const kelp = scatterShapes(
    random,
    20,
    (x) => `M${x} ${random.drawInteger(295, 345)}q-12-16 0-30t0-28t2-24`,
  );
  return (
    drawGround('#0EA5C6', '#0C4A6E', 0.2) +
    fillPath(rays, '#fff', 0.06) +
    strokePath(kelp, '#0D9488', 6, 0.55) +
    fillPath(traceHills(random, 284, 22), '#083B5A') +
    strokePath(bubbles, '#fff', 1.3, 0.3)
  );
}

export function drawSpace(random: Random): string {
  return (
    drawGround('#080D24', '#231B52', 0.03) +
    defineGlow('haze', '#6366F1', 0.18) +
    scatterShapes(random, 4, (x, y) => fillEllipse('haze', [x, y], 220, 130)) +
    drawStars(random)
  );
}

export function drawNight(random: Random): string {
  return (
    drawGround('#131A45', '#6552A8', 0.22) +
    drawStars(random) +
    fillPath(traceHills(random, 245, 44), '#2F2A6B') +
    fillPath(tracePines(random, 16, 280, 3) + traceHills(random, 278, 14), '#191745')
  );
}

export function drawForest(random: Random): string {
  return (
    drawGround('#E4F7D4', '#8FD6AE', 0.6) +
    fillPath(tracePines(random, 14, 270, 13), '#7CC7A0', 0.45) +
    fillPath(tracePines(random, 14, 275, 7), '#4BAA82', 0.7) +
    fillPath(traceHills(random, 256, 24), '#2B8A64') +
    fillPath(tracePines(random, 9, 292, 4) + traceHills(random, 284, 18), '#17624A')
  );
}

export function drawMeadow(random: Random): string {
  const flowers = ['#fff', '#FDE047', '#F9A8D4'].map((color) =>
    strokePath(
      scatterShapes(random, 22, (x) => traceDot(x, random.drawInteger(262, 298))),
      color,
      5,
    ),
  );
  return (
    drawGround('#8ED4FA', '#F4FBE4', 0.5) +
    drawClouds(random, 6, 110, 0.8) +
    fillPath(traceHills(random, 212, 50, 240), '#BFE59A') +
    fillPath(traceHills(random, 240, 34), '#8CCF6F') +
    fillPath(traceHills(random, 274, 24), '#5BB35C') +
    flowers.join('')
  );
}

export function drawDesert(random: Random): string {
  return (
    drawGround('#FBC490', '#FFF4D6', 0.5) +
    drawSun(random, '#FFFBEB') +
    fillPath(traceHills(random, 205, 54, 260), '#F5C784') +
    fillPath(traceHills(random, 240, 44, 220), '#E8A55C') +
    fillPath(traceHills(random, 278, 32, 260), '#CB7C3E')
  );
}

export function drawMountains(random: Random): string {
  return (
    drawGround('#9CCBF7', '#FDE9DC') +
    drawClouds(random, 5, 90, 0.6) +
    drawPeaks(random, 220, '#A9B9DE', '#F8FAFC') +
    fillPath(traceHills(random, 252, 36), '#5E8FA3') +
    fillPath(tracePines(random, 14, 288, 3) + traceHills(random, 282, 16), '#2F6471')
  );
}

export function drawIce(random: Random): string {
  return (
    drawGround('#3F86C9', '#C9ECFA') +
    drawPeaks(random, 150, '#A5D8F3', '#fff') +
    fillPath(traceHills(random, 252, 22), '#D7EFFB') +
    fillPath(traceHills(random, 280, 20), '#F8FCFF') +
    strokePath(scatterShapes(random, 60, traceDot), '#fff', 4, 0.7)
  );
}

export function drawLava(random: Random): string {
  return (
    drawGround('#2B1230', '#E2572B', 0.3) +
    drawPeaks(random, 160, '#5B2333', '#FB923C') +
    fillPath(traceHills(random, 270, 16), '#F97316') +
    fillPath(traceHills(random, 282, 24), '#2A1220') +
    strokePath(scatterShapes(random, 45, traceDot), '#FDBA74', 3, 0.7)
  );
}

export function drawCoast(random: Random): string {
  const ripples = scatterShapes(
    random,
    22,
    (x) => `M${x} ${random.drawInteger(196, 240)}h${random.drawInteger(10, 34)}`,
  );
  return (
    drawGround('#8AD3F7', '#FFF7E0', 0.5) +
    drawClouds(random, 5, 120, 0.8) +
    fillPath('M0 186h900v114H0z', '#38B6D8') +
    strokePath(ripples, '#fff', 2, 0.45) +
    fillPath(traceHills(random, 254, 16, 120), '#E0F7FA') +
    fillPath(traceHills(random, 268, 18, 220), '#F6DCA4')
  );
}

export function drawSky(random: Random): string {
  const drawCloudBank = (baseY: number, opacity: number): string =>
    fillPath(
      scatterShapes(random, 18, (x) => traceCircle(x, baseY, random.drawInteger(36, 60))),
      '#fff',
      opacity,
    );
  return (
    drawGround('#3B9BEA', '#C8E9FD') +
    drawClouds(random, 7, 170, 0.55) +
    drawCloudBank(295, 0.45) +
    drawCloudBank(322, 0.9)
  );
}
