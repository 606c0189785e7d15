import { Resvg } from '@resvg/resvg-js';
import { FONT_FAMILIES } from '@tawny/domain/figures';

import { FONT_FILES } from './toolkit/fonts';

/** resvg selects a font by the family and weight inside the file, not by the app's name for it. */
const RESVG_FONT_ATTRIBUTES: Record<string, string> = {
  [FONT_FAMILIES.regular]: 'font-family="Inter" font-weight="400"',
  [FONT_FAMILIES.bold]: 'font-family="Inter" font-weight="600"',
  [FONT_FAMILIES.mono]: 'font-family="JetBrains Mono" font-weight="400"',
};

/** Renders an SVG document, whose palette is already applied, to PNG with the app's fonts. */
export function rasteriseSvg(svg: string, scale: number): Buffer {
  const mappedSvg = svg.replace(
    /font-family="(\w+)"/g,
    (attribute, family: string) => RESVG_FONT_ATTRIBUTES[family] ?? attribute,
  );
  const renderer = new Resvg(mappedSvg, {
    fitTo: { mode: 'zoom', value: scale },
    font: { fontFiles: Object.values(FONT_FILES), defaultFontFamily: 'Inter' },
  });
  return renderer.render().asPng();
}
