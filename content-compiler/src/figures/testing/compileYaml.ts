import { getTextContent, isElement } from '@tawny/domain/figures';
import { parse } from 'yaml';

import { compileFigure, figureSourceSchema } from '..';
import { SourceError } from '../../sources/SourceError';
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
    (error) => (error instanceof SourceError ? error.problems : Promise.reject(error)),
  );
}

/** Lists `element` and its descendants, each with the paint and font that its groups give it. */
function listDescendants(element, inherited = {}) {
  const attributes = { ...inherited, ...element.attributes };
  const styles = Object.entries(attributes).filter(([name]) =>
    /^(fill|stroke|font|text)/.test(name),
  );
  const childStyles = element.name === 'g' ? Object.fromEntries(styles) : {};
  return [
    { ...element, attributes },
    ...element.children.filter(isElement).flatMap((child) => listDescendants(child, childStyles)),
  ];
}

export function listElements(svg) {
  return parseSvg(svg).flatMap((element) => listDescendants(element));
}

export function findElements(svg, name) {
  return listElements(svg).filter((element) => element.name === name);
}

/** Omits halos, which are stroked copies. */
export function listTexts(svg) {
  return findElements(svg, 'text')
    .filter(({ attributes }) => !attributes.stroke)
    .map(getTextContent);
}
