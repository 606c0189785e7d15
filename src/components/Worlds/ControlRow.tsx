import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { SPACE } from '../../theme';

interface ControlRowProps {
  /** Takes the width that `buttons` leave, or a line of its own with large text. */
  children: ReactNode;
  buttons: ReactNode;
}

export function ControlRow({ children, buttons }: ControlRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.content}>{children}</View>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'space-evenly' },
  content: { flex: 1, overflow: 'hidden', marginLeft: -SPACE.lg, paddingLeft: SPACE.lg },
});
