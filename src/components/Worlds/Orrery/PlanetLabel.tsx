import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { MAX_BAR_FONT_SCALE } from '../../../theme';
import type { Size } from '../../../utils/orrery/layOutLabels';
import type { StagePoint } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';

const FRAME_SIZE = 120;
const LINE_HEIGHT = 14;
/** An upper bound on the mean character width of a planet's name. */
const CHARACTER_WIDTH = 7.6;

export function estimateLabelSize(name: string, fontScale: number): Size {
  const scale = Math.min(fontScale, MAX_BAR_FONT_SCALE);
  return { width: name.length * CHARACTER_WIDTH * scale, height: LINE_HEIGHT * scale };
}

interface PlanetLabelProps {
  name: string;
  index: number;
  /** An undefined position hides the label. */
  positions: SharedValue<(StagePoint | undefined)[]>;
  isSelected: boolean;
}

export function PlanetLabel({ name, index, positions, isSelected }: PlanetLabelProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const position = positions.get()[index];
    return {
      opacity: position ? 1 : 0,
      transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }],
    };
  });
  return (
    <Animated.View style={[styles.frame, animatedStyle]}>
      <AppText
        variant="smallLabel"
        tone={isSelected ? 'brand' : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: -FRAME_SIZE / 2,
    left: -FRAME_SIZE / 2,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { fontSize: 12, lineHeight: LINE_HEIGHT },
});
