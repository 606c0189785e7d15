import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { Chip } from '../Chip';

interface SecondaryActionsProps {
  actions: { label: string; onPress: () => void }[];
}

/** The alternatives to a footer's main button. */
export function SecondaryActions({ actions }: SecondaryActionsProps): ReactNode {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Chip key={action.label} {...action} style={styles.action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
});
