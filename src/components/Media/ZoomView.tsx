import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;
const TAP_SCALE = 2.2;
/** Native SVG views are rasterised at their layout size, so the content is laid out larger and scaled down. */
const OVERSAMPLING_FACTOR = 2;

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
type Transform = Record<'scale' | 'x' | 'y', number>;

interface ZoomViewProps {
  label: string;
  aspectRatio: number;
  children: ReactNode;
}

/** Keeps the content's edges from moving into the viewport. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (contentLength - viewportLength) / 2);
  return clamp(offset, -limit, limit);
}

/** Fits its content to the available space. A tap zooms to a point, as the alternative to pinch and pan. */
export function ZoomView({ label, aspectRatio, children }: ZoomViewProps): ReactNode {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  const height = width / aspectRatio;
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampTransform(scale: number, x: number, y: number): Transform {
    'worklet';
    return {
      scale,
      x: clampOffset(x, width * scale, viewport.width),
      y: clampOffset(y, height * scale, viewport.height),
    };
  }

  function scaleAroundPoint(nextScale: number, pointX: number, pointY: number): Transform {
    'worklet';
    const { scale, x, y } = transform.get();
    const focalX = pointX - viewport.width / 2;
    const focalY = pointY - viewport.height / 2;
    const ratio = nextScale / scale;
    return clampTransform(nextScale, focalX + (x - focalX) * ratio, focalY + (y - focalY) * ratio);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(scaleAroundPoint(nextScale, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });
  const tap = Gesture.Tap().onStart(({ x, y }) => {
    const nextScale = transform.get().scale > 1 ? 1 : TAP_SCALE;
    transform.set(withTiming(scaleAroundPoint(nextScale, x, y)));
  });

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale / OVERSAMPLING_FACTOR }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View
          style={[
            { width: width * OVERSAMPLING_FACTOR, height: height * OVERSAMPLING_FACTOR },
            transformStyle,
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
