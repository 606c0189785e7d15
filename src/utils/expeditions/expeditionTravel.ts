import type { Discovery, Expedition } from '@tawny/domain/expeditions';

import type { Stage } from '../worlds/stage';

/** A panorama is opaque up to this distance above its centre line. */
const MAX_PROBE_Y = 310;
/** Leaves room below the probe's line for a discovery's picture and label. */
const MIN_PROBE_CLEARANCE = 130;
/** The fraction of the visible track that lies behind the probe. */
const TRAILING_FRACTION = 0.3;
/** Native scroll views round their offset to device pixels. */
const OFFSET_TOLERANCE = 2;

/** The distance from the stage's top to the line at which the read-outs are measured. */
export function getProbeY({ height, topInset }: Stage, direction: Expedition['direction']): number {
  const trailingLength = Math.round((height - topInset) * TRAILING_FRACTION);
  return direction === 1
    ? Math.min(topInset + trailingLength, MAX_PROBE_Y)
    : height - Math.max(trailingLength, MIN_PROBE_CLEARANCE);
}

export function findZoneIndex({ zones, direction }: Expedition, offset: number): number {
  return Math.max(
    0,
    zones.findLastIndex((zone) => (zone.offset - offset) * direction <= OFFSET_TOLERANCE),
  );
}

/** Returns the nearest discovery after `offset` (`step` 1) or before it (-1), in travel order. */
export function findAdjacentDiscovery(
  { discoveries, direction }: Expedition,
  offset: number,
  step: 1 | -1,
): Discovery | undefined {
  const candidates = discoveries.filter(
    (discovery) => (discovery.offset - offset) * direction * step > OFFSET_TOLERANCE,
  );
  return candidates.at(step === 1 ? 0 : -1);
}
