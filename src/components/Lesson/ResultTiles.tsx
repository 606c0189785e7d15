import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import feather from '@iconify-icons/fluent-emoji-flat/feather';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import type { LessonResult } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SPACE } from '../../theme';
import { pluralize } from '../../utils/text/formatCount';
import { StatTile } from '../StatTile';

export interface ScoredAttempt {
  result: LessonResult;
  correctCount: number;
  taskCount: number;
}

/** An attempt without a reward shows its score instead of "+0". */
export function ResultTiles({ result, correctCount, taskCount }: ScoredAttempt): ReactNode {
  const { feathersEarned, xpEarned, streak } = result;
  return (
    <Animated.View entering={FadeInDown} style={styles.row}>
      {xpEarned > 0 ? (
        <>
          <StatTile
            icon={feather}
            value={`+${feathersEarned}`}
            unit={pluralize(feathersEarned, 'feather')}
          />
          <StatTile icon={sparkles} value={`+${xpEarned}`} unit="XP" />
        </>
      ) : (
        <StatTile icon={bullseye} value={`${correctCount} of ${taskCount}`} unit="correct" />
      )}
      <StatTile icon={fire} value={String(streak.streakDays)} unit="day streak" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
});
