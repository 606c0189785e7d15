import { getTextContent, isElement } from '@tawny/domain/figures';
import { parse } from 'yaml';

import { compileFigure, FigureError, figureSourceSchema } from '..';
import { parseSvg } from '../toolkit';

export async function compileYaml(yaml) {
  const source = { alt: 'A figure', ...parse(yaml, { schema: 'failsafe' }) };
  return compileFigure(figureSourceSchema.parse(source));
}

export function compileDrawing(svg, otherKeys = '') {
  return compileYaml(`drawing: { svg: ${JSON.stringify(svg)}, ${otherKeys} }`);
}

export function listProblems(compilation) {
  return compilation.then(
    () => [],
    (error) => (error instanceof FigureError ? error.problems : Promise.reject(error)),
  );
}

export function findElements(svg, name) {
  const listDescendants = (element) => [
    element,
    ...element.children.filter(isElement).flatMap(listDescendants),
  ];
  return parseSvg(svg)
    .flatMap(listDescendants)
    .filter((element) => element.name === name);
}

/** Omits halos, which are stroked copies. */
export function listTexts(svg) {
  return findElements(svg, 'text')
    .filter(({ attributes }) => !attributes.stroke)
    .map(getTextContent);
}
