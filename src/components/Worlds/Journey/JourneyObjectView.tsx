import { PICTURE_TO_SUBJECT_RATIO } from '@tawny/domain/space';
import type { JourneyObject } from '@tawny/domain/space';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { AppText } from '../../AppText';

/** The picture's size before scaling. iOS decodes an image at its laid-out size. */
const PICTURE_SIZE = 300;
const LABEL_WIDTH = 220;

interface JourneyObjectViewProps {
  object: JourneyObject;
  exponent: SharedValue<number>;
  /** The stage's shorter side. */
  stageSize: number;
}

/** Positions itself relative to its parent's top left corner, which is the centre of the zoom. */
export const JourneyObjectView = memo(function JourneyObjectView({
  object,
  exponent,
  stageSize,
}: JourneyObjectViewProps): ReactNode {
  const { x, y, size } = object;
  const pictureStyle = useAnimatedStyle(() => {
    const stageFraction = Math.min(size / 10 ** exponent.get(), 4);
    const diameter = stageFraction * stageSize;
    return {
      opacity: interpolate(stageFraction, [0.003, 0.015, 1.3, 3.5], [0, 1, 1, 0], 'clamp'),
      transform: [
        { translateX: (x / size) * diameter },
        { translateY: (y / size) * diameter },
        { scale: (diameter * PICTURE_TO_SUBJECT_RATIO) / PICTURE_SIZE },
      ],
    };
  });
  const labelStyle = useAnimatedStyle(() => {
    const diameter = Math.min(size / 10 ** exponent.get(), 4) * stageSize;
    // The label is on the side away from the centre, where the smaller objects are.
    const offset = (y < 0 ? -1 : 1) * (diameter / 2 + 12);
    return {
      opacity: interpolate(diameter, [30, 42, stageSize, 1.2 * stageSize], [0, 1, 1, 0], 'clamp'),
      transform: [
        { translateX: (x / size) * diameter },
        { translateY: (y / size) * diameter + offset },
      ],
    };
  });
  return (
    <>
      <Animated.Image
        source={{ uri: object.imageUri }}
        fadeDuration={0}
        style={[styles.picture, pictureStyle]}
      />
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText variant="smallLabel" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {object.name}
        </AppText>
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    left: -PICTURE_SIZE / 2,
    top: -PICTURE_SIZE / 2,
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
  },
  label: { position: 'absolute', left: -LABEL_WIDTH / 2, top: -10, width: LABEL_WIDTH, zIndex: 1 },
});
