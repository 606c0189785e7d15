import { useNavigation } from '@react-navigation/native';
import type { AdventureLevel } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardTerrain } from './BoardTerrain';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme';
import { BOARD_COLORS } from '../../theme/boardColors';
import { CAPTION_BY_STATE } from '../../utils/studio/exerciseState';
import type { ExerciseState } from '../../utils/studio/exerciseState';
import { fitCellSize } from '../../utils/studio/fitCellSize';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ExerciseBadge } from '../Code/ExerciseBadge';

const MAP_WIDTH = 128;
const MAP_HEIGHT = 76;

interface LevelCardProps {
  level: AdventureLevel;
  levelNumber: number;
  state: ExerciseState;
}

export function LevelCard({
  level: { id, title, grid },
  levelNumber,
  state,
}: LevelCardProps): ReactNode {
  const navigation = useNavigation();
  const { grass } = BOARD_COLORS[useTheme().scheme];
  return (
    <Card
      aria-label={[`Level ${levelNumber}`, title, CAPTION_BY_STATE[state]]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('AdventureLevel', { levelId: id })}
      style={styles.card}
    >
      <View aria-hidden style={[styles.map, { backgroundColor: grass }]}>
        <BoardTerrain grid={grid} cellSize={fitCellSize(grid, MAP_WIDTH, MAP_HEIGHT)} />
      </View>
      <View style={styles.footer}>
        <ExerciseBadge exerciseNumber={levelNumber} state={state} />
        <AppText variant="smallLabel" style={styles.title}>
          {title}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.sm },
  map: {
    height: MAP_HEIGHT + SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
