import { createFractionSource } from '@tawny/domain/random';

import type { DrawElement } from './artworkAttributes';
import { drawEarth, drawFilaments, drawJuliaSet, drawNoise, drawSpiral } from './computedElements';
import { resolveIcon } from '../../icons';

const drawIcon: DrawElement = ({ name, r: radius, color }) => {
  const { body, width, height } = resolveIcon(name);
  return `<svg x="${-radius}" y="${-radius}" width="${2 * radius}" height="${2 * radius}" viewBox="0 0 ${width} ${height}" color="${color}">${body}</svg>`;
};

const drawGlow: DrawElement = ({ r: radius, color }, id) => {
  const stops = [0, 0.15, 0.3, 0.5, 0.75, 1].map(
    (offset) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${(1 - offset) ** 2}"/>`,
  );
  return `<radialGradient id="${id}">${stops.join('')}</radialGradient><circle r="${radius}" fill="url(#${id})"/>`;
};

const drawSphere: DrawElement = ({ r: radius, color }, id, childMarkup) =>
  `<radialGradient id="${id}" cx=".3" cy=".28" r=".85"><stop stop-color="#fff" stop-opacity=".3"/><stop offset=".4" stop-color="#888" stop-opacity="0"/><stop offset=".7" stop-color="#050514" stop-opacity=".45"/><stop offset="1" stop-color="#050514" stop-opacity=".92"/></radialGradient>` +
  `<clipPath id="${id}-clip"><circle r="${radius}"/></clipPath>` +
  `<g clip-path="url(#${id}-clip)"><circle r="${radius + 1}" fill="${color}"/>${childMarkup}<circle r="${radius * 1.01}" fill="url(#${id})"/></g>`;

const drawStars: DrawElement = ({ r: radius, color, count, seed }) => {
  const drawFraction = createFractionSource(seed);
  return Array.from({ length: count }, () => {
    const distance = radius * Math.sqrt(drawFraction());
    return `<circle transform="rotate(${360 * drawFraction()})" cx="${distance}" r="${0.3 + drawFraction() ** 5}" fill="${color}" opacity="${0.3 + 0.7 * drawFraction()}"/>`;
  }).join('');
};

/** The elements that artwork may use in addition to SVG's. */
export const ARTWORK_ELEMENTS = new Map<string, DrawElement>([
  ['icon', drawIcon],
  ['glow', drawGlow],
  ['sphere', drawSphere],
  ['stars', drawStars],
  ['noise', drawNoise],
  ['spiral', drawSpiral],
  ['filaments', drawFilaments],
  ['earth', drawEarth],
  ['julia', drawJuliaSet],
]);
