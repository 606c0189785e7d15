import { getTextContent } from '@tawny/domain/figures';

import { compileFigure, figureSourceSchema } from '..';
import { listElements } from './compileYaml';

/** Compiles and lints a figure. Text positions are relative to the enclosing group. */
export async function inspectDiagram(source) {
  const { svg } = await compileFigure(figureSourceSchema.parse({ alt: 'A diagram', ...source }));
  const elements = listElements(svg).filter(({ name }) => name !== 'g');
  const texts = elements.filter(({ name }) => name === 'text');
  return {
    svg,
    texts: texts.map(getTextContent),
    getText(content) {
      const { x, y, fill } = texts.find((text) => getTextContent(text) === content).attributes;
      return { x: Number(x), y: Number(y), fill };
    },
    listShapes(fill) {
      return elements
        .filter(({ name, attributes }) => name !== 'text' && attributes.fill === fill)
        .map(({ attributes }) => attributes);
    },
  };
}
