import { formatFixed } from '@tawny/domain/expressions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { SPACE } from '../../../theme';
import type { BlackHoleState } from '../../../utils/journey/createBlackHoleRenderer';
import { Chip } from '../../Chip';
import { LabeledSlider } from '../../LabeledSlider';
import { ControlRow } from '../ControlRow';

interface BlackHoleControlsProps {
  store: StoreApi<BlackHoleState>;
}

export function BlackHoleControls({ store }: BlackHoleControlsProps): ReactNode {
  const angle = useSampledValue(() => Math.round(store.getState().latitude));
  const hasDisc = useStore(store, (state) => state.hasDisc);
  return (
    <ControlRow
      buttons={
        <Chip
          role="checkbox"
          label="Gas disc"
          aria-checked={hasDisc}
          isHighlighted={hasDisc}
          onPress={() => store.setState({ hasDisc: !hasDisc })}
          style={styles.chip}
        />
      }
    >
      <LabeledSlider
        label="Viewing angle"
        min={-90}
        max={90}
        step={1}
        value={angle}
        valueText={`${formatFixed(angle, 0)}°`}
        onChange={(latitude) => store.setState({ latitude })}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  chip: { marginLeft: SPACE.lg },
});
