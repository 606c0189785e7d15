import './editor.css';

import { insertBracket } from '@codemirror/autocomplete';
import { indentLess, indentMore, isolateHistory, redo, undo } from '@codemirror/commands';
import { EditorView } from '@codemirror/view';
import type { EditorAction, EditorCommand, EditorMessage } from '@tawny/domain/studio';

import { listenToApp, postToApp } from '../appBridge';
import { createEditorState } from './createEditorState';
import { highlightLine } from './lineHighlight';

const view = new EditorView({ parent: document.body });

const ACTIONS: Record<EditorAction, (target: EditorView) => void> = {
  undo,
  redo,
  indent: indentMore,
  outdent: indentLess,
  blur: (target) => target.contentDOM.blur(),
};

function insertText(text: string): void {
  const { state } = view;
  view.dispatch(
    insertBracket(state, text) ??
      state.update(state.replaceSelection(text), { userEvent: 'input.type', scrollIntoView: true }),
  );
  view.focus();
}

listenToApp<EditorCommand>((command) => {
  switch (command.type) {
    case 'open':
      view.setState(createEditorState(command, postToApp<EditorMessage>));
      break;
    case 'style':
      for (const [name, value] of Object.entries(command.cssVariables)) {
        document.documentElement.style.setProperty(`--${name}`, value ?? null);
      }
      // `requestMeasure` keeps the old line heights while the code is shorter than the page.
      view.setState(view.state);
      break;
    case 'insert':
      insertText(command.text);
      break;
    case 'replace':
      view.dispatch({
        changes: { from: 0, to: view.state.doc.length, insert: command.source },
        annotations: isolateHistory.of('full'),
      });
      break;
    case 'action':
      ACTIONS[command.action](view);
      break;
    case 'highlight':
      highlightLine(view, command.highlight);
      break;
  }
});

// The keyboard shrinks the page, which can hide the cursor.
window.addEventListener('resize', () => {
  if (view.hasFocus) {
    view.dispatch({ scrollIntoView: true });
  }
});
