import type { ChemicalElement, ElementColoring } from '@tawny/domain/elements';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementTile } from './ElementTile';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { SPACE } from '../../../theme';
import { RadioRow } from '../RadioRow';

/** At the default text size. */
const TILE_SIZE = 50;

interface ElementStripProps {
  elements: ChemicalElement[];
  coloring: ElementColoring;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Magnifies the table: every element in one scrolling row that centres on the selection. */
export function ElementStrip({
  elements,
  coloring,
  selectedIndex,
  onSelect,
}: ElementStripProps): ReactNode {
  const tileSize = TILE_SIZE * useLabelScale();
  return (
    <View style={styles.strip}>
      <RadioRow label="Elements" selectedIndex={selectedIndex}>
        {elements.map((element, index) => (
          <ElementTile
            key={element.symbol}
            element={element}
            color={coloring.colors[index]}
            width={tileSize}
            height={tileSize}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        ))}
      </RadioRow>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: SPACE.lg } });
