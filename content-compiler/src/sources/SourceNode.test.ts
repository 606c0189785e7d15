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
    ['answer: [1,500 m, 2 km]', '"1" and "500 m"'],
    ['formula: [f(x, y)]', '"f(x" and "y)"'],
    ['text: *Hamlet*', 'YAML alias'],
    ['text: &c. means and so on', 'drops the first word'],
    ['formula: "a \\times b"', '\\t is an escape sequence'],
    ['text: "Stop" she said', 'invalid YAML'],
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
