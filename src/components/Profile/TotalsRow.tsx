import books from '@iconify-icons/fluent-emoji-flat/books';
import feather from '@iconify-icons/fluent-emoji-flat/feather';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { getTotals } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDoneLessonCount } from '../../hooks/progress/useDoneLessonCount';
import { useProgress } from '../../hooks/progress/useProgress';
import { SPACE } from '../../theme';
import { pluralize } from '../../utils/text/formatCount';
import { StatTile } from '../StatTile';

export function TotalsRow(): ReactNode {
  const progress = useProgress();
  const { feathers, xp } = getTotals(progress);
  const doneCount = useDoneLessonCount();
  return (
    <View style={styles.row}>
      <StatTile icon={feather} value={String(feathers)} unit={pluralize(feathers, 'feather')} />
      <StatTile icon={sparkles} value={String(xp)} unit="XP" />
      <StatTile icon={books} value={String(doneCount)} unit={pluralize(doneCount, 'lesson')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
});
