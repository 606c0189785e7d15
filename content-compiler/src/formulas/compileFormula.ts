import { type Formula, idSchema } from '@tawny/domain/content';
import { isElement, serializeNode } from '@tawny/domain/figures';
import { z } from 'zod';

import { getGlyphId, type GlyphTable, simplifyElement } from './simplifyElement';
import { parseSvg } from '../figures/toolkit/parseSvg';
import { SourceError } from '../sources/SourceError';
import {
  createEntriesSchema,
  createListSchema,
  limitCharacters,
  proseSchema,
  textSchema,
} from '../sources/sourceSchemas';

const UNITS_PER_EM = 1000;
/** Italic glyphs overhang MathJax's bounding box. */
const PADDING_UNITS = 60;
/** A 320-point phone leaves about 260 points inside a card, which is 20 em at 13 points. */
const MAX_WIDTH_EM = 20;

/** A kebab-case id with a word in it. "ad-bc" and "2x" are algebra. */
export function resemblesStepId(text: string): boolean {
  return idSchema.safeParse(text).success && /[a-z]{3}/.test(text);
}

const latexSchema = textSchema
  .refine((latex) => !resemblesStepId(latex), {
    error: ({ input }) =>
      `"${input}" looks like a step id; if it is LaTeX, put spaces between its factors`,
  })
  .refine((latex) => !/(?<!\\)%/.test(latex), '% starts a LaTeX comment; write \\%')
  .refine((latex) => !/\\(tag|label)\b/.test(latex), '\\tag and \\label are not supported');

export const formulaSourceSchema = z.object({
  formula: createListSchema(latexSchema).refine((lines) => lines.length > 0, 'expected LaTeX'),
  symbols: createEntriesSchema(limitCharacters(16), limitCharacters(80)).default([]),
  spoken: proseSchema,
});

export interface CompiledFormula {
  formula: Formula;
  glyphs: GlyphTable;
}

/** Lines are centred, or aligned at `&` when one occurs outside an environment. */
function joinLines(lines: string[]): string {
  const latex = lines.join(' \\\\[0.4em] ');
  if (lines.length === 1) {
    return latex;
  }
  const isAligned = lines.some((line) => /(?<!\\)&/.test(line.replace(/\\begin[^]*?\\end/g, '')));
  const environment = isAligned ? 'aligned' : 'gathered';
  // The empty group keeps a leading [ from being read as the environment's optional argument.
  return `\\begin{${environment}}{}${latex}\\end{${environment}}`;
}

export function describeFormula({
  spoken,
  symbols,
}: Omit<z.infer<typeof formulaSourceSchema>, 'formula'>): Pick<Formula, 'alt' | 'symbols'> {
  return { alt: spoken, symbols: symbols.map(([symbol, meaning]) => ({ symbol, meaning })) };
}

export async function compileFormula(
  source: z.infer<typeof formulaSourceSchema>,
): Promise<CompiledFormula> {
  // Loading MathJax would dominate a run in which every formula is cached.
  const { typesetLatex } = await import('./typesetLatex');
  const [container] = parseSvg(await typesetLatex(joinLines(source.formula)));
  const svg = container?.children.find(isElement);
  const [definitions, ...elements] = svg?.children.filter(isElement) ?? [];
  if (!svg?.attributes.viewBox || !definitions) {
    throw new SourceError('expected a formula of fixed width; write several lines as a list');
  }

  const [left = 0, top = 0, width = 0, height = 0] = svg.attributes.viewBox.split(' ').map(Number);
  if (width > MAX_WIDTH_EM * UNITS_PER_EM) {
    throw new SourceError(
      `expected a width of at most ${MAX_WIDTH_EM} em, received ${(width / UNITS_PER_EM).toFixed(1)}; split the formula into a list of lines`,
    );
  }

  const glyphs: GlyphTable = {};
  for (const { attributes } of definitions.children.filter(isElement)) {
    if (attributes.d) {
      glyphs[getGlyphId(attributes.id)] = attributes.d;
    }
  }
  const paddedWidth = Math.ceil(width) + 2 * PADDING_UNITS;
  const paddedHeight = Math.ceil(height) + 2 * PADDING_UNITS;
  const origin = [left, top].map((value) => Math.floor(value) - PADDING_UNITS);
  const formula = {
    body: elements
      .flatMap((element) => simplifyElement(element, glyphs))
      .map(serializeNode)
      .join(''),
    viewBox: [...origin, paddedWidth, paddedHeight].join(' '),
    widthEm: paddedWidth / UNITS_PER_EM,
    heightEm: paddedHeight / UNITS_PER_EM,
    glyphIds: Object.keys(glyphs),
    ...describeFormula(source),
  };
  return { formula, glyphs };
}
