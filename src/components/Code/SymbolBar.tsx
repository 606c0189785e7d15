import type { EditorCommand } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

const ACTION_KEYS = {
  undo: { label: 'Undo', glyph: 'arrow-undo' },
  redo: { label: 'Redo', glyph: 'arrow-redo' },
  indent: { label: 'Indent', glyph: 'return-down-forward' },
  outdent: { label: 'Remove indent', glyph: 'return-down-back' },
} as const;

interface SymbolBarProps {
  /** The text that each key inserts. */
  keys: string[];
  onCommand: (command: EditorCommand) => void;
}

export function SymbolBar({ keys, onCommand }: SymbolBarProps): ReactNode {
  const { colors } = useTheme();
  const keyStyle = [styles.key, { backgroundColor: colors.card, borderColor: colors.track }];

  function renderActionKey(action: keyof typeof ACTION_KEYS): ReactNode {
    const { label, glyph } = ACTION_KEYS[action];
    return (
      <Touchable
        aria-label={label}
        onPress={() => onCommand({ type: 'action', action })}
        style={keyStyle}
      >
        <Glyph name={glyph} size={20} />
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {renderActionKey('undo')}
      {renderActionKey('indent')}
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
      {renderActionKey('outdent')}
      {renderActionKey('redo')}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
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
