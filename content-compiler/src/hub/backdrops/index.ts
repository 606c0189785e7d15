import type { Random } from '@tawny/domain/random';

import { drawCity, drawLab, drawLibrary, drawRuins, drawStage, drawStudio } from './buildings';
import {
  drawCoast,
  drawDesert,
  drawForest,
  drawIce,
  drawLava,
  drawMeadow,
  drawMountains,
  drawNight,
  drawSea,
  drawSky,
  drawSpace,
} from './landscapes';
import {
  drawBlueprint,
  drawCells,
  drawChalkboard,
  drawChart,
  drawCircuit,
  drawNetwork,
  drawPaper,
  drawRipples,
} from './patterns';

type DrawBackdrop = (random: Random) => string;

const DARK_BACKDROPS = {
  sea: drawSea,
  space: drawSpace,
  night: drawNight,
  lava: drawLava,
  library: drawLibrary,
  stage: drawStage,
  chalkboard: drawChalkboard,
  blueprint: drawBlueprint,
  circuit: drawCircuit,
  network: drawNetwork,
} satisfies Record<string, DrawBackdrop>;

export const BACKDROPS = {
  ...DARK_BACKDROPS,
  forest: drawForest,
  meadow: drawMeadow,
  desert: drawDesert,
  mountains: drawMountains,
  ice: drawIce,
  coast: drawCoast,
  sky: drawSky,
  city: drawCity,
  ruins: drawRuins,
  lab: drawLab,
  studio: drawStudio,
  paper: drawPaper,
  cells: drawCells,
  ripples: drawRipples,
  chart: drawChart,
} satisfies Record<string, DrawBackdrop>;

export type BackdropName = keyof typeof BACKDROPS;

export function isBackdropName(name: string): name is BackdropName {
  return Object.hasOwn(BACKDROPS, name);
}

export function getIconColor(name: BackdropName): string {
  return name in DARK_BACKDROPS ? '#FFF3DC' : '#33304F';
}
