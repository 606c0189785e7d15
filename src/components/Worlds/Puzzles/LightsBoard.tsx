import { getLightStates } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { CellGrid } from './CellGrid';
import type { BoardProps } from './CellGrid';
import { listSelectedIndices } from '../../../utils/puzzles/cellMarks';

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 250 } as const;
const UNLIT_OPACITY = 0.18;

export function LightsBoard(boardProps: BoardProps): ReactNode {
  const lightStates = getLightStates(boardProps.puzzle, listSelectedIndices(boardProps.marks));
  return (
    <CellGrid
      {...boardProps}
      describeCell={(index) => ({
        label: lightStates[index] ? 'lit' : 'dark',
        content: (
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              FADE_TRANSITION,
              { opacity: lightStates[index] ? 1 : UNLIT_OPACITY },
            ]}
          >
            <Image source={{ uri: boardProps.spriteUri }} style={StyleSheet.absoluteFill} />
          </Animated.View>
        ),
      })}
    />
  );
}
