import type { CaseSummary } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaseThumbnail } from './CaseThumbnail';
import { RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import type { Stage } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { Grid } from '../../Grid';
import { StatusMark } from '../../Task/StatusMark';
import { Touchable } from '../../Touchable';
import { useSolvedIds } from '../useSolvedIds';

interface CaseListProps {
  cases: CaseSummary[];
  stage: Stage;
  onSelect: (caseId: string) => void;
}

export function CaseList({ cases, stage, onSelect }: CaseListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [solvedIds] = useSolvedIds('solvedCase');
  const solvedCount = cases.filter(({ id }) => solvedIds.includes(id)).length;
  return (
    <ScrollView
      style={{ marginTop: stage.topInset }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
    >
      <AppText variant="overline" tone="brand">
        {solvedCount} of {cases.length} cases solved
      </AppText>
      <Grid minColumnWidth={150} maxColumnCount={4}>
        {cases.map(({ id, title }) => (
          <Touchable
            key={id}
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
        ))}
      </Grid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg },
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: WORLD_COLORS.detailCard,
  },
  title: { padding: SPACE.md },
  mark: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
