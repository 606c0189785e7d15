import { FONT_FAMILIES } from '@tawny/domain/figures';
import sharp, { type Sharp } from 'sharp';

import { FONT_FILES } from './toolkit/fonts';

const SVG_DENSITY_DPI = 72;

/** Fontconfig selects a font by the family and weight inside the file, not by the app's name for it. */
const FONT_ATTRIBUTES: Record<string, string> = {
  [FONT_FAMILIES.regular]: 'font-family="Inter, sans-serif" font-weight="400"',
  [FONT_FAMILIES.bold]: 'font-family="Inter, sans-serif" font-weight="600"',
  [FONT_FAMILIES.mono]: 'font-family="JetBrains Mono, monospace" font-weight="400"',
};

// sharp takes a font file only with text input, and then keeps the font for the whole process.
for (const fontfile of Object.values(FONT_FILES)) {
  await sharp({ text: { text: 'A', fontfile } }).toBuffer();
}

/**
 * Opens an SVG document, whose palette is already applied, with the app's fonts. As on a
 * device, a character that they lack is drawn in a system font.
 */
export function openSvg(svg: string, scale: number): Sharp {
  const mappedSvg = svg
    // librsvg otherwise drops the space at the start of a span.
    .replaceAll('<tspan', '<tspan xml:space="preserve"')
    .replace(
      /font-family="(\w+)"/g,
      (attribute, family: string) => FONT_ATTRIBUTES[family] ?? attribute,
    );
  // A sheet's embedded images can exceed the XML parser's default size limit.
  const options = { density: SVG_DENSITY_DPI * scale, unlimited: true };
  return sharp(Buffer.from(mappedSvg), options);
}

/** Returns PNG bytes. */
export function rasterizeSvg(svg: string, scale: number): Promise<Buffer> {
  return openSvg(svg, scale).png().toBuffer();
}
