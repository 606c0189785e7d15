import { elementBuilder } from './elements/elementBuilder';
import { expeditionBuilder } from './expeditions/expeditionBuilder';
import { experimentBuilders } from './experimentBuilders';
import { formulaArtBuilder } from './patterns/formulaArtBuilder';
import { fractalBuilder } from './patterns/fractalBuilder';
import { lifeBuilder } from './patterns/lifeBuilder';
import { caseBuilder } from './puzzles/caseBuilder';
import { puzzleBuilder } from './puzzles/puzzleBuilder';
import { rabbitHoleBuilder } from './rabbitHoleBuilder';
import { skyBuilder } from './sky/skyBuilder';
import { earthBuilder } from './space/earthBuilder';
import { journeyBuilder, orreryBuilder } from './space/spaceBuilders';
import { timeEventsBuilder } from './timeMachine/timeEventsBuilder';
import { timeSceneryBuilder } from './timeMachine/timeSceneryBuilder';
import { worldIndexBuilder } from './worldIndexBuilder';
import type { PackBuilder } from '../packs/packBuilder';

export const WORLD_BUILDERS: PackBuilder[] = [
  worldIndexBuilder,
  earthBuilder,
  journeyBuilder,
  orreryBuilder,
  skyBuilder,
  timeEventsBuilder,
  timeSceneryBuilder,
  rabbitHoleBuilder,
  expeditionBuilder,
  ...experimentBuilders,
  caseBuilder,
  puzzleBuilder,
  formulaArtBuilder,
  elementBuilder,
  lifeBuilder,
  fractalBuilder,
];
