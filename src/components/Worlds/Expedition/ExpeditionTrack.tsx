import type { Discovery, Expedition } from '@tawny/domain/expeditions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { DiscoveryMarker } from './DiscoveryMarker';
import { useIsActive } from '../../../hooks/useIsActive';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import { SCENERY_COLORS } from '../../../theme/sceneryColors';
import { getProbeY } from '../../../utils/expeditions/expeditionTravel';
import type { Stage } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { Panorama } from '../Scenery/Panorama';

/** The track renders once per page, and mounts the markers within `MOUNTED_PAGE_COUNT` of it. */
const PAGE_LENGTH = 600;
const MOUNTED_PAGE_COUNT = 3;
/** Fractions of the stage's width. Consecutive discoveries are on opposite sides. */
const COLUMN_FRACTIONS = [0.33, 0.68, 0.3, 0.65, 0.35, 0.69];

interface ExpeditionTrackProps {
  expedition: Expedition;
  offset: SharedValue<number>;
  stage: Stage;
  selection: Discovery | undefined;
  onSelect: (discovery: Discovery) => void;
}

/** The scrolling content. A marker is on the probe's line when `offset` equals its own. */
export function ExpeditionTrack({
  expedition,
  offset,
  stage,
  selection,
  onSelect,
}: ExpeditionTrackProps): ReactNode {
  const pageIndex = useSampledValue(() => Math.round(offset.get() / PAGE_LENGTH));
  const isMotionReduced = useReducedMotion();
  const isFloating = useIsActive() && expedition.isFloating && !isMotionReduced;
  const isMounted = (marker: { offset: number }): boolean =>
    Math.abs(marker.offset / PAGE_LENGTH - pageIndex) <= MOUNTED_PAGE_COUNT;
  const probeY = getProbeY(stage, expedition.direction);
  const zones = expedition.zones
    .filter(isMounted)
    .sort((left, right) => left.offset - right.offset);
  return (
    <View style={[styles.track, { height: expedition.maxOffset + stage.height }]}>
      {zones.map(
        (zone) =>
          zone.panoramaUri !== undefined && (
            <Panorama
              key={zone.name}
              imageUri={zone.panoramaUri}
              centerY={probeY + zone.offset}
              stageWidth={stage.width}
            />
          ),
      )}
      {zones.map((zone) => (
        <View key={zone.name} style={[styles.zoneLabel, { top: probeY + zone.offset - SPACE.md }]}>
          <AppText variant="overline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {zone.name}
          </AppText>
        </View>
      ))}
      {expedition.direction === -1 && (
        <View style={[styles.zoneLabel, styles.hint]}>
          <AppText variant="smallLabel">Swipe down to climb</AppText>
        </View>
      )}
      {expedition.discoveries.map(
        (discovery, index) =>
          isMounted(discovery) && (
            <DiscoveryMarker
              key={discovery.offset}
              discovery={discovery}
              center={{
                x: stage.width * (COLUMN_FRACTIONS[index % COLUMN_FRACTIONS.length] ?? 0),
                y: probeY + discovery.offset,
              }}
              stageWidth={stage.width}
              isFloating={isFloating}
              isSelected={discovery === selection}
              onPress={() => onSelect(discovery)}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  hint: { bottom: SPACE.xl },
  zoneLabel: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: SCENERY_COLORS.guideLine,
    backgroundColor: WORLD_COLORS.badge,
  },
});
