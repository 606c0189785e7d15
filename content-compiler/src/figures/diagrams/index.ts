import type { FigureKind } from '../toolkit';
import { cycleKind } from './cycleKind';
import { flowKind } from './flow/flowKind';
import { layersKind } from './layers/layersKind';
import { mapKind } from './map/mapKind';
import { tableKind } from './tableKind';
import { timelineKind } from './timeline/timelineKind';
import { treeKind } from './tree/treeKind';
import { vennKind } from './venn/vennKind';

export const DIAGRAM_KINDS: Record<string, FigureKind> = {
  timeline: timelineKind,
  flow: flowKind,
  cycle: cycleKind,
  tree: treeKind,
  layers: layersKind,
  venn: vennKind,
  table: tableKind,
  map: mapKind,
};
