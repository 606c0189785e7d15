import { isElement, type SvgElement } from '@tawny/domain/figures';
import type { VerovioOptions } from 'verovio';
import { VerovioToolkit } from 'verovio/esm';
import createVerovioModule from 'verovio/wasm';

import { SourceError } from '../../../sources/SourceError';
import { CONTENT_WIDTH } from '../../diagrams/primitives';
import { parseSvg } from '../../toolkit';

/** In px per Verovio unit. Staff lines are 180 units apart, so 9 px at most and 5.8 px at least. */
const MAX_SCALE = 0.05;
const MIN_SCALE = 0.032;
const UNITS_PER_PAGE_UNIT = 10;

const BASE_OPTIONS: VerovioOptions = {
  inputFrom: 'abc',
  header: 'none',
  footer: 'none',
  adjustPageHeight: true,
  pageMarginTop: 0,
  pageMarginBottom: 0,
  pageMarginLeft: 0,
  pageMarginRight: 0,
  spacingStaff: 4,
  spacingLinear: 0.75,
  spacingNonLinear: 0.28,
  minLastJustification: 0,
  svgRemoveXlink: true,
};

const toolkit = new VerovioToolkit(await createVerovioModule());

export interface Engraving {
  /** In Verovio units. */
  page: SvgElement;
  glyphs: SvgElement[];
  /** In px per Verovio unit. */
  scale: number;
  /** In px. */
  height: number;
}

function renderPage(
  tune: string,
  options: VerovioOptions,
): Omit<Engraving, 'scale'> & { width: number } {
  toolkit.setOptions({ ...BASE_OPTIONS, ...options });
  toolkit.loadData(tune);
  const children = parseSvg(toolkit.renderToSVG(1))[0]?.children.filter(isElement) ?? [];
  const page = children.find(({ name }) => name === 'svg');
  const glyphs = children.find(({ name }) => name === 'defs')?.children.filter(isElement);
  if (!page || !glyphs?.length)
    throw new SourceError(`expected at least one note in ABC "${tune}"`);
  const [, , width = 0, height = 0] = (page.attributes.viewBox ?? '').split(' ').map(Number);
  return { page, glyphs, width, height };
}

function getFittingScale(tune: string): number {
  const scale = CONTENT_WIDTH / renderPage(tune, { breaks: 'none' }).width;
  if (scale < MIN_SCALE) {
    const notes = tune.trim().split('\n').at(-1);
    throw new SourceError(`staff line "${notes}" is too long: split notes into several lines`);
  }
  return scale;
}

/** Engraves each tune as one system of `CONTENT_WIDTH`, all at the scale that fits the longest. */
export function engraveTunes(tunes: string[]): Engraving[] {
  const scale = Math.min(MAX_SCALE, ...tunes.map(getFittingScale));
  const pageWidth = Math.ceil(CONTENT_WIDTH / scale / UNITS_PER_PAGE_UNIT);
  return tunes.map((tune) => {
    const { page, glyphs, height } = renderPage(tune, { breaks: 'encoded', pageWidth });
    return { page, glyphs, scale, height: height * scale };
  });
}
