import type { Point } from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';
import { CASE_PICTURE_SIZE } from '@tawny/domain/puzzles';
import type { Clue, DetectiveCase } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, ZoomIn } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { ELEVATION, RADIUS, WORLD_COLORS } from '../../../theme';
import { fitSquare } from '../../../utils/worlds/fitSquare';
import type { Stage } from '../../../utils/worlds/stage';
import { Glyph } from '../../Glyph';
import { GestureArea } from '../GestureArea';

const MAGNIFICATION = 1.8;
/** In picture units. */
const LENS_RADIUS = 52;
const PIN_SIZE = 22;

interface CasePictureProps {
  detectiveCase: DetectiveCase;
  stage: Stage;
  foundClues: Clue[];
  /** In picture units. */
  lensPosition: SharedValue<Point>;
  getLensPosition: () => Point;
  onMoveLens: (position: Point) => void;
}

export function CasePicture({
  detectiveCase,
  stage,
  foundClues,
  lensPosition,
  getLensPosition,
  onMoveLens,
}: CasePictureProps): ReactNode {
  const frame = fitSquare(stage);
  const scale = frame.width / CASE_PICTURE_SIZE;
  const radius = LENS_RADIUS * scale;
  const source = { uri: detectiveCase.imageUri };
  const lensStyle = useAnimatedStyle(() => {
    const { x, y } = lensPosition.get();
    return { transform: [{ translateX: x * scale - radius }, { translateY: y * scale - radius }] };
  });
  const magnifiedStyle = useAnimatedStyle(() => {
    const { x, y } = lensPosition.get();
    return {
      transform: [
        { translateX: radius - x * scale * MAGNIFICATION },
        { translateY: radius - y * scale * MAGNIFICATION },
      ],
    };
  });

  function moveLens(origin: Point, change: Point): void {
    onMoveLens({
      x: clampValue(origin.x + change.x / scale, 0, CASE_PICTURE_SIZE),
      y: clampValue(origin.y + change.y / scale, 0, CASE_PICTURE_SIZE),
    });
  }

  return (
    <>
      <Image
        aria-hidden
        source={source}
        blurRadius={40}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View style={frame}>
        <Image aria-hidden source={source} style={StyleSheet.absoluteFill} />
        {foundClues.map(({ name, x, y }) => (
          <Animated.View
            key={name}
            entering={ZoomIn}
            style={[styles.pin, { left: (x + 10) * scale, top: (y - 10) * scale - PIN_SIZE }]}
          >
            <Glyph name="search" size={13} color={WORLD_COLORS.stage} />
          </Animated.View>
        ))}
        <Animated.View aria-hidden style={[{ width: 2 * radius, height: 2 * radius }, lensStyle]}>
          <View style={styles.handle} />
          <View style={[StyleSheet.absoluteFill, styles.glass]}>
            <Animated.View
              style={[
                { width: frame.width * MAGNIFICATION, height: frame.width * MAGNIFICATION },
                magnifiedStyle,
              ]}
            >
              <Image source={source} style={StyleSheet.absoluteFill} />
            </Animated.View>
          </View>
          <View style={[StyleSheet.absoluteFill, styles.rim]} />
        </Animated.View>
        <GestureArea
          label={detectiveCase.alt}
          onDrag={(change) => moveLens(getLensPosition(), change)}
          onTap={(position) => moveLens({ x: 0, y: 0 }, position)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.35 },
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: WORLD_COLORS.coverAccent,
    ...ELEVATION.raised,
  },
  handle: {
    position: 'absolute',
    left: '77%',
    top: '97%',
    width: '50%',
    height: '10%',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: WORLD_COLORS.coverAccent,
    backgroundColor: WORLD_COLORS.panel,
    transform: [{ rotate: '45deg' }],
  },
  glass: { borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: WORLD_COLORS.stage },
  rim: {
    borderRadius: RADIUS.pill,
    borderWidth: 5,
    borderColor: WORLD_COLORS.coverAccent,
    boxShadow: `0 2px 12px ${WORLD_COLORS.badge}`,
  },
});
