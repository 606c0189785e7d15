import { editorMessageSchema } from '@tawny/domain/studio';
import type { EditorCommand, EditorMessage, Language, LineHighlight } from '@tawny/domain/studio';
import { useEffect, useReducer, useState } from 'react';
import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodePage } from './CodePage';
import type { PageHandle } from './CodePage';
import { useEditorStyle } from './useEditorStyle';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { FormMessage } from '../FormMessage';

export interface CodeDocument {
  id: string;
  language: Language;
  /** Read when the page loads. After that the page owns the text and reports each change. */
  source: string;
  maxLength: number;
  onSourceChange: (source: string) => void;
}

interface CodeEditorProps {
  pageRef: RefObject<PageHandle<EditorCommand> | null>;
  codeDocument: CodeDocument;
  highlight: LineHighlight | undefined;
  onFocus: () => void;
}

export function CodeEditor({
  pageRef,
  codeDocument,
  highlight,
  onFocus,
}: CodeEditorProps): ReactNode {
  const { language, source, maxLength, onSourceChange } = codeDocument;
  const { line, kind } = highlight ?? {};
  const { colors } = useTheme();
  const styleCommand = useEditorStyle();
  const [pageKey, remountPage] = useReducer((key: number) => key + 1, 0);
  const [isLengthExceeded, setIsLengthExceeded] = useState(false);

  useEffect(() => pageRef.current?.sendCommand(styleCommand), [pageRef, styleCommand]);
  useEffect(() => {
    const lineHighlight = line && kind ? { line, kind } : undefined;
    pageRef.current?.sendCommand({ type: 'highlight', highlight: lineHighlight });
  }, [pageRef, line, kind]);

  function handleMessage(message: EditorMessage): void {
    setIsLengthExceeded(message.type === 'lengthExceeded');
    if (message.type === 'ready') {
      pageRef.current?.sendCommand(styleCommand);
      pageRef.current?.sendCommand({ type: 'open', language, source, maxLength });
    } else if (message.type === 'change') {
      onSourceChange(message.source);
    } else if (message.type === 'focus') {
      onFocus();
    }
  }

  return (
    <View style={[styles.editor, { backgroundColor: colors.card }]}>
      <View style={styles.page}>
        <CodePage
          key={pageKey}
          ref={pageRef}
          fileName="editor.html"
          label="Code editor"
          messageSchema={editorMessageSchema}
          onMessage={handleMessage}
          onCrash={remountPage}
        />
      </View>
      {isLengthExceeded && (
        <View style={styles.message}>
          <FormMessage
            kind="error"
            message={`That doesn’t fit. There is room for ${maxLength} characters here.`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, minHeight: 96 },
  page: { flex: 1 },
  message: { padding: SPACE.md },
});
