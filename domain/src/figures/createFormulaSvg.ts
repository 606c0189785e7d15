interface FormulaMarkup {
  viewBox: string;
  glyphIds: string[];
  body: string;
}

/** Returns an SVG document drawn in `currentColor`. `glyphs` holds path data by glyph id. */
export function createFormulaSvg(
  { viewBox, glyphIds, body }: FormulaMarkup,
  glyphs: Record<string, string>,
): string {
  const definitions = glyphIds.map((id) => `<path id="${id}" d="${glyphs[id] ?? ''}"/>`).join('');
  return `<svg viewBox="${viewBox}" fill="currentColor"><defs>${definitions}</defs>${body}</svg>`;
}
