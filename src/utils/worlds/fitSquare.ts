import type { Stage } from './stage';

interface SquareFrame {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the style of the largest square that is centred below the header with `margin` around it. */
export function fitSquare({ width, height, topInset }: Stage, margin = 0): SquareFrame {
  const size = Math.min(width, height - topInset) - 2 * margin;
  return {
    position: 'absolute',
    left: (width - size) / 2,
    top: (height + topInset - size) / 2,
    width: size,
    height: size,
  };
}
