import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

interface ParallaxLayerProps {
  imageUri: string;
  tileWidth: number;
  tileHeight: number;
  /** The length to cover, in the direction of movement. */
  viewportLength: number;
  offset: SharedValue<number>;
  /** Points moved per point of `offset`. */
  speed: number;
  isHorizontal?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An endless column or row of one tile. */
export function ParallaxLayer({
  imageUri,
  tileWidth,
  tileHeight,
  viewportLength,
  offset,
  speed,
  isHorizontal = false,
  style,
}: ParallaxLayerProps): ReactNode {
  // Fractional sizes leave a seam between tiles.
  const tileSize = { width: Math.round(tileWidth), height: Math.round(tileHeight) };
  const period = isHorizontal ? tileSize.width : tileSize.height;
  const movementStyle = useAnimatedStyle(() => {
    // Adding `period` keeps the remainder positive during overscroll.
    const shift = -((offset.get() * speed + period) % period);
    return { transform: [isHorizontal ? { translateX: shift } : { translateY: shift }] };
  });
  return (
    <View aria-hidden style={[styles.layer, style]}>
      <Animated.View style={[isHorizontal && styles.row, movementStyle]}>
        {Array.from({ length: Math.ceil(viewportLength / period) + 1 }, (_, index) => (
          <Image
            key={index}
            source={{ uri: imageUri }}
            resizeMode="stretch"
            fadeDuration={0}
            style={tileSize}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  row: { flexDirection: 'row' },
});
