import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { parseSource } from './SourceNode';

describe('parseSource', () => {
  it('keeps every scalar as a string', () => {
    expect(parseSource('a.yaml', '[1.50, No, null]', []).value).toEqual(['1.50', 'No', 'null']);
  });

  it.each([
    ['text: Note: this', 'an unquoted ": "'],
    ['wrong: { Up: Note: this }', 'an unquoted ": "'],
    ['text: The #1 cause', 'truncates the text after "The"'],
    ['color: #FF0000', 'starts a comment'],
    ['wrong: { Up: No, it falls }', 'makes "it falls" a separate key'],
    ['answer: [Heat it, then stir, Cool it]', '"Heat it" and "then stir"'],
    ['wrong: [slow, then fast, both fast]', '"slow" and "then fast"'],
    ["wrong: [No, it's lighter]", '"No" and "it\'s lighter"'],
    ['answer: [1,500 m, 2 km]', '"1" and "500 m"'],
    ['formula: [f(x, y)]', '"f(x" and "y)"'],
    ['text: *Hamlet*', 'YAML alias'],
    ['text: &c. means and so on', 'drops the first word'],
    ['formula: "a \\times b"', '\\t is an escape sequence'],
    ['text: "Stop" she said', 'invalid YAML'],
    ['\ttext: Indented', 'a tab indents'],
    ['text:\u00a0Pasted', 'a no-break space'],
    ['\u00a0\u00a0text: Pasted', 'a no-break space'],
    ['text: Pasted\u00a0from\u00a0a\u00a0page', 'a no-break space'],
    ['```yaml', 'Markdown code fence'],
    ['title: Again', 'duplicate key'],
  ])('reports %s at its line', (line, cause) => {
    const diagnostics = [];

    parseSource('a.yaml', `title: Fine\n${line}`, diagnostics);

    expect(diagnostics).toEqual([
      { file: 'a.yaml', line: 2, message: expect.stringContaining(cause) },
    ]);
  });

  it.each([
    'text: Fine  # comment',
    'notes: F#4 G#4',
    'point: [100,200]',
    'text: It is 150\u00a0000\u00a0000\u00a0km away',
    'code: |\n  if ready:\n  \tgo()',
    'wrong: [therefore, but, so]',
    'wrong: [because it is hot, because it is cold]',
    'answer: ["Heat, stir", Cool]',
  ])('accepts %s', (text) => {
    const diagnostics = [];

    parseSource('a.yaml', text, diagnostics);

    expect(diagnostics).toEqual([]);
  });

  it('still reads the keys that follow an unquoted ": "', () => {
    const root = parseSource('a.yaml', 'step:\n  text: Note: this\n  hint: Look.', []);

    expect(root.getChild('step').keys).toEqual(['text', 'hint']);
  });

  it('reports a list item that ": " turned into a map at its line and path', () => {
    const diagnostics = [];
    const root = parseSource('a.yaml', 'items:\n  - One\n  - Note: two', diagnostics);

    root.parseValue(z.object({ items: z.array(z.string()) }));

    expect(diagnostics).toMatchObject([
      { line: 3, message: expect.stringMatching(/^items\.1: .*quote text/) },
    ]);
  });
});
