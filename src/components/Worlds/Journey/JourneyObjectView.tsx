import { describePicturesPack, PICTURE_TO_SUBJECT_RATIO } from '@tawny/domain/space';
import type { JourneyObject } from '@tawny/domain/space';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';

import { usePack } from '../../../hooks/content/usePack';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { AppText } from '../../AppText';

/** The picture's size before scaling. iOS decodes an image at its laid-out size. */
const PICTURE_SIZE = 360;
const LABEL_WIDTH = 300;
/** As a multiple of the stage's size. A larger object is out of view, and its transform is capped. */
const MAX_STAGE_FRACTION = 20;

interface JourneyObjectViewProps {
  object: JourneyObject;
  exponent: SharedValue<number>;
  cameraPosition: DerivedValue<number>;
  /** The stage's shorter side. */
  stageSize: number;
}

/** Positions itself relative to its parent's top left corner, which is the centre of the stage. */
export const JourneyObjectView = memo(function JourneyObjectView({
  object,
  exponent,
  cameraPosition,
  stageSize,
}: JourneyObjectViewProps): ReactNode {
  const { name, position, size } = object;
  const imageUri = usePack(describePicturesPack(object.picturesIndex)).data?.[name];
  const pictureStyle = useAnimatedStyle(() => {
    const diameter = Math.min(size / 10 ** exponent.get(), MAX_STAGE_FRACTION) * stageSize;
    const translateY = ((cameraPosition.get() - position) / size) * diameter;
    return {
      transform: [{ translateY }, { scale: (diameter * PICTURE_TO_SUBJECT_RATIO) / PICTURE_SIZE }],
    };
  });
  const labelStyle = useAnimatedStyle(() => {
    const diameter = Math.min(size / 10 ** exponent.get(), MAX_STAGE_FRACTION) * stageSize;
    return {
      opacity: interpolate(diameter, [70, 95], [0, 1], 'clamp'),
      transform: [{ translateY: ((cameraPosition.get() - position) / size + 0.52) * diameter }],
    };
  });
  return (
    <>
      <Animated.View style={[styles.picture, pictureStyle]}>
        {imageUri !== undefined && (
          <Image source={{ uri: imageUri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText variant="smallLabel" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {name}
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
  label: { position: 'absolute', left: -LABEL_WIDTH / 2, width: LABEL_WIDTH, zIndex: 1 },
});
