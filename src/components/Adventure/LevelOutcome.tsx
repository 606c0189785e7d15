import type { ExerciseResult, Run } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { describeUnsolvedRun } from '../../utils/studio/describeRun';
import { splitOutput } from '../../utils/studio/splitOutput';
import { OutputBlockView } from '../Code/OutputBlockView';
import { PassedVerdict } from '../Code/PassedVerdict';
import { Verdict } from '../Code/Verdict';
import type { VerdictAction } from '../Code/Verdict';

/** The end of the output holds the error, if there is one. */
const VISIBLE_OUTPUT_ROW_COUNT = 2;

interface LevelOutcomeProps {
  run: Run;
  /** Present when the run reached the goal. */
  result: ExerciseResult | undefined;
  nextAction: VerdictAction;
  onRewind: () => void;
}

export function LevelOutcome({ run, result, nextAction, onRewind }: LevelOutcomeProps): ReactNode {
  return (
    <View style={styles.outcome}>
      {result ? (
        <PassedVerdict title="Home safe!" result={result} nextAction={nextAction} />
      ) : (
        <Verdict
          tone="incorrect"
          {...describeUnsolvedRun(run)}
          action={{ label: 'Rewind', onPress: onRewind }}
        />
      )}
      {splitOutput(run.output)
        .slice(-VISIBLE_OUTPUT_ROW_COUNT)
        .map((block, index) => (
          <OutputBlockView key={index} block={block} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: SPACE.sm, padding: SPACE.md },
});
