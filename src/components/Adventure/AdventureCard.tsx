import { useNavigation } from '@react-navigation/native';
import { ADVENTURE_PACK, countDoneExercises, listLevels } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardTerrain } from './BoardTerrain';
import { useTheme } from '../../context/ThemeContext';
import { usePack } from '../../hooks/content/usePack';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useProgress } from '../../hooks/progress/useProgress';
import { RADIUS, SPACE } from '../../theme';
import { BOARD_COLORS } from '../../theme/boardColors';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LearnerOwl } from '../Owl/LearnerOwl';
import { ProgressBar } from '../ProgressBar';

const PICTURE_GRID = ['##.', '...', '~.#'];

export function AdventureCard(): ReactNode {
  const navigation = useNavigation();
  const { grass } = BOARD_COLORS[useTheme().scheme];
  const isLargeText = useIsLargeText();
  const pack = usePack(ADVENTURE_PACK).data;
  const levels = pack ? listLevels(pack) : [];
  const solvedCount = countDoneExercises(useProgress(), levels);
  const caption =
    solvedCount > 0
      ? `${solvedCount} of ${levels.length} levels solved`
      : 'Real Python, from first steps to mazes.';
  return (
    <Card
      aria-label={`Code adventure. ${caption}`}
      onPress={() => navigation.navigate('Adventure')}
      style={[styles.card, !isLargeText && styles.row]}
    >
      <View aria-hidden style={[styles.picture, { backgroundColor: grass }]}>
        <BoardTerrain grid={PICTURE_GRID} cellSize={32} />
        <View style={styles.owl}>
          <LearnerOwl size={60} />
        </View>
      </View>
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        <AppText variant="overline" tone="brand">
          Code adventure
        </AppText>
        <AppText variant="heading">Guide your owl home</AppText>
        <AppText variant="caption" tone="textSecondary">
          {caption}
        </AppText>
        {solvedCount > 0 && <ProgressBar fraction={solvedCount / levels.length} label={caption} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  card: { gap: SPACE.md, padding: SPACE.md },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  owl: { position: 'absolute' },
  texts: { gap: SPACE.xs },
});
