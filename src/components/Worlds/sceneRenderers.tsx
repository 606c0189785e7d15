import type { ReactNode } from 'react';

import { FractalScene } from './Fractal/FractalScene';
import { JourneyScene } from './Journey/JourneyScene';
import { OrreryScene } from './Orrery/OrreryScene';
import { SkyScene } from './Sky/SkyScene';
import { WeatherScene } from './Weather/WeatherScene';

/** By `World.kind`. With Metro's inline requires, a scene's modules load when it first renders. */
export const SCENE_RENDERERS: Record<string, () => ReactNode> = {
  fractal: () => <FractalScene />,
  journey: () => <JourneyScene />,
  orrery: () => <OrreryScene />,
  sky: () => <SkyScene />,
  weather: () => <WeatherScene />,
};
