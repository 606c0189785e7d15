import { splitOutput } from './splitOutput';

const splitText = (text) => splitOutput([{ kind: 'stdout', text }]).map((block) => block.text);

describe('splitOutput', () => {
  it('divides long output at line ends and keeps its empty lines', () => {
    const text = 'a line\n\n'.repeat(500);

    expect(`${splitText(text).join('\n')}\n`).toBe(text);
  });

  it('divides a very long line', () => {
    expect(splitText('x'.repeat(2500)).map((row) => row.length)).toEqual([1000, 1000, 500]);
  });

  it('keeps a surrogate pair in one row', () => {
    expect(splitText(`${'x'.repeat(999)}🦉`)).toEqual(['x'.repeat(999), '🦉']);
  });
});
