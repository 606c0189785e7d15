import type { Expedition } from '@tawny/domain/expeditions';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { ZoneLayers } from './ZoneLayers';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { SCENERY_COLORS } from '../../../theme/sceneryColors';
import { findZoneIndex } from '../../../utils/expeditions/expeditionTravel';
import type { Stage } from '../../../utils/worlds/stage';
import { AmbientLight } from '../Scenery/AmbientLight';

interface ExpeditionBackdropProps {
  expedition: Expedition;
  offset: SharedValue<number>;
  stage: Stage;
}

/** Mounts the layers of the current zone and its two neighbours only. */
export function ExpeditionBackdrop({
  expedition,
  offset,
  stage,
}: ExpeditionBackdropProps): ReactNode {
  const { zones, direction } = expedition;
  const zoneIndex = useSampledValue(() => findZoneIndex(expedition, offset.get()));
  return (
    <>
      <AmbientLight stops={zones} offset={offset} overlayColors={SCENERY_COLORS.depthShade} />
      {zones.map(
        (zone, index) =>
          Math.abs(index - zoneIndex) <= 1 && (
            <ZoneLayers
              key={zone.name}
              zone={zone}
              previousOffset={zones[index - 1]?.offset ?? -direction * Infinity}
              endOffset={zones[index + 1]?.offset ?? direction * Infinity}
              direction={direction}
              offset={offset}
              stage={stage}
            />
          ),
      )}
    </>
  );
}
