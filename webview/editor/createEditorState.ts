import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import { defaultKeymap, history, historyKeymap, indentWithTab } from '@codemirror/commands';
import { html } from '@codemirror/lang-html';
import { java } from '@codemirror/lang-java';
import { javascript } from '@codemirror/lang-javascript';
import { python } from '@codemirror/lang-python';
import { sql, SQLite } from '@codemirror/lang-sql';
import { bracketMatching, indentOnInput, indentUnit } from '@codemirror/language';
import { EditorState, type Extension } from '@codemirror/state';
import { EditorView, keymap, lineNumbers } from '@codemirror/view';
import type { EditorCommand, EditorMessage, Language } from '@tawny/domain/studio';

import { EDITOR_THEME } from './editorTheme';
import { ASCII_PUNCTUATION_FILTER, createLengthFilter } from './inputFilters';
import { LINE_HIGHLIGHT_FIELD } from './lineHighlight';
import { INDENTED_LINE_WRAPPING } from './lineWrapping';

const LANGUAGE_SETTINGS: Record<Language, { createSupport(): Extension; indentWidth: number }> = {
  python: { createSupport: python, indentWidth: 4 },
  javascript: { createSupport: javascript, indentWidth: 2 },
  html: { createSupport: html, indentWidth: 2 },
  react: { createSupport: () => javascript({ jsx: true }), indentWidth: 2 },
  sql: { createSupport: () => sql({ dialect: SQLite }), indentWidth: 2 },
  java: { createSupport: java, indentWidth: 2 },
};

export function createEditorState(
  { language, source, maxLength }: Extract<EditorCommand, { type: 'open' }>,
  postMessage: (message: EditorMessage) => void,
): EditorState {
  const { createSupport, indentWidth } = LANGUAGE_SETTINGS[language];
  return EditorState.create({
    doc: source,
    extensions: [
      createSupport(),
      indentUnit.of(' '.repeat(indentWidth)),
      indentOnInput(),
      history(),
      lineNumbers(),
      bracketMatching(),
      closeBrackets(),
      keymap.of([...closeBracketsKeymap, ...defaultKeymap, ...historyKeymap, indentWithTab]),
      INDENTED_LINE_WRAPPING,
      // CodeMirror itself turns off autocorrect, autocapitalize and spellcheck.
      EditorView.contentAttributes.of({ 'aria-label': 'Code' }),
      EDITOR_THEME,
      LINE_HIGHLIGHT_FIELD,
      // Filters run last to first, so the length is checked after the replacements.
      createLengthFilter(maxLength, () => postMessage({ type: 'lengthExceeded' })),
      ASCII_PUNCTUATION_FILTER,
      EditorView.updateListener.of(({ docChanged, focusChanged, state, view }) => {
        if (docChanged) postMessage({ type: 'change', source: state.doc.toString() });
        if (focusChanged && view.hasFocus) postMessage({ type: 'focus' });
      }),
    ],
  });
}
