import type { CaseSummary } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaseThumbnail } from './CaseThumbnail';
import { COLUMN_GAP, useColumnCount } from '../../../hooks/layout/useColumnCount';
import { RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import type { Stage } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { StatusMark } from '../../Task/StatusMark';
import { Touchable } from '../../Touchable';
import { useSolvedIds } from '../useSolvedIds';

const MIN_COLUMN_WIDTH = 150;
const MAX_COLUMN_COUNT = 4;
const CELL_PADDING = COLUMN_GAP / 2;
const CONTENT_PADDING = SPACE.lg - CELL_PADDING;
/** Each card reads its case's pack and decodes a picture, so fewer rows are mounted than by default. */
const WINDOW_PROPS = { initialNumToRender: 6, maxToRenderPerBatch: 2, windowSize: 3 };

interface CaseListProps {
  cases: CaseSummary[];
  stage: Stage;
  onSelect: (caseId: string) => void;
}

export function CaseList({ cases, stage, onSelect }: CaseListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [solvedIds] = useSolvedIds('solvedCase');
  const solvedCount = cases.filter(({ id }) => solvedIds.includes(id)).length;
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, MAX_COLUMN_COUNT);
  return (
    <FlatList
      // FlatList does not support a change of `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={cases}
      {...WINDOW_PROPS}
      ListHeaderComponent={
        <AppText variant="overline" tone="brand" style={styles.cell}>
          {solvedCount} of {cases.length} cases solved
        </AppText>
      }
      renderItem={({ item: { id, title } }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Touchable
            aria-label={solvedIds.includes(id) ? `${title}, solved` : title}
            onPress={() => onSelect(id)}
            style={styles.card}
          >
            <CaseThumbnail caseId={id} />
            <AppText variant="smallLabel" style={styles.title}>
              {title}
            </AppText>
            {solvedIds.includes(id) && <StatusMark status="correct" style={styles.mark} />}
          </Touchable>
        </View>
      )}
      style={{ marginTop: stage.topInset }}
      contentContainerStyle={{
        padding: CONTENT_PADDING,
        paddingBottom: insets.bottom + CONTENT_PADDING,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: WORLD_COLORS.detailCard,
  },
  title: { padding: SPACE.md },
  mark: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
