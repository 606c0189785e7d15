import { createSvgDocument, type Figure, serialiseNode } from '@tawny/domain/figures';

import type { FigureSource } from './figureSourceSchema';

export async function compileFigure({ alt, caption, render }: FigureSource): Promise<Figure> {
  const layout = await render();
  const height = Math.ceil(layout.height);
  const svg = createSvgDocument(layout.elements.map(serialiseNode).join(''), height);
  return { kind: 'static', height, svg, alt, caption };
}
