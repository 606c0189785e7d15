import { createElement, formatCoordinate, type Point, type SvgElement } from './svgElement';

/** An icon's definition is scaled to a square of this size, centred on the origin. */
export const ICON_DEFINITION_SIZE = 100;

interface IconOptions extends Point {
  size: number;
  /** The colour of a monochrome icon. */
  color?: string;
}

/**
 * Returns a reference to an icon centred on (`x`, `y`); the compiler adds the definition. The id
 * holds the colour, because react-native-svg does not pass `currentColor` through `<use>`.
 */
export function createIcon(name: string, { x, y, size, color = 'ink' }: IconOptions): SvgElement {
  const href = `#icon_${name.replace(':', '.')}_${color.replace('#', '.')}`;
  const scale = Number((size / ICON_DEFINITION_SIZE).toFixed(3));
  const transform = `translate(${formatCoordinate(x)} ${formatCoordinate(y)}) scale(${scale})`;
  return createElement('g', { transform }, [createElement('use', { href })]);
}

export function parseIconId(id: string): { name: string; color: string } | undefined {
  const [, name, color] = /^icon_(.+)_(.+)$/.exec(id) ?? [];
  return name && color
    ? { name: name.replace('.', ':'), color: color.replace('.', '#') }
    : undefined;
}
