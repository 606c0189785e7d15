import type { Discovery, Expedition } from '@tawny/domain/expeditions';

import type { Stage } from '../worlds/stage';

/** A panorama is opaque up to this distance above its centre line. */
const MAX_PROBE_Y = 310;
/** Native scroll views round their offset to device pixels. */
const OFFSET_TOLERANCE = 2;

/** The distance from the stage's top to the line at which the read-outs are measured. */
export function getProbeY({ height, topInset }: Stage): number {
  return Math.min(Math.round(topInset + (height - topInset) * 0.3), MAX_PROBE_Y);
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
