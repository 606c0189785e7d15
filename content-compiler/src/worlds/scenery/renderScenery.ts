import { SCENERY_SIZE, WALL_THICKNESS } from '@tawny/domain/expeditions';
import { STRIP_HEIGHT } from '@tawny/domain/timeMachine';

import { expandScenery } from './expandScenery';
import { convertEvaluationErrors } from '../../sources/convertEvaluationErrors';
import { renderArtwork } from '../artwork/renderArtwork';

const WEBP_QUALITY = 40;
const PANORAMA_TOP = -SCENERY_SIZE / 2;

/** Lights the opaque parts from the top left, so that icons and drawings share one style. */
const SHADING_FILTER = `<filter id="shading" filterUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120" color-interpolation-filters="sRGB">
  <feComponentTransfer in="SourceAlpha" result="solid"><feFuncA type="linear" slope="5" intercept="-4"/></feComponentTransfer>
  <feGaussianBlur stdDeviation="2.5"/><feOffset dx="-1.5" dy="-3" result="raised"/>
  <feFlood flood-color="#1B1040" flood-opacity=".26"/><feComposite operator="out" in2="raised"/>
  <feComposite operator="in" in2="solid"/><feComposite operator="atop" in2="SourceGraphic"/></filter>`;

const EDGE_MASK = `<linearGradient id="edges" x2="0" y2="1"><stop stop-color="#000"/><stop offset=".1" stop-color="#fff"/><stop offset=".68" stop-color="#fff"/><stop offset=".98" stop-color="#000"/></linearGradient>
  <mask id="edge-mask"><rect y="${PANORAMA_TOP}" width="${SCENERY_SIZE}" height="${SCENERY_SIZE}" fill="url(#edges)"/></mask>`;

/** Whatever crosses one edge of the tile reappears at the opposite edge. */
function wrapTile(markup: string, axis: 'x' | 'y'): string {
  return `<use href="#tile" ${axis}="${-SCENERY_SIZE}"/><g id="tile">${markup}</g><use href="#tile" ${axis}="${SCENERY_SIZE}"/>`;
}

/** WebP stores alpha losslessly, so the number of alpha levels dominates a picture's size. */
const FORMATS = {
  sprite: {
    viewBox: '-60 -60 120 120',
    scale: 3,
    alphaQuality: 72,
    wrapMarkup: (markup) => `${SHADING_FILTER}<g filter="url(#shading)">${markup}</g>`,
  },
  panorama: {
    viewBox: `0 ${PANORAMA_TOP} ${SCENERY_SIZE} ${SCENERY_SIZE}`,
    scale: 1,
    alphaQuality: 72,
    wrapMarkup: (markup) => `${EDGE_MASK}<g mask="url(#edge-mask)">${markup}</g>`,
  },
  backdrop: {
    viewBox: `0 0 ${SCENERY_SIZE} ${SCENERY_SIZE}`,
    scale: 0.8,
    wrapMarkup: (markup) => wrapTile(markup, 'y'),
  },
  wall: {
    viewBox: `0 0 ${WALL_THICKNESS} ${SCENERY_SIZE}`,
    scale: 1,
    alphaQuality: 10,
    wrapMarkup: (markup) => `<g transform="rotate(90)">${wrapTile(markup, 'x')}</g>`,
  },
  strip: {
    viewBox: `0 ${-STRIP_HEIGHT} ${SCENERY_SIZE} ${STRIP_HEIGHT}`,
    scale: 1.5,
    alphaQuality: 70,
    wrapMarkup: (markup) => wrapTile(markup, 'x'),
  },
} satisfies Record<
  string,
  { viewBox: string; scale: number; alphaQuality?: number; wrapMarkup: (markup: string) => string }
>;

type SceneryFormat = keyof typeof FORMATS;

/** Rasterises a scenery drawing to a WebP data URI. An opaque `background` makes it far smaller. */
export async function renderScenery(
  source: string,
  format: SceneryFormat,
  background = 'none',
): Promise<string> {
  const { wrapMarkup, ...encoding } = FORMATS[format];
  const markup = convertEvaluationErrors(() => expandScenery(source));
  return renderArtwork(
    `<rect width="100%" height="100%" fill="${background}"/>${wrapMarkup(markup)}`,
    { ...encoding, quality: WEBP_QUALITY },
  );
}
