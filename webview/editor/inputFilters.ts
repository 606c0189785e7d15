import { type ChangeSpec, EditorState, type Extension } from '@codemirror/state';

/** What phone keyboards and word processors substitute, and invisible characters from a paste. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[“”„«»]/g, '"'],
  [/[‘’‚]/g, "'"],
  [/—/g, '--'],
  [/[–−]/g, '-'],
  // Python rejects a pasted tab beside the spaces that the editor indents with.
  [/(?<=^\t*)\t/gm, '    '],
  [/[\u00A0\u202F]/g, ' '],
  [/[\u200B\uFEFF]|(?![\t\n])\p{Control}/gu, ''],
];

export const ASCII_PUNCTUATION_FILTER = EditorState.transactionFilter.of((transaction) => {
  if (!transaction.isUserEvent('input')) {
    return transaction;
  }
  const changes: ChangeSpec[] = [];
  transaction.changes.iterChanges((_oldFrom, _oldTo, from, _to, insertedText) => {
    for (const [pattern, insert] of REPLACEMENTS) {
      for (const { index } of insertedText.toString().matchAll(pattern)) {
        changes.push({ from: from + index, to: from + index + 1, insert });
      }
    }
  });
  return changes.length > 0 ? [transaction, { changes, sequential: true }] : transaction;
});

/** Refuses a whole edit that would grow the document past `maxLength`. */
export function createLengthFilter(maxLength: number, onRefusal: () => void): Extension {
  return EditorState.transactionFilter.of((transaction) => {
    if (transaction.newDoc.length <= Math.max(maxLength, transaction.startState.doc.length)) {
      return transaction;
    }
    onRefusal();
    return [];
  });
}
