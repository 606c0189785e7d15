import { interpolateText, type Scope } from '@tawny/domain/expressions';
import {
  createElement,
  isElement,
  serializeNode,
  type SvgElement,
  type SvgNode,
} from '@tawny/domain/figures';

import { createRidge, listCopyAttributes } from './sceneryShapes';
import { parseDrawing } from '../../figures/drawing/parseDrawing';

/** Replaces `fill="#top:#bottom"` with a vertical gradient. */
function expandGradientFill(element: SvgElement): SvgElement[] {
  const colors = element.attributes.fill?.split(':') ?? [];
  if (colors.length < 2) {
    return [element];
  }
  const id = `gradient${colors.join('').replaceAll('#', '-')}`;
  const stops = colors.map((color, index) =>
    createElement('stop', { offset: index / (colors.length - 1), 'stop-color': color }),
  );
  return [
    createElement('linearGradient', { id, x2: 0, y2: 1 }, stops),
    { ...element, attributes: { ...element.attributes, fill: `url(#${id})` } },
  ];
}

function expandElement(
  { name, attributes: templates, children }: SvgElement,
  scope: Scope,
): SvgElement[] {
  const attributes = Object.fromEntries(
    Object.entries(templates).map(([key, template]) => [
      key,
      interpolateText(template, scope, String),
    ]),
  );
  if (name === 'repeat' || name === 'scatter') {
    return listCopyAttributes(name, attributes).map((copyAttributes, index) =>
      createElement(
        'g',
        copyAttributes,
        expandNodes(children, { ...scope, [attributes.as ?? 'i']: index }),
      ),
    );
  }
  return expandGradientFill(
    name === 'ridge'
      ? createRidge(attributes)
      : { name, attributes, children: expandNodes(children, scope) },
  );
}

function expandNodes(nodes: SvgNode[], scope: Scope): SvgElement[] {
  return nodes.filter(isElement).flatMap((element) => expandElement(element, scope));
}

/** Converts the syntax of a figure's `drawing`, with free colours, to the markup of `renderArtwork`. */
export function expandScenery(source: string): string {
  return serializeNode(createElement('g', { fill: 'none' }, expandNodes(parseDrawing(source), {})));
}
