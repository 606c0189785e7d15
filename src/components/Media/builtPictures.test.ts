import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { applyFigurePalette, createFigureRenderer, createFormulaSvg } from '@tawny/domain/figures';
import { parse } from 'react-native-svg';

const PACK_DIRECTORY = 'content/dist';

/** The parser also accepts filter elements that the library does not implement natively. */
const NATIVE_TAGS = [
  'svg',
  'g',
  'defs',
  'use',
  'path',
  'rect',
  'circle',
  'ellipse',
  'line',
  'polyline',
  'polygon',
  'text',
  'tspan',
  'clipPath',
  'linearGradient',
  'radialGradient',
  'stop',
];

function renderInitialOverlay(figure) {
  const values = figure.sliders.map(({ name, initialValue }) => [name, initialValue]);
  return createFigureRenderer(figure)(Object.fromEntries(values)).overlaySvg;
}

/** Returns the SVG documents of the figures and formulas at any depth of `value`. */
function listDocuments(value, glyphs) {
  if (typeof value !== 'object' || value === null) {
    return String(value).startsWith('<svg ') ? [value] : [];
  }
  if (value.glyphIds) {
    return [createFormulaSvg(value, glyphs)];
  }
  if (value.overlayTemplate) {
    return [value.svg, renderInitialOverlay(value)];
  }
  return Object.values(value).flatMap((child) => listDocuments(child, glyphs));
}

function readDocuments(packName) {
  const pack = JSON.parse(readFileSync(join(PACK_DIRECTORY, packName), 'utf8'));
  return listDocuments(pack, pack.glyphs);
}

function listTags({ tag, children }) {
  return tag ? [tag, ...children.flatMap(listTags)] : [];
}

function listUnsupportedTags(svg) {
  let tags;
  // The middleware receives the syntax tree. Returning it empty skips creating React elements.
  parse(applyFigurePalette(svg, 'light'), (root) => {
    tags = listTags(root);
    return { ...root, children: [] };
  });
  return tags.filter((tag) => !NATIVE_TAGS.includes(tag));
}

describe('the built figures and formulas', () => {
  const packNames = readdirSync(PACK_DIRECTORY).filter((name) => name.endsWith('.pack'));
  const packs = packNames
    .map((name) => ({ name, documents: readDocuments(name) }))
    .filter(({ documents }) => documents.length > 0);

  it('are found in every course pack', () => {
    const courseNames = packNames.filter((name) => name.startsWith('course-'));

    expect(packs.map(({ name }) => name)).toEqual(expect.arrayContaining(courseNames));
  });

  it.each(packs)('of $name parse into natively supported elements', ({ documents }) => {
    expect(documents.flatMap(listUnsupportedTags)).toEqual([]);
  });
});
