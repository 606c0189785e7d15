import { createElement, isElement, type SvgElement } from '@tawny/domain/figures';
import { SaxesParser } from 'saxes';

import { SourceError } from '../../sources/SourceError';

const MAX_NESTING_DEPTH = 32;

/** Parses an XML fragment into its top-level elements. */
export function parseSvg(markup: string): SvgElement[] {
  const root = createElement('g');
  const openElements = [root];
  const parser = new SaxesParser({ fragment: true, position: false, xmlns: false });
  const appendText = (text: string): unknown => openElements.at(-1)?.children.push(text);

  parser.on('opentag', ({ name, attributes }) => {
    const element = createElement(name, attributes);
    openElements.at(-1)?.children.push(element);
    if (openElements.push(element) > MAX_NESTING_DEPTH) {
      parser.fail(`expected at most ${MAX_NESTING_DEPTH} levels of nesting.`);
    }
  });
  parser.on('closetag', () => openElements.pop());
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', ({ message }) => {
    const line = markup.split('\n')[parser.line - 1]?.trim().slice(0, 120);
    throw new SourceError(`invalid XML in svg line ${parser.line}: ${message} ${line}`.trim());
  });
  parser.write(markup).close();
  return root.children.filter(isElement);
}
