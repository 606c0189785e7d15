import type { TableRow } from '@tawny/domain/expeditions';

import type { DiscoverySource, ExpeditionSource, ZoneSource } from './expeditionSource';
import { SourceError } from '../../sources/SourceError';

/** In points: the length of a zone whose markers are all further apart than `MIN_MARKER_GAP`. */
const ZONE_LENGTH = 900;
export const MIN_MARKER_GAP = 150;

type Marker = ZoneSource | DiscoverySource;

export interface ExpeditionLayout {
  stops: TableRow[];
  maxOffset: number;
  getOffset: (marker: Marker) => number;
}

function getPosition(marker: Marker): number {
  return 'at' in marker ? marker.at : marker.from;
}

function checkPositions(markers: Marker[], isLogarithmic: boolean): void {
  const positions = markers.map(getPosition);
  const travelSign = Math.sign((positions.at(-1) ?? 0) - (positions[0] ?? 0));
  markers.forEach((marker, index) => {
    const position = getPosition(marker);
    const previousPosition = positions[index - 1] ?? position;
    if (isLogarithmic && position <= 0) {
      throw new SourceError(
        `expected a positive position for "${marker.name}" on a logarithmic axis, received ${position}`,
      );
    }
    if (position !== previousPosition && Math.sign(position - previousPosition) !== travelSign) {
      throw new SourceError(
        `expected travel order, received "${marker.name}" at ${position} after ${previousPosition}`,
      );
    }
  });
}

/** Spaces each zone's markers in proportion, and stretches the axis wherever two would overlap. */
export function layOutExpedition({ axis, direction, zones }: ExpeditionSource): ExpeditionLayout {
  const markers = zones.flatMap((zone) => [zone, ...zone.discoveries]);
  checkPositions(markers, axis.isLogarithmic);
  const getCoordinate = (marker: Marker): number =>
    axis.isLogarithmic ? Math.log10(getPosition(marker)) : getPosition(marker);

  const distanceByMarker = new Map<Marker, number>();
  let totalDistance = 0;
  zones.forEach((zone, index) => {
    const laterMarkers = [...zone.discoveries, ...zones.slice(index + 1, index + 2)];
    const span = getCoordinate(laterMarkers.at(-1) ?? zone) - getCoordinate(zone);
    laterMarkers.forEach((marker, markerIndex) => {
      const step = getCoordinate(marker) - getCoordinate(laterMarkers[markerIndex - 1] ?? zone);
      totalDistance += Math.max(
        MIN_MARKER_GAP,
        span === 0 ? 0 : Math.round((ZONE_LENGTH * step) / span),
      );
      distanceByMarker.set(marker, totalDistance);
    });
  });

  function getOffset(marker: Marker): number {
    const distance = distanceByMarker.get(marker) ?? 0;
    return direction === 'down' ? distance : totalDistance - distance;
  }
  const stops = markers
    .map((marker): TableRow => [getOffset(marker), getCoordinate(marker)])
    .sort(([left], [right]) => left - right);
  return { stops, maxOffset: totalDistance, getOffset };
}
