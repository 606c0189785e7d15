import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READING_WIDTH, SPACE, WORLD_COLORS } from '../../../theme';
import { createNameSearch } from '../../../utils/sky/nameSearch';
import type { NamedItem } from '../../../utils/sky/nameSearch';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { SearchField } from '../../SearchField';
import { Touchable } from '../../Touchable';
import { ControlRow } from '../ControlRow';
import { SCENE_HEADER_HEIGHT } from '../SceneHeader';
import { useBackInterception } from '../useBackInterception';

interface NamePickerProps<Item> {
  label: string;
  /** Read once, when the picker opens. */
  items: Item[];
  emptyMessage: string;
  onSelect: (item: Item) => void;
  /** Absent when there is nothing to return to. Going back calls it too. */
  onClose?: () => void;
  /** Shown above the results. */
  children?: ReactNode;
}

/** A searchable list that covers the stage. */
export function NamePicker<Item extends NamedItem>({
  label,
  items,
  emptyMessage,
  onSelect,
  onClose,
  children,
}: NamePickerProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [searchItems] = useState(() => createNameSearch(items));
  const results = searchItems(query);
  useBackInterception(onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.picker]}>
      <View style={[styles.column, { marginTop: insets.top + SCENE_HEADER_HEIGHT }]}>
        <ControlRow
          buttons={onClose && <GlyphButton glyph="close" label="Close search" onPress={onClose} />}
        >
          <SearchField label={label} value={query} onChangeText={setQuery} />
        </ControlRow>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + SPACE.lg }]}
      >
        {query === '' && children}
        {results.map((item, index) => (
          <Touchable
            key={index}
            aria-label={`${item.name}, ${item.summary}`}
            onPress={() => onSelect(item)}
          >
            <AppText variant="label">{item.name}</AppText>
            <AppText variant="caption" tone="textSecondary">
              {item.summary}
            </AppText>
          </Touchable>
        ))}
        {results.length === 0 && <AppText tone="textSecondary">{emptyMessage}</AppText>}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  picker: { backgroundColor: WORLD_COLORS.stage },
  column: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    alignSelf: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
  },
});
