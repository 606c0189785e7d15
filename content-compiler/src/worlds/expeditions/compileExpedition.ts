import {
  calculateReadouts,
  type Discovery,
  type Expedition,
  type ExpeditionAxis,
  type ExpeditionZone,
  formatAxisPosition,
  getAxisPosition,
} from '@tawny/domain/expeditions';

import { expeditionSourceSchema, type ZoneSource } from './expeditionSource';
import { type ExpeditionLayout, layOutExpedition } from './layOutExpedition';
import { type CompiledText, compileText, type SourceText } from '../../sources/compileText';
import { convertEvaluationErrors } from '../../sources/convertEvaluationErrors';
import type { SourceNode } from '../../sources/SourceNode';
import { compileItems } from '../compileItems';
import { renderScenery } from '../scenery/renderScenery';

const CHECK_STEP_POINTS = 10;

/** Evaluates every template along the whole axis, so that none can throw in the app. */
function checkAxis(axis: ExpeditionAxis, maxOffset: number): ExpeditionAxis {
  for (let offset = 0; offset < maxOffset + CHECK_STEP_POINTS; offset += CHECK_STEP_POINTS) {
    const position = getAxisPosition(axis, offset);
    convertEvaluationErrors(() => [
      formatAxisPosition(axis, position),
      calculateReadouts(axis, position),
    ]);
  }
  return axis;
}

async function compileZone(
  zone: ZoneSource,
  node: SourceNode,
  axis: ExpeditionAxis,
  { getOffset }: ExpeditionLayout,
): Promise<(ExpeditionZone & { discoveries: Discovery[] }) | undefined> {
  const discoveries =
    zone.discoveries.length === 0
      ? []
      : await compileItems(node.getChild('discoveries'), zone.discoveries, async (discovery) => ({
          ...discovery,
          offset: getOffset(discovery),
          positionText: formatAxisPosition(axis, discovery.at),
          imageUri: await renderScenery(discovery.svg, 'sprite'),
        }));
  const [panoramaUri, backdropUri, wallUri] = await Promise.all([
    zone.panorama && renderScenery(zone.panorama, 'panorama'),
    zone.backdrop && renderScenery(zone.backdrop, 'backdrop', zone.color),
    zone.wall && renderScenery(zone.wall, 'wall'),
  ]);
  const positionText = formatAxisPosition(axis, zone.from);
  return (
    discoveries && {
      ...zone,
      offset: getOffset(zone),
      positionText,
      panoramaUri,
      backdropUri,
      wallUri,
      discoveries,
    }
  );
}

async function compileExpedition(root: SourceNode): Promise<Expedition | undefined> {
  const zonesNode = root.getChild('zones');
  const source = root.parseValue(expeditionSourceSchema);
  const layout = source && (await zonesNode.captureProblems(() => layOutExpedition(source)));
  if (!source || !layout) {
    return undefined;
  }
  const { stops, maxOffset } = layout;
  const axis = await root
    .getChild('axis')
    .captureProblems(() => checkAxis({ ...source.axis, stops }, maxOffset));
  const vehicleUri = await root
    .getChild('vehicle')
    .captureProblems(() => renderScenery(source.vehicle, 'sprite'));
  if (!axis || !vehicleUri) {
    return undefined;
  }
  const zones = await compileItems(zonesNode, source.zones, (zone, node) =>
    compileZone(zone, node, axis, layout),
  );
  return (
    zones && {
      axis,
      direction: source.direction === 'down' ? 1 : -1,
      maxOffset,
      isFloating: source.isFloating,
      vehicleUri,
      zones,
      discoveries: zones.flatMap((zone) => zone.discoveries),
    }
  );
}

export function compileExpeditionFile(
  source: SourceText,
): Promise<CompiledText<Expedition | undefined>> {
  return compileText(source, compileExpedition);
}

export const EXPEDITION_JOB = { moduleUrl: import.meta.url, processInput: compileExpeditionFile };
