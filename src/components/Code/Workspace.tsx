import { isRunActive } from '@tawny/domain/studio';
import type { LineHighlight } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CodeEditor } from './CodeEditor';
import type { CodeDocument } from './CodeEditor';
import { ResetButton } from './ResetButton';
import { RunButton } from './RunButton';
import type { RunAction } from './RunButton';
import { SymbolBar } from './SymbolBar';
import { useEditingState } from './useEditingState';
import { WorkspacePanes } from './WorkspacePanes';
import { useTheme } from '../../context/ThemeContext';
import type { CodeRunner } from '../../hooks/studio/useCodeRunner';
import { SPACE } from '../../theme';
import { getErrorHighlight } from '../../utils/studio/describeRun';
import { listSymbolKeys } from '../../utils/studio/symbolKeys';
import { GlyphButton } from '../GlyphButton';

interface WorkspaceProps {
  codeDocument: CodeDocument;
  /** Adds a button that restores this source. */
  starter?: string;
  /** Keys to put before the language's symbols. */
  extraKeys?: string[];
  runner: CodeRunner;
  onRun: () => void;
  /** Present while a finished run is being animated. */
  playback?: { highlight: LineHighlight; onSkip: () => void };
  renderBrief: (isEditing: boolean) => ReactNode;
  pane: ReactNode;
  /** In portrait, keeps `pane` visible above the editor instead of opening it below for a run. */
  isPanePinned?: boolean;
  actions: ReactNode;
}

/** The editor with its instructions, result pane and toolbar. Render it directly in `Screen`. */
export function Workspace({
  codeDocument,
  starter,
  extraKeys = [],
  runner,
  onRun,
  playback,
  renderBrief,
  pane,
  isPanePinned = false,
  actions,
}: WorkspaceProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { editorRef, isEditing, sendCommand, startEditing, stopEditing } = useEditingState();
  const unpinnedPosition = runner.run && !isEditing ? 'below' : 'hidden';

  function runCode(): void {
    stopEditing();
    onRun();
  }

  function getRunAction(): RunAction {
    if (playback) return { label: 'Skip', onPress: playback.onSkip };
    if (isRunActive(runner.run)) return { label: 'Stop', onPress: runner.stopRun };
    return { label: 'Run', onPress: runCode };
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.workspace}
    >
      <WorkspacePanes
        brief={renderBrief(isEditing)}
        pane={pane}
        phonePanePosition={isPanePinned ? 'above' : unpinnedPosition}
      >
        <CodeEditor
          key={codeDocument.id}
          pageRef={editorRef}
          codeDocument={codeDocument}
          highlight={playback?.highlight ?? getErrorHighlight(runner.run)}
          onFocus={startEditing}
        />
      </WorkspacePanes>
      <View
        style={[
          styles.toolbar,
          { borderColor: colors.border, paddingBottom: insets.bottom + SPACE.sm },
        ]}
      >
        {isEditing ? (
          <SymbolBar
            keys={[...extraKeys, ...listSymbolKeys(codeDocument.language)]}
            onCommand={sendCommand}
          >
            <GlyphButton glyph="chevron-down" label="Finish typing" onPress={stopEditing} />
            <RunButton {...getRunAction()} isCompact />
          </SymbolBar>
        ) : (
          <>
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="handled"
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.actions}
            >
              {actions}
              {starter !== undefined && (
                <ResetButton onReset={() => sendCommand({ type: 'replace', source: starter })} />
              )}
            </ScrollView>
            <RunButton {...getRunAction()} />
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
  },
  actions: { alignItems: 'center', gap: SPACE.sm },
});
