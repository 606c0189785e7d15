import { getOutputText } from '@tawny/domain/studio';
import { describe, expect, it } from 'vitest';

import { openRunner } from '../../dev/preview/openRunner';
import { setUpBrowser, setUpSharedRunner } from '../testing/setUpRunner';

const browser = await setUpBrowser();
const runProgram = setUpSharedRunner(browser);

it('imports the modules of Python’s start-up from bytecode', async () => {
  const run = await runProgram({
    language: 'python',
    source: 'import typing\nprint(typing.__file__)',
  });

  expect(getOutputText(run, 'stdout')).toMatch(/typing\.pyc\n$/);
});

it.each([
  ['interrupted loading', '<script>stop()</script>'],
  ['an unclosed frame', '<iframe src="owl.html"><p>Hello'],
])('finishes the run of a preview with %s', async (_description, source) => {
  expect((await runProgram({ language: 'html', source })).status).toBe('success');
});

describe('output', () => {
  it.each([
    ['python', 'print("π ≈ 3.14 🦉")'],
    ['javascript', 'console.log("π ≈ 3.14 🦉")'],
    ['html', '<script>alert("π ≈ 3.14 🦉")</script>'],
  ])('keeps Unicode text from %s exactly', async (language, source) => {
    expect(getOutputText(await runProgram({ language, source }), 'stdout')).toBe('π ≈ 3.14 🦉\n');
  });

  it('includes Python text that has no line end', async () => {
    const run = await runProgram({ language: 'python', source: 'print("hoot", end="")' });

    expect(getOutputText(run, 'stdout')).toBe('hoot');
  });

  it('counts the rows of an update that changes none', async () => {
    const source = 'CREATE TABLE owls (age); UPDATE owls SET age = 1';

    const run = await runProgram({ language: 'sql', source });

    expect(getOutputText(run, 'stdout')).toBe('Rows changed: 0\n');
  });

  it('has a table for each query, also an empty one', async () => {
    const source = "SELECT 1.0 AS size, NULL AS name, ';' AS mark; SELECT 1 AS id WHERE 0 -- none";

    expect((await runProgram({ language: 'sql', source })).output).toEqual([
      { kind: 'table', columns: ['size', 'name', 'mark'], rows: [['1.0', null, ';']] },
      { kind: 'table', columns: ['id'], rows: [] },
    ]);
  });
});

describe.each([
  ['python', 'print(int(input()) * 2)'],
  ['javascript', 'console.log(Number(prompt()) * 2)'],
])('a %s program that reads input', (language, source) => {
  it.each(['21', '21\r\n'])('receives the input %j', async (stdin) => {
    expect(getOutputText(await runProgram({ language, source, stdin }), 'stdout')).toBe('42\n');
  });

  it('requires input instead of timing out when there is none', async () => {
    expect((await runProgram({ language, source })).status).toBe('inputRequired');
  });
});

describe('code that a preview inserts', () => {
  it.each([
    `box.innerHTML += '<b onclick="for (const n of [1, 2]) alert(n)">'; box.lastChild.click()`,
    `box.setAttribute('onclick', '[1, 2].forEach((n) => alert(n))'); box.click()`,
    `box.append(Object.assign(document.createElement('script'), { text: 'alert(1); alert(2)' }))`,
  ])('runs with %s', async (script) => {
    const source = `<p id="box"></p><script>${script}</script>`;

    expect(getOutputText(await runProgram({ language: 'html', source }), 'stdout')).toBe('1\n2\n');
  });
});

describe('errors', () => {
  it.each([
    ['python', 'def divide():\n    1 / 0\ndivide()', 'ZeroDivisionError'],
    ['python', 'pass\nif True', 'SyntaxError'],
    ['javascript', 'for (const x of [1]) {\n  missing();\n}', 'ReferenceError'],
    ['javascript', 'setTimeout(() => {\n  missing();\n});', 'ReferenceError'],
    ['javascript', '1;\nPromise.reject(new RangeError());', 'RangeError'],
    ['javascript', '1;\nlet = = 2;', 'SyntaxError'],
    ['sql', "SELECT '🦉🦉🦉🦉',\nmissing,\n1;", 'no such column: missing'],
    ['html', '<!doctype html><script>\nmissing();\n</script>', 'ReferenceError'],
    ['html', '<link\nrel="icon"><script>missing();</script>', 'ReferenceError'],
    ['html', '<!doctype html>\n<body onload="missing() // hoot">', 'ReferenceError'],
    ['html', '<p onclick="">\n<script>missing();</script>', 'ReferenceError'],
    ['html', '<p>Hello</p>\n<script>let = = 2;</script>', 'SyntaxError'],
    ['react', 'export default function App() {\n  return <p>{missing}</p>;\n}', 'ReferenceError'],
    ['react', 'function App() {\n  return <p a=></p>;\n}', 'SyntaxError'],
  ])('reports line 2 of the %s source %j', async (language, source, expectedText) => {
    const run = await runProgram({ language, source });

    expect(run).toMatchObject({ status: 'error', errorLine: 2 });
    expect(getOutputText(run, 'stderr')).toContain(expectedText);
  });

  it.each([
    ['javascript', 'setTimeout(console.log("early"), 10)', 'A timer needs a function'],
    ['html', '<script>prompt("Name?")</script>', 'Use an <input>'],
    ['react', 'function App() { <p>Hello</p>; }', 'Does it return its tags?'],
  ])('explains the mistake in the %s source %j', async (language, source, expectedText) => {
    expect(getOutputText(await runProgram({ language, source }), 'stderr')).toContain(expectedText);
  });

  it.each([
    ['html', '<script>alert(document.currentScript.src)</script>'],
    ['react', 'alert(document.currentScript.src)'],
  ])(
    'loads %s code from a data URL, whose errors WebKit reports in full',
    async (language, source) => {
      expect(getOutputText(await runProgram({ language, source }), 'stdout')).toMatch(/^data:/);
    },
  );

  it('reports Python as unsupported without WebAssembly', async ({ onTestFinished }) => {
    const runner = openRunner(browser, 'python', 'delete window.WebAssembly');
    onTestFinished(runner.close);

    expect((await runner.startRun({ language: 'python', source: '' })).status).toBe('unsupported');
  });
});
