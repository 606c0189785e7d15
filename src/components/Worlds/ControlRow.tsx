import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';

interface ControlRowProps {
  /** Takes the width that `buttons` leave. */
  children: ReactNode;
  buttons: ReactNode;
}

export function ControlRow({ children, buttons }: ControlRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, overflow: 'hidden', marginLeft: -SPACE.lg, paddingLeft: SPACE.lg },
});
