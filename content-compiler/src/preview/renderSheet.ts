import {
  applyFigurePalette,
  type ColorScheme,
  createElement,
  FIGURE_WIDTH,
  FONT_FAMILIES,
  serializeNode,
} from '@tawny/domain/figures';

import { rasterizeSvg } from '../figures/rasterize';

export interface Panel {
  /** Lines above the picture; the first is its title. */
  labels: string[];
  /** SVG documents with palette tokens, FIGURE_WIDTH wide, lowest first. */
  layers: string[];
  height: number;
}

const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];
const PADDING = 6;
const LABEL_FONT_SIZE = 13;
const LABEL_HEIGHT = 16;
const CARD_WIDTH = FIGURE_WIDTH + 2 * PADDING;
const COLUMN_WIDTH = COLOR_SCHEMES.length * CARD_WIDTH + PADDING;
const SHEET_COLOR = '#CBD5E1';
/** A sheet smaller than this is magnified, by at most MAX_SCALE. */
const TARGET_SIZE_PIXELS = 2000;
const MAX_SCALE = 1.5;
/** Fills three columns of a page of about 2,000 × 1,500 pixels. */
const MAX_PAGE_CONTENT_HEIGHT = 4200;

function measurePanel({ labels, height }: Panel): number {
  return labels.length * LABEL_HEIGHT + height + 3 * PADDING;
}

function sumHeights(panels: Panel[]): number {
  return panels.reduce((sum, panel) => sum + measurePanel(panel), 0);
}

/** Each layer is rasterised alone, because its ids recur in the other colour scheme. */
async function drawCard({ layers, height }: Panel, scheme: ColorScheme): Promise<string> {
  const images = layers.map(async (layer) => {
    const png = await rasterizeSvg(applyFigurePalette(layer, scheme), MAX_SCALE);
    return `<image x="${PADDING}" y="${PADDING}" width="${FIGURE_WIDTH}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/>`;
  });
  const background = `<rect width="${CARD_WIDTH}" height="${height + 2 * PADDING}" fill="card"/>`;
  return applyFigurePalette(background, scheme) + (await Promise.all(images)).join('');
}

async function drawPanel(panel: Panel): Promise<string> {
  const labels = panel.labels.map((label, index) => {
    const attributes = {
      y: index * LABEL_HEIGHT + LABEL_FONT_SIZE - 1,
      'font-size': LABEL_FONT_SIZE,
      'font-family': index === 0 ? FONT_FAMILIES.bold : FONT_FAMILIES.regular,
    };
    return serializeNode(createElement('text', attributes, [label]));
  });
  const cards = COLOR_SCHEMES.map(async (scheme, index) => {
    const card = await drawCard(panel, scheme);
    return `<g transform="translate(${index * CARD_WIDTH} ${labels.length * LABEL_HEIGHT})">${card}</g>`;
  });
  return [...labels, ...(await Promise.all(cards))].join('');
}

export function paginatePanels(panels: Panel[]): Panel[][] {
  const pages: Panel[][] = [];
  for (const panel of panels) {
    const page = pages.at(-1);
    if (page && sumHeights([...page, panel]) <= MAX_PAGE_CONTENT_HEIGHT) {
      page.push(panel);
    } else {
      pages.push([panel]);
    }
  }
  return pages;
}

/** Renders `panels` in both colour schemes, in columns that make the PNG roughly square. */
export async function renderSheet(panels: Panel[]): Promise<Buffer> {
  const totalHeight = sumHeights(panels);
  const columnCount = Math.min(panels.length, Math.ceil(Math.sqrt(totalHeight / COLUMN_WIDTH)));
  const columnHeights = Array.from({ length: columnCount }, () => PADDING);
  let precedingHeight = 0;
  const drawings = await Promise.all(panels.map(drawPanel));
  const groups = panels.map((panel, index) => {
    const panelHeight = measurePanel(panel);
    const columnIndex = Math.floor(
      ((precedingHeight + panelHeight / 2) / totalHeight) * columnCount,
    );
    const top = columnHeights[columnIndex] ?? PADDING;
    columnHeights[columnIndex] = top + panelHeight;
    precedingHeight += panelHeight;
    const left = PADDING + columnIndex * COLUMN_WIDTH;
    return `<g transform="translate(${left} ${top})">${drawings[index]}</g>`;
  });

  const width = PADDING + columnCount * COLUMN_WIDTH;
  const height = Math.max(...columnHeights);
  const scale = Math.min(MAX_SCALE, Math.max(1, TARGET_SIZE_PIXELS / Math.max(width, height)));
  return rasterizeSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
      `<rect width="${width}" height="${height}" fill="${SHEET_COLOR}"/>${groups.join('')}</svg>`,
    scale,
  );
}
