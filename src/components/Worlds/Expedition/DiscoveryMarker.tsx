import type { Discovery } from '@tawny/domain/expeditions';
import { clampValue } from '@tawny/domain/math';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import { MAX_BAR_FONT_SCALE, RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import type { StagePoint } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { Touchable } from '../../Touchable';

const MARKER_WIDTH = 176;
const MIN_PICTURE_SIZE = 132;
const FLOAT_DURATION_MS = 2600;
const FLOAT_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 2 }, { rotate: '-2deg' }] },
    to: { transform: [{ translateY: -6 }, { rotate: '2deg' }] },
  },
  animationDuration: FLOAT_DURATION_MS,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

interface DiscoveryMarkerProps {
  discovery: Discovery;
  /** The centre of the picture. */
  center: StagePoint;
  stageWidth: number;
  isFloating: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DiscoveryMarker({
  discovery,
  center,
  stageWidth,
  isFloating,
  isSelected,
  onPress,
}: DiscoveryMarkerProps): ReactNode {
  const { name, positionText, imageUri, offset } = discovery;
  const size = clampValue(stageWidth / 4, MIN_PICTURE_SIZE, MARKER_WIDTH);
  // Puts neighbours out of phase.
  const animationDelay = -((offset * 7) % FLOAT_DURATION_MS);
  return (
    <Touchable
      aria-label={`${name}, ${positionText}`}
      onPress={onPress}
      style={[styles.marker, { left: center.x - MARKER_WIDTH / 2, top: center.y - size / 2 }]}
    >
      <Animated.View style={isFloating && { ...FLOAT_ANIMATION, animationDelay }}>
        <Image
          source={{ uri: imageUri }}
          style={[{ width: size, height: size }, isSelected && styles.selectedPicture]}
        />
      </Animated.View>
      <View style={[styles.label, isSelected && styles.selectedLabel]}>
        <AppText variant="smallLabel" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.position}
        >
          {positionText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', width: MARKER_WIDTH, alignItems: 'center' },
  selectedPicture: { transform: [{ scale: 1.2 }], transformOrigin: 'bottom' },
  label: {
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    borderColor: 'transparent',
    backgroundColor: WORLD_COLORS.badge,
  },
  selectedLabel: { borderColor: WORLD_COLORS.coverAccent },
  position: { fontSize: 12, lineHeight: 15, color: WORLD_COLORS.coverAccent },
});
