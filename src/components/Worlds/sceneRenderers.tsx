import type { ReactNode } from 'react';

import { DetectiveScene } from './Detective/DetectiveScene';
import { ElementScene } from './Elements/ElementScene';
import { ExpeditionScene } from './Expedition/ExpeditionScene';
import { ExperimentScene } from './Experiment/ExperimentScene';
import { FormulaArtScene } from './FormulaArt/FormulaArtScene';
import { FractalScene } from './Fractal/FractalScene';
import { JourneyScene } from './Journey/JourneyScene';
import { LifeScene } from './Life/LifeScene';
import { OrreryScene } from './Orrery/OrreryScene';
import { PuzzleScene } from './Puzzles/PuzzleScene';
import { RabbitHoleScene } from './RabbitHole/RabbitHoleScene';
import { SkyScene } from './Sky/SkyScene';
import { TimeMachineScene } from './TimeMachine/TimeMachineScene';
import { WeatherScene } from './Weather/WeatherScene';

/** By `World.kind`. With Metro's inline requires, a scene's modules load when it first renders. */
export const SCENE_RENDERERS: Record<string, () => ReactNode> = {
  detective: () => <DetectiveScene />,
  elements: () => <ElementScene />,
  experiment: () => <ExperimentScene />,
  'formula-art': () => <FormulaArtScene />,
  expedition: () => <ExpeditionScene />,
  fractal: () => <FractalScene />,
  journey: () => <JourneyScene />,
  life: () => <LifeScene />,
  orrery: () => <OrreryScene />,
  puzzles: () => <PuzzleScene />,
  'rabbit-hole': () => <RabbitHoleScene />,
  sky: () => <SkyScene />,
  'time-machine': () => <TimeMachineScene />,
  weather: () => <WeatherScene />,
};
