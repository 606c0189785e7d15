import { isElement, serializeNode, type SvgNode } from '@tawny/domain/figures';

import { artworkAttributesSchema } from './artworkAttributes';
import { ARTWORK_ELEMENTS } from './artworkElements';
import { parseAttributes } from './parseAttributes';
import { parseSvg } from '../../figures/toolkit/parseSvg';

/** From 0 to 6. The default of 4 encodes much more slowly for slightly smaller files. */
const WEBP_EFFORT = 2;

interface ArtworkFormat {
  /** "minX minY width height" */
  viewBox: string;
  /** Pixels per view box unit. */
  scale: number;
  /** WebP quality, from 1 to 100. */
  quality?: number;
  /** As `quality`, for the alpha channel, which is lossless at 100. */
  alphaQuality?: number;
}

async function expandNodes(nodes: SvgNode[], parentId: string): Promise<SvgNode[]> {
  const results = await Promise.all(
    nodes.map((node, index) => expandNode(node, `${parentId}-${index}`)),
  );
  return results.flat();
}

async function expandNode(node: SvgNode, id: string): Promise<SvgNode[]> {
  if (!isElement(node)) {
    return [node];
  }
  const children = await expandNodes(node.children, id);
  const drawElement = ARTWORK_ELEMENTS.get(node.name);
  if (!drawElement) {
    return [{ ...node, children }];
  }
  const attributes = parseAttributes(artworkAttributesSchema, node.name, node.attributes);
  const { x, y, rotate, flatten, opacity } = attributes;
  const transform = `translate(${x} ${y}) rotate(${rotate}) scale(1 ${flatten})`;
  const markup = await drawElement(attributes, id, children.map(serializeNode).join(''));
  return parseSvg(`<g transform="${transform}" opacity="${opacity}">${markup}</g>`);
}

/**
 * Rasterises SVG markup to a WebP data URI. A bitmap can use filters and thousands of shapes, and
 * costs the app one image view.
 */
export async function renderArtwork(
  markup: string,
  { viewBox, scale, quality = 82, alphaQuality = 100 }: ArtworkFormat,
): Promise<string> {
  // The rasteriser registers fonts on import, which a build with a warm cache does not need.
  const { openSvg } = await import('../../figures/rasterize');
  const nodes = await expandNodes(parseSvg(markup), 'element');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">${nodes.map(serializeNode).join('')}</svg>`;
  const bytes = await openSvg(svg, scale)
    .webp({ quality, alphaQuality, smartSubsample: true, effort: WEBP_EFFORT })
    .toBuffer();
  return `data:image/webp;base64,${bytes.toString('base64')}`;
}
