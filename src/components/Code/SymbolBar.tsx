import type { EditorCommand } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';
import { Touchable } from '../Touchable';

/** Below this window height a second row would leave too little of the editor above the keyboard. */
const TWO_ROW_MIN_HEIGHT = 740;

const ACTION_KEYS = [
  { action: 'undo', label: 'Undo', glyph: 'arrow-undo-outline' },
  { action: 'redo', label: 'Redo', glyph: 'arrow-redo-outline' },
  { action: 'outdent', label: 'Remove indent', glyph: 'return-down-back' },
  { action: 'indent', label: 'Indent', glyph: 'return-down-forward' },
] as const;

interface SymbolBarProps {
  /** The text that each key inserts. */
  keys: string[];
  onCommand: (command: EditorCommand) => void;
  /** Controls that stay visible while the keys scroll. */
  children: ReactNode;
}

export function SymbolBar({ keys, onCommand, children }: SymbolBarProps): ReactNode {
  const { colors } = useTheme();
  const hasTwoRows = useWindowDimensions().height >= TWO_ROW_MIN_HEIGHT;
  const keyStyle = [styles.key, { backgroundColor: colors.card, borderColor: colors.track }];

  const actionKeys = ACTION_KEYS.map(({ action, label, glyph }) => (
    <GlyphButton
      key={action}
      glyph={glyph}
      label={label}
      color={colors.textSecondary}
      onPress={() => onCommand({ type: 'action', action })}
    />
  ));
  const symbolRow = (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {keys.map((text) => (
        <Touchable key={text} onPress={() => onCommand({ type: 'insert', text })} style={keyStyle}>
          <AppText
            variant="code"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={text.length === 1 && styles.symbol}
          >
            {text}
          </AppText>
        </Touchable>
      ))}
      {!hasTwoRows && actionKeys}
    </ScrollView>
  );

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        {hasTwoRows ? <View style={styles.actions}>{actionKeys}</View> : symbolRow}
        {children}
      </View>
      {hasTwoRows && symbolRow}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: SPACE.sm },
  row: { flexDirection: 'row' },
  actions: { flex: 1, flexDirection: 'row', gap: SPACE.xs },
  keys: { gap: SPACE.xs },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  symbol: { fontSize: 18, lineHeight: 24 },
});
