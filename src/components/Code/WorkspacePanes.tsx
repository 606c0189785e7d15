import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsPortraitTablet } from '../../hooks/layout/useIsPortraitTablet';
import { useHasRoomForSidePane } from '../../hooks/studio/useHasRoomForSidePane';
import { PanelScroll } from '../PanelScroll';

interface WorkspacePanesProps {
  brief: ReactNode;
  pane: ReactNode;
  /** On a wide screen `pane` is beside the editor, but 'above' also holds on a portrait tablet. */
  phonePanePosition: 'above' | 'below' | 'hidden';
  /** The editor. */
  children: ReactNode;
}

/** Every arrangement has the same tree, because a WebView that is remounted loses its state. */
export function WorkspacePanes({
  brief,
  pane,
  phonePanePosition,
  children,
}: WorkspacePanesProps): ReactNode {
  const borderStyle = { borderColor: useTheme().colors.border };
  const staysAbove = useIsPortraitTablet() && phonePanePosition === 'above';
  const position = useHasRoomForSidePane() && !staysAbove ? 'beside' : phonePanePosition;
  return (
    <View
      style={[
        styles.fill,
        position === 'beside' && styles.row,
        position === 'above' && styles.reversed,
      ]}
    >
      <View style={styles.fill}>
        <PanelScroll
          tabIndex={0}
          style={[styles.brief, position === 'above' && styles.briefBelowPane, borderStyle]}
        >
          {brief}
        </PanelScroll>
        {children}
      </View>
      <View
        aria-hidden={position === 'hidden'}
        collapsable={false}
        style={[styles[position], borderStyle]}
      >
        {pane}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  reversed: { flexDirection: 'column-reverse' },
  brief: { flexGrow: 0, maxHeight: '55%', borderBottomWidth: 1 },
  briefBelowPane: { maxHeight: '70%' },
  beside: { flex: 0.85, borderLeftWidth: 1 },
  above: { flex: 0.52 },
  below: { flex: 1.1, borderTopWidth: 1 },
  hidden: { height: 1, opacity: 0, overflow: 'hidden' },
});
