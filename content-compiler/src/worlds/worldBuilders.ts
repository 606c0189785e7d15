import { fractalBuilder } from './fractalBuilder';
import { worldIndexBuilder } from './worldIndexBuilder';
import type { PackBuilder } from '../packs/packBuilder';

export const WORLD_BUILDERS: PackBuilder[] = [worldIndexBuilder, fractalBuilder];
