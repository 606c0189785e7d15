import type { ChemicalElement } from '@tawny/domain/elements';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { FONT_FAMILY, WORLD_COLORS } from '../../../theme';
import { ELEMENT_COLORS } from '../../../theme/labColors';

const MIN_NUMBERED_WIDTH = 36;

interface ElementTileProps {
  element: ChemicalElement;
  color: string | null | undefined;
  left: number;
  top: number;
  width: number;
  height: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

export const ElementTile = memo(function ElementTile({
  element,
  color,
  isSelected,
  onSelect,
  ...frame
}: ElementTileProps): ReactNode {
  const textColor = color ? WORLD_COLORS.stage : WORLD_COLORS.onCover;
  return (
    <Pressable
      role="radio"
      aria-label={`${element.atomicNumber}, ${element.name}`}
      aria-checked={isSelected}
      onPress={() => onSelect(element.atomicNumber - 1)}
      style={[
        styles.tile,
        frame,
        { backgroundColor: color ?? ELEMENT_COLORS.unknown, borderRadius: frame.width / 6 },
        isSelected && styles.selected,
      ]}
    >
      {frame.width >= MIN_NUMBERED_WIDTH && (
        <Text allowFontScaling={false} style={[styles.number, { color: textColor }]}>
          {element.atomicNumber}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        style={[styles.symbol, { color: textColor, fontSize: 4 + frame.width / 3 }]}
      >
        {element.symbol}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  selected: {
    zIndex: 1,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: WORLD_COLORS.onCover,
    transform: [{ scale: 1.2 }],
  },
  number: { fontFamily: FONT_FAMILY.bold, fontSize: 11, lineHeight: 13 },
  symbol: { fontFamily: FONT_FAMILY.extraBold },
});
