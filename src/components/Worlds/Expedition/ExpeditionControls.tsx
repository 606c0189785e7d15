import { calculateReadouts, formatAxisPosition, getAxisPosition } from '@tawny/domain/expeditions';
import type { Discovery, Expedition } from '@tawny/domain/expeditions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { findAdjacentDiscovery, findZoneIndex } from '../../../utils/expeditions/expeditionTravel';
import { describeReadouts } from '../../../utils/worlds/describeReadouts';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { ChoiceChips } from '../ChoiceChips';
import { ControlRow } from '../ControlRow';
import { Readouts } from '../Readouts';

interface ExpeditionControlsProps {
  expedition: Expedition;
  offset: SharedValue<number>;
  selection: Discovery | undefined;
  onTravel: (offset: number) => void;
  onSelect: (discovery: Discovery | undefined) => void;
}

export function ExpeditionControls({
  expedition,
  offset,
  selection,
  onTravel,
  onSelect,
}: ExpeditionControlsProps): ReactNode {
  const { axis, zones } = expedition;
  const sampledOffset = useSampledValue(() => Math.round(offset.get()));
  const position = getAxisPosition(axis, sampledOffset);
  const positionText = formatAxisPosition(axis, position);
  const readouts = calculateReadouts(axis, position);
  const currentOffset = selection?.offset ?? sampledOffset;
  const previousDiscovery = findAdjacentDiscovery(expedition, currentOffset, -1);
  const nextDiscovery = findAdjacentDiscovery(expedition, currentOffset, 1);
  useChangeAnnouncement(
    selection
      ? `${selection.name}, ${selection.positionText}. ${selection.fact}`
      : `${positionText}. ${describeReadouts(readouts)}`,
  );
  return (
    <>
      <ControlRow
        buttons={
          <>
            <GlyphButton
              glyph="arrow-back-circle-outline"
              label="Previous discovery"
              isDisabled={!previousDiscovery}
              onPress={() => onSelect(previousDiscovery)}
            />
            <GlyphButton
              glyph="arrow-forward-circle-outline"
              label="Next discovery"
              isDisabled={!nextDiscovery}
              onPress={() => onSelect(nextDiscovery)}
            />
          </>
        }
      >
        <AppText
          role="heading"
          aria-label={`${axis.name}: ${positionText}`}
          variant="title"
          tone="brand"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.position}
        >
          {positionText}
        </AppText>
      </ControlRow>
      <Readouts values={readouts} />
      <ChoiceChips
        label="Zone"
        options={zones.map(({ name }) => name)}
        selectedOption={zones[findZoneIndex(expedition, sampledOffset)]?.name}
        onSelect={(name) => onTravel(zones.find((zone) => zone.name === name)?.offset ?? 0)}
      />
    </>
  );
}

const styles = StyleSheet.create({ position: { fontSize: 22, fontVariant: ['tabular-nums'] } });
