import type { EditorState, Extension } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';

const CONTINUATION_INDENT_WIDTH = 2;

function decorateLines({ doc }: EditorState): DecorationSet {
  const ranges = Array.from({ length: doc.lines }, (_value, index) => {
    const { text, from } = doc.line(index + 1);
    const width = Math.max(0, text.search(/\S/)) + CONTINUATION_INDENT_WIDTH;
    return Decoration.line({ attributes: { style: `--indent: ${width}ch` } }).range(from);
  });
  return Decoration.set(ranges);
}

/** Wraps a long line under its own indentation, so that the code's structure stays visible. */
export const INDENTED_LINE_WRAPPING: Extension = [
  EditorView.lineWrapping,
  EditorView.decorations.compute(['doc'], decorateLines),
  EditorView.theme({
    '.cm-line': {
      paddingLeft: 'calc(6px + var(--indent))',
      textIndent: 'calc(-1 * var(--indent))',
    },
  }),
];
