import { createFractionSource } from '@tawny/domain/random';
import { scaleLinear } from 'd3-scale';
import sharp from 'sharp';

import type { DrawElement } from './artworkAttributes';
import { openEarthMap } from '../space/earthMaps';

const SPIRAL_TURN_RADIANS = 3.1;
const FILAMENTS_PER_POINT = 4;
const EARTH_CENTER_LONGITUDE_RADIANS = 0.45;
const JULIA_CONSTANT = { real: -0.8, imaginary: 0.156 };
const JULIA_ITERATION_STOPS = [4, 22, 60, 130, 260, 500];
const JULIA_RGBA_STOPS = [
  [20, 30, 110, 0],
  [26, 102, 204, 220],
  [242, 250, 255, 255],
  [255, 158, 26, 255],
  [140, 26, 90, 255],
  [10, 8, 40, 255],
];

/** The same for every `<earth>`, so it is rendered once. */
let earthPngPromise: Promise<Buffer> | undefined;

/** `getColor` maps a position from -1 to 1 to RGBA bytes. */
function renderPng(size: number, getColor: (x: number, y: number) => number[]): Promise<Buffer> {
  const pixels = new Uint8ClampedArray(size * size * 4);
  for (let index = 0; index < size * size; index += 1) {
    pixels.set(
      getColor((2 * (index % size)) / size - 1, (2 * Math.floor(index / size)) / size - 1),
      index * 4,
    );
  }
  return sharp(pixels, { raw: { width: size, height: size, channels: 4 } })
    .png()
    .toBuffer();
}

function drawImage(radius: number, png: Buffer): string {
  return `<image x="${-radius}" y="${-radius}" width="${2 * radius}" height="${2 * radius}" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

/** Patches of `color` within its children, or within a disc. About `count` fit across the diameter. */
export const drawNoise: DrawElement = ({ r: radius, color, count, seed }, id, childMarkup) =>
  `<filter id="${id}"><feTurbulence type="fractalNoise" baseFrequency="${count / (2 * radius)}" numOctaves="4" seed="${seed}"/><feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 4 0 0 0 -1.7" result="patches"/><feFlood flood-color="${color}"/><feComposite operator="in" in2="patches"/><feComposite operator="in" in2="SourceAlpha"/></filter>` +
  `<g filter="url(#${id})">${childMarkup || `<circle r="${radius}" fill="#000"/>`}</g>`;

/** Two logarithmic spiral arms of `count` stars. */
export const drawSpiral: DrawElement = ({ r: radius, color, count, seed }, id) => {
  const drawFraction = createFractionSource(seed);
  const drawScatter = (): number => (drawFraction() - drawFraction()) * radius * 0.13;
  const stars = Array.from({ length: count }, (_, index) => {
    const distance = radius * (0.1 + 0.85 * drawFraction());
    const angle = index * Math.PI + SPIRAL_TURN_RADIANS * Math.log(distance / radius);
    return `<circle cx="${distance * Math.cos(angle) + drawScatter()}" cy="${distance * Math.sin(angle) + drawScatter()}" r="${radius * (0.003 + 0.009 * drawFraction() ** 4)}"/>`;
  }).join('');
  return `<filter id="${id}"><feGaussianBlur stdDeviation="${radius / 25}"/></filter><g fill="${color}"><g filter="url(#${id})" stroke="${color}" stroke-width="${radius / 70}">${stars}</g>${stars}</g>`;
};

/** `count` points, each joined to its nearest neighbors. */
export const drawFilaments: DrawElement = ({ r: radius, color, count, seed }, id) => {
  const drawFraction = createFractionSource(seed);
  const spacing = radius / Math.sqrt(count);
  const points = Array.from({ length: count }, () => {
    const distance = radius * Math.sqrt(drawFraction());
    const angle = 2 * Math.PI * drawFraction();
    return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
  });
  const edges = points.flatMap(({ x, y }) =>
    points
      .map((neighbor) => ({ neighbor, distance: Math.hypot(neighbor.x - x, neighbor.y - y) }))
      .sort((left, right) => left.distance - right.distance)
      .slice(1, FILAMENTS_PER_POINT + 1)
      .map(({ neighbor }) => `M${x} ${y}L${neighbor.x} ${neighbor.y}`),
  );
  const path = `<path d="${edges.join('')}" stroke="${color}"`;
  const nodes = points.map(
    ({ x, y }) =>
      `<circle cx="${x}" cy="${y}" r="${spacing * (0.04 + 0.14 * drawFraction() ** 3)}" fill="#FFE9C4"/>`,
  );
  return `<filter id="${id}"><feGaussianBlur stdDeviation="${spacing / 5}"/></filter>${path} stroke-width="${spacing / 4}" filter="url(#${id})"/>${path} stroke-width="${spacing / 30}" opacity=".6"/>${nodes.join('')}`;
};

async function renderEarthPng(): Promise<Buffer> {
  const map = openEarthMap('day').modulate({ brightness: 1.35, saturation: 1.2 });
  const { data, info } = await map.raw().toBuffer({ resolveWithObject: true });
  return renderPng(640, (x, y) => {
    const longitude =
      EARTH_CENTER_LONGITUDE_RADIANS + Math.atan2(x, Math.sqrt(Math.max(0, 1 - x * x - y * y)));
    const columnIndex = Math.floor((longitude / (2 * Math.PI) + 0.5) * info.width);
    const rowIndex = Math.floor((Math.asin(y) / Math.PI + 0.5) * info.height);
    const offset = (rowIndex * info.width + columnIndex) * info.channels;
    return [...data.subarray(offset, offset + info.channels), 255];
  });
}

/** An orthographic view of Africa and Europe, for use inside a `<sphere>`. */
export const drawEarth: DrawElement = async ({ r: radius }) => {
  earthPngPromise ??= renderEarthPng();
  return drawImage(radius, await earthPngPromise);
};

export const drawJuliaSet: DrawElement = async ({ r: radius }) => {
  const getColor = scaleLinear(JULIA_ITERATION_STOPS, JULIA_RGBA_STOPS).clamp(true);
  const maxIterationCount = Math.max(...JULIA_ITERATION_STOPS);
  const png = await renderPng(1000, (x, y) => {
    let [real, imaginary] = [1.6 * x, -1.6 * y];
    for (let count = 0; count < maxIterationCount; count += 1) {
      const nextReal = real * real - imaginary * imaginary + JULIA_CONSTANT.real;
      imaginary = 2 * real * imaginary + JULIA_CONSTANT.imaginary;
      real = nextReal;
      const squaredLength = real * real + imaginary * imaginary;
      if (squaredLength > 256) {
        return getColor(count + 2 - Math.log2(Math.log2(squaredLength)));
      }
    }
    return getColor(maxIterationCount);
  });
  return drawImage(radius, png);
};
