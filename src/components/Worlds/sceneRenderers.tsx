import type { ReactNode } from 'react';

import { FractalScene } from './Fractal/FractalScene';

/** By `World.kind`. With Metro's inline requires, a scene's modules load when it first renders. */
export const SCENE_RENDERERS: Record<string, () => ReactNode> = {
  fractal: () => <FractalScene />,
};
