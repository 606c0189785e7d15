import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';
import type { LineHighlight } from '@tawny/domain/studio';

const SCROLL_MARGIN_PX = 28;

const setDecorations = StateEffect.define<DecorationSet>();

/** An edit removes the highlight, because its line number belongs to the source that was run. */
export const LINE_HIGHLIGHT_FIELD = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update: (decorations, { docChanged, effects }) =>
    effects.find((effect) => effect.is(setDecorations))?.value ??
    (docChanged ? Decoration.none : decorations),
  provide: (field) => EditorView.decorations.from(field),
});

export function highlightLine(view: EditorView, highlight: LineHighlight | undefined): void {
  const { doc } = view.state;
  if (!highlight || highlight.line < 1 || highlight.line > doc.lines) {
    view.dispatch({ effects: setDecorations.of(Decoration.none) });
    return;
  }
  const { from } = doc.line(highlight.line);
  const decoration = Decoration.line({ class: `${highlight.kind}-line` });
  view.dispatch({
    effects: [
      setDecorations.of(Decoration.set(decoration.range(from))),
      EditorView.scrollIntoView(from, { yMargin: SCROLL_MARGIN_PX }),
    ],
  });
}
