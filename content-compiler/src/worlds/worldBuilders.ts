import { fractalBuilder } from './fractalBuilder';
import { skyBuilder } from './sky/skyBuilder';
import { earthBuilder } from './space/earthBuilder';
import { journeyBuilder, orreryBuilder } from './space/spaceBuilders';
import { worldIndexBuilder } from './worldIndexBuilder';
import type { PackBuilder } from '../packs/packBuilder';

export const WORLD_BUILDERS: PackBuilder[] = [
  worldIndexBuilder,
  earthBuilder,
  journeyBuilder,
  orreryBuilder,
  skyBuilder,
  fractalBuilder,
];
