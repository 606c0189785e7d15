import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

const HIGHLIGHT_STYLE = HighlightStyle.define([
  { tag: tags.keyword, color: 'var(--purple)' },
  { tag: [tags.string, tags.regexp], color: 'var(--green)' },
  { tag: [tags.number, tags.bool, tags.null, tags.atom, tags.color], color: 'var(--orange)' },
  {
    tag: [tags.function(tags.variableName), tags.function(tags.propertyName), tags.tagName],
    color: 'var(--blue)',
  },
  { tag: [tags.typeName, tags.className, tags.propertyName], color: 'var(--teal)' },
  { tag: tags.comment, color: 'var(--secondary)' },
]);

/** The app supplies the CSS variables from its own theme. */
export const EDITOR_THEME: Extension = [
  syntaxHighlighting(HIGHLIGHT_STYLE),
  EditorView.theme({
    '&': { height: '100%', color: 'var(--text)', fontSize: 'var(--fontSize)' },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': {
      fontFamily: '"JetBrains Mono", monospace',
      fontVariantLigatures: 'none',
      lineHeight: '1.6',
    },
    '.cm-content': { padding: '12px 0', caretColor: 'var(--brand)' },
    '.cm-gutters': { border: 'none', background: 'none', color: 'var(--secondary)' },
    '.cm-lineNumbers .cm-gutterElement': { minWidth: '32px', paddingRight: '6px' },
    '.current-line': { background: 'var(--currentLine)', boxShadow: 'inset 3px 0 var(--brand)' },
    '.error-line': { background: 'var(--errorLine)', boxShadow: 'inset 3px 0 var(--danger)' },
  }),
];
