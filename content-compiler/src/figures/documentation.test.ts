import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';

import { compileFigure } from './compileFigure';
import { figureSourceSchema } from './figureSourceSchema';

const PAGES = ['figures.md', 'diagrams.md'];

function readExamples(page) {
  const markdown = readFileSync(new URL(`../../../docs/${page}`, import.meta.url), 'utf8');
  return [...markdown.matchAll(/```yaml\n([^]*?)```/g)].map(([, source]) =>
    parse(source, { schema: 'failsafe' }),
  );
}

describe.each(PAGES)('docs/%s', (page) => {
  it.each(readExamples(page))('compiles the example $alt', async (example) => {
    const figure = await compileFigure(figureSourceSchema.parse(example));

    expect(figure.height).toBeGreaterThan(0);
  });
});
