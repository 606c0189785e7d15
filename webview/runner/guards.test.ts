import { getOutputText, MAX_OUTPUT_BYTE_COUNT } from '@tawny/domain/studio';
import { describe, expect, vi } from 'vitest';

import { extendWithRunner, setUpBrowser } from '../testing/setUpRunner';

const WAIT_OPTIONS = { timeout: 30_000 };
const COUNTER_TABLE = 'WITH RECURSIVE n(x) AS (SELECT 1 UNION ALL SELECT x + 1 FROM n)';
const GROWING_ARRAY_SCRIPT = 'const rows = []; while (true) rows.push(Array(100000).fill(0.5));';

// Each test's page is closed when the test ends, which bounds a program whose limit fails.
const it = extendWithRunner(await setUpBrowser());

describe.concurrent('the time limit', () => {
  it.for([
    ['python', 'while True: pass'],
    ['sql', `${COUNTER_TABLE} SELECT MAX(x) FROM n`],
    ['javascript', 'for (;;) try { while (true); } catch {}'],
    ['javascript', 'setInterval(() => {}, 100)'],
    ['html', '<script>while (true);</script>'],
    ['html', '<body onload="do {} while (true)">'],
    [
      'html',
      '<script>const spin = () => Promise.resolve().then(() => { spin(); }); spin();</script>',
    ],
    ['react', 'function App() { for (;;); }'],
    ['html', `<script>document.write('<script>while (true);<\\/script>')</script>`],
    [
      'html',
      `<p id="box"></p><script>box.setAttribute('onclick', 'for (;;);'); box.click()</script>`,
    ],
  ])(
    'stops the %s program %j without replacing the page',
    async ([language, source], { runner }) => {
      const page = await runner.getPage();

      const run = await runner.startRun({ language, source });

      expect(run.status).toBe('timeout');
      expect(await page.locator('iframe').count()).toBe(0);
    },
  );

  it.for([
    ['python', 'import time\ntime.sleep(20)'],
    ['javascript', 'eval("while (true);")'],
    ['html', `<script>/^(a+)+\\1$/.test('a'.repeat(64) + '!')</script>`],
  ])(
    'replaces the page when %s misses its deadline, and runs the next program',
    async ([language, source], { runner }) => {
      const page = await runner.getPage();

      const run = await runner.startRun({ language, source });
      const nextRun = await runner.startRun({ language: 'javascript', source: '' });

      expect([run.status, page.isClosed(), nextRun.status]).toEqual(['timeout', true, 'success']);
    },
  );

  it.for(['eval("while (true);")', 'Function("while (true);")()'])(
    'refuses the unguarded loop %s in a preview',
    async (script, { runner }) => {
      const run = await runner.startRun({ language: 'html', source: `<script>${script}</script>` });

      expect(getOutputText(run, 'stderr')).toContain('EvalError');
    },
  );

  it('keeps what a program printed before its loop', async ({ runner }) => {
    const source = 'for (let n = 1; n <= 500; n++) console.log(n); while (true);';

    const run = await runner.startRun({ language: 'javascript', source });

    expect(getOutputText(run, 'stdout')).toMatch(/\n500\n$/);
  });

  it('leaves only the idle spare worker after a timeout', async ({ runner }) => {
    await runner.startRun({ language: 'javascript', source: 'while (true);' });
    const page = await runner.getPage();

    await vi.waitFor(() => expect(page.workers()).toHaveLength(1), WAIT_OPTIONS);
  });
});

describe.concurrent('the output and memory limits', () => {
  it.for([
    ['python', 'while True: print("🦉" * 250)'],
    ['javascript', 'while (true) console.log("🦉".repeat(250))'],
    ['html', '<script>while (true) console.log("🦉".repeat(250))</script>'],
  ])('stops endless output from %s at 1 MB', async ([language, source], { runner }) => {
    const run = await runner.startRun({ language, source });

    // The last byte of the limit cannot hold another four-byte character.
    expect(Buffer.byteLength(getOutputText(run, 'stdout'))).toBe(MAX_OUTPUT_BYTE_COUNT - 1);
    expect(run.status).toBe('outputLimit');
  });

  it('stops a query with endless rows', async ({ runner }) => {
    const run = await runner.startRun({
      language: 'sql',
      source: `${COUNTER_TABLE} SELECT hex(zeroblob(500)) FROM n`,
    });

    expect(run.status).toBe('outputLimit');
  });

  it.for([
    ['python', 'bytearray(400_000_000)', 'MemoryError'],
    ['sql', 'SELECT length(randomblob(400000000))', 'out of memory'],
  ])('refuses a 400 MB allocation in %s', async ([language, source, expectedError], { runner }) => {
    expect(getOutputText(await runner.startRun({ language, source }), 'stderr')).toContain(
      expectedError,
    );
  });

  it('ends a growing Python list with a MemoryError', async ({ runner }) => {
    // The first item takes most of the memory, so that the loop needs little of the time limit.
    const source = 'rows = [bytes(200_000_000)]\nwhile True: rows.append([0] * 1000)';

    const run = await runner.startRun({ language: 'python', source });

    expect(getOutputText(run, 'stderr')).toContain('MemoryError');
  });

  // The heap limit in RUNNER_LAUNCH_OPTIONS ends the page's process, as a phone's system would.
  it.for([
    ['javascript', GROWING_ARRAY_SCRIPT],
    ['html', `<script>${GROWING_ARRAY_SCRIPT}</script>`],
  ])(
    'runs the next program after %s has exhausted the memory',
    async ([language, source], { runner }) => {
      const run = await runner.startRun({ language, source });
      const nextRun = await runner.startRun({ language, source: '' });

      expect([run.status, nextRun.status]).toEqual(['outOfMemory', 'success']);
    },
  );

  it('gives JavaScript no way to start a thread', async ({ runner }) => {
    const run = await runner.startRun({ language: 'javascript', source: 'new Worker("data:,")' });

    expect(getOutputText(run, 'stderr')).toContain('Worker is not defined');
  });
});

describe.concurrent('clean state', () => {
  it.for([
    ['python', 'import math\nassert math.pi > 3\nmath.pi = 3'],
    ['javascript', 'if (self.hasRun) throw new Error(); self.hasRun = true;'],
    ['sql', 'CREATE TABLE owls (name)'],
    ['html', '<script>if (self.hasRun) throw new Error(); self.hasRun = true;</script>'],
  ])('hides the changes of one %s run from the next', async ([language, source], { runner }) => {
    await runner.startRun({ language, source });

    expect((await runner.startRun({ language, source })).status).toBe('success');
  });
});
