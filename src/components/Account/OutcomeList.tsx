import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';

interface OutcomeListProps {
  title: string;
  kind: 'removed' | 'kept';
  items: string[];
}

/** What a destructive action removes, or what it keeps. */
export function OutcomeList({ title, kind, items }: OutcomeListProps): ReactNode {
  const { colors } = useTheme();
  const isRemoved = kind === 'removed';
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {items.map((item) => (
        <View key={item} style={styles.row}>
          <Glyph
            name={isRemoved ? 'close-circle' : 'checkmark-circle'}
            size={20}
            color={isRemoved ? colors.danger : colors.correct}
          />
          <AppText style={styles.item}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.sm },
  item: { flex: 1 },
});
