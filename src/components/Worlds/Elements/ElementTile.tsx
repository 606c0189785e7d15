import type { ChemicalElement } from '@tawny/domain/elements';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILY, MIN_TOUCH_SIZE, WORLD_COLORS } from '../../../theme';
import { ELEMENT_COLORS } from '../../../theme/labColors';
import { Touchable } from '../../Touchable';

/** The gap on each side of a tile, as a fraction of `width`. It is part of the touch target. */
const GAP_FRACTION = 0.035;

interface ElementTileProps {
  element: ChemicalElement;
  color: string | null | undefined;
  /** The text is sized by `width`, which the parent derives from the system text size. */
  width: number;
  height: number;
  isSelected: boolean;
  /** Without it the tile is only a picture. */
  onSelect?: (index: number) => void;
}

export const ElementTile = memo(function ElementTile({
  element,
  color,
  width,
  height,
  isSelected,
  onSelect,
}: ElementTileProps): ReactNode {
  const textColor = color ? WORLD_COLORS.stage : WORLD_COLORS.onCover;
  const gap = GAP_FRACTION * width;
  const faceStyle = {
    width: width - 2 * gap,
    height: height - 2 * gap,
    margin: gap,
    borderRadius: width / 6,
    backgroundColor: color ?? ELEMENT_COLORS.unknown,
  };
  const face = (
    <View style={[styles.face, faceStyle, isSelected && styles.selected]}>
      {width >= MIN_TOUCH_SIZE && (
        <Text
          allowFontScaling={false}
          style={[
            styles.number,
            { color: textColor, fontSize: 0.25 * width, lineHeight: 0.3 * width },
          ]}
        >
          {element.atomicNumber}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        style={[styles.symbol, { color: textColor, fontSize: 4 + 0.32 * width }]}
      >
        {element.symbol}
      </Text>
    </View>
  );
  return onSelect ? (
    <Touchable
      role="radio"
      aria-label={`${element.atomicNumber}, ${element.name}`}
      aria-checked={isSelected}
      onPress={() => onSelect(element.atomicNumber - 1)}
    >
      {face}
    </Touchable>
  ) : (
    face
  );
});

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
  selected: {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: WORLD_COLORS.onCover,
    borderWidth: 1.5,
    borderColor: WORLD_COLORS.stage,
  },
  number: { fontFamily: FONT_FAMILY.bold },
  symbol: { fontFamily: FONT_FAMILY.extraBold },
});
