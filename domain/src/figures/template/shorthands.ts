import { angleShorthand, arcShorthand, sectorShorthand } from './arcShorthands';
import { arrowShorthand } from './arrowShorthand';
import { curveShorthand } from './curveShorthand';
import { readFlag, readNumber, readPosition, type Shorthand } from './shorthand';
import { boxShorthand, labelShorthand, textShorthand } from './textShorthands';
import { createIcon } from '../icon';
import { createElement } from '../svgElement';

const DEFAULT_ICON_SIZE = 40;

const iconShorthand: Shorthand = {
  attributeNames: ['name', 'x', 'y', 'rotate', 'flip'],
  createElements({ attributes }) {
    const { name = '', fill, color = fill } = attributes;
    const { x, y } = readPosition(attributes);
    const icon = createIcon(name, {
      x,
      y,
      size: readNumber(attributes, 'size', DEFAULT_ICON_SIZE),
      color,
    });
    return readFlag(attributes, 'flip')
      ? [createElement('g', { transform: `matrix(-1 0 0 1 ${2 * x} 0)` }, [icon])]
      : [icon];
  },
};

export const SHORTHANDS: ReadonlyMap<string, Shorthand> = new Map([
  ['angle', angleShorthand],
  ['arc', arcShorthand],
  ['arrow', arrowShorthand],
  ['box', boxShorthand],
  ['curve', curveShorthand],
  ['icon', iconShorthand],
  ['label', labelShorthand],
  ['sector', sectorShorthand],
  ['text', textShorthand],
]);
