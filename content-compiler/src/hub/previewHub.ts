import { basename, dirname } from 'node:path';

import {
  applyFigurePalette,
  createElement,
  type Figure,
  FONT_FAMILIES,
  serializeNode,
} from '@tawny/domain/figures';
import { composeScene, groupItems } from '@tawny/domain/hub';

import { filterSelected, type HubEntry } from './hubEntry';
import { loadMoments } from './loadMoments';
import { loadPosts } from './loadPosts';
import { rasterizeSvg } from '../figures/rasterize';
import type { BuildContext } from '../sources/buildContext';

const COLUMN_COUNT = 7;
const PICTURE_WIDTH = 264;
const PICTURE_HEIGHT = 170;
const CELL_WIDTH = PICTURE_WIDTH + 6;
const CELL_HEIGHT = PICTURE_HEIGHT + 22;

async function drawCell(
  { id, scene, artwork, figure }: HubEntry & { figure?: Figure },
  index: number,
): Promise<string> {
  const svg = figure
    ? applyFigurePalette(figure.svg, 'light')
    : composeScene(scene, artwork, 'scene');
  const png = await rasterizeSvg(svg, 1);
  const x = (index % COLUMN_COUNT) * CELL_WIDTH;
  const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  const image = createElement('image', {
    x,
    y,
    width: PICTURE_WIDTH,
    height: PICTURE_HEIGHT,
    preserveAspectRatio: figure ? 'xMidYMid meet' : 'xMidYMid slice',
    href: `data:image/png;base64,${png.toString('base64')}`,
  });
  const label = createElement(
    'text',
    { x, y: y + PICTURE_HEIGHT + 14, 'font-size': 13, 'font-family': FONT_FAMILIES.bold },
    [id],
  );
  return serializeNode(image) + serializeNode(label);
}

async function renderContactSheet(entries: HubEntry[]): Promise<Buffer> {
  const cells = await Promise.all(entries.map(drawCell));
  const width = COLUMN_COUNT * CELL_WIDTH;
  const height = Math.ceil(entries.length / COLUMN_COUNT) * CELL_HEIGHT;
  return rasterizeSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><rect width="${width}" height="${height}" fill="#fff"/>${cells.join('')}</svg>`,
    1,
  );
}

/** Returns a PNG of the pictures of each selected posts or moments file, by sheet name. */
export async function renderHubSheets(context: BuildContext): Promise<Map<string, Buffer>> {
  const entries = filterSelected(context, [
    ...(await loadPosts(context)),
    ...(await loadMoments(context)),
  ]);
  const sheets = new Map<string, Buffer>();
  for (const [file, group] of groupItems(entries, ({ location }) => location.file)) {
    sheets.set(`${dirname(file)}.${basename(file, '.yaml')}`, await renderContactSheet(group));
  }
  return sheets;
}
