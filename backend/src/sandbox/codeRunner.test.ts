import { convertServerRun, MAX_OUTPUT_BYTE_COUNT } from '@tawny/domain/studio';
import { describe, expect, it, vi } from 'vitest';

import { SILENT_LOGGER } from '../testing';
import { createCodeRunner } from './codeRunner';
import { createCanaryFile, startLoopbackListener } from '../testing/canaries';
import {
  isProcessPresent,
  listDescendantPids,
  setUpCodeRunner,
  wrapInJavaMain,
} from '../testing/sandboxFixtures';

// Each program below ends by itself and has bounded needs, so a limit that fails harms nothing.
const LONG_PYTHON_LOOP = 'import time\nend = time.time() + 15\nwhile time.time() < end: pass';
const LONG_JAVA_LOOP =
  'long end = System.currentTimeMillis() + 15000; while (System.currentTimeMillis() < end);';
/** bubblewrap, the namespace's init process and the runtime. */
const PROCESS_COUNT_PER_SANDBOX = 3;

const runner = setUpCodeRunner();

const runPython = (source, stdin) => runner.runProgram({ language: 'python', source, stdin });
const runSql = (source, stdin) => runner.runProgram({ language: 'sql', source, stdin });
const runJava = (statements, stdin) =>
  runner.runProgram({ language: 'java', source: wrapInJavaMain(statements), stdin });

function waitForSandboxPids(sandboxCount = 1) {
  return vi.waitFor(() => {
    const pids = listDescendantPids();
    expect(pids).toHaveLength(sandboxCount * PROCESS_COUNT_PER_SANDBOX);
    return pids;
  }, 10_000);
}

describe.concurrent('programs', () => {
  it('runs Java whose public class is OwlDemo', async () => {
    const source = wrapInJavaMain('System.out.print("hoot");').replace('Main', 'OwlDemo');

    expect(await runner.runProgram({ language: 'java', source })).toEqual({
      stdout: 'hoot',
      stderr: '',
      timedOut: false,
    });
  });

  it.each([
    ['Java', () => runJava('System.out.println("π ≈ 3.14 🦉");')],
    ['Python', () => runPython('print("π ≈ 3.14 🦉")')],
  ])('prints Unicode text exactly in %s', async (_language, runSource) => {
    expect((await runSource()).stdout).toBe('π ≈ 3.14 🦉\n');
  });

  describe.each([
    [
      'Java',
      (stdin) =>
        runJava('System.out.println(new java.util.Scanner(System.in).nextInt() * 2);', stdin),
    ],
    ['Python', (stdin) => runPython('print(int(input()) * 2)', stdin)],
  ])('a %s program that reads input', (_language, runWithInput) => {
    it('receives stdin', async () => {
      expect((await runWithInput('21')).stdout).toBe('42\n');
    });

    it('requires input instead of timing out when there is none', async () => {
      expect(convertServerRun(await runWithInput()).status).toBe('inputRequired');
    });
  });

  it.each([
    ['a Java compile error', () => runJava('int count = "three";')],
    ['a Java exception inside the JDK', () => runJava('Integer.parseInt("three");')],
    ['a Python exception in a function', () => runPython('def divide():\n    1 / 0\ndivide()')],
    ['a Python syntax error', () => runPython('pass\nif True')],
    ['a SQL error', () => runSql("SELECT ';'; -- comment\nSELECT missing;")],
  ])('reports the line of %s', async (_description, runSource) => {
    expect(convertServerRun(await runSource())).toMatchObject({ status: 'error', errorLine: 2 });
  });

  it('accepts a byte-order mark and CRLF line ends', async () => {
    expect((await runPython('\uFEFFprint(len(input()))\r\n', 'owl\r\n')).stdout).toBe('3\n');
  });

  it('prepares the database of a SQL program from stdin', async () => {
    const response = await runSql(
      'SELECT * FROM owls',
      'CREATE TABLE owls AS SELECT 1 AS id, NULL AS name',
    );

    expect(response.stdout).toBe('id | name\n1 | NULL\n');
  });
});

describe.concurrent('limits', () => {
  it.each([
    ['a Java loop', () => runJava(LONG_JAVA_LOOP)],
    ['a sleeping Python program', () => runPython('import time\ntime.sleep(15)')],
    [
      'a recursive query',
      () =>
        runSql(
          'WITH RECURSIVE n(x) AS (SELECT 1 UNION ALL SELECT x + 1 FROM n LIMIT 3e8) SELECT MAX(x) FROM n',
        ),
    ],
  ])('times out %s', async (_description, runSource) => {
    expect((await runSource()).timedOut).toBe(true);
  });

  it('stops a program at 1 MB of output', async () => {
    const response = await runPython('for _ in range(5000): print("x" * 999)');

    expect(response.stdout).toHaveLength(MAX_OUTPUT_BYTE_COUNT);
    expect(convertServerRun(response).status).toBe('outputLimit');
  });

  it.each([
    ['a 400 MB allocation in Python', () => runPython('bytearray(400_000_000)'), 'MemoryError'],
    [
      'a 400 MB allocation in Java',
      () => runJava('byte[] bytes = new byte[400_000_000];'),
      'OutOfMemoryError',
    ],
    [
      'a Python list that grows to 400 MB',
      () => runPython('rows = []\nfor _ in range(50_000): rows.append([0] * 1000)'),
      'MemoryError',
    ],
    [
      'a static Java list that grows to 400 MB',
      () =>
        runJava(`class Store { static java.util.List<byte[]> rows = new java.util.LinkedList<>(); }
          for (int index = 0; index < 400_000; index++) Store.rows.add(new byte[1000]);`),
      'OutOfMemoryError: Java heap space',
    ],
    ['a child process', () => runPython('import os\nos.fork()'), 'OSError'],
    ['an anonymous memory file', () => runPython('import os\nos.memfd_create("file")'), 'OSError'],
    [
      'a 20 MB file',
      () => runPython('open("file", "wb").write(bytes(20_000_000))'),
      'No space left',
    ],
    ['a file in /dev/shm', () => runPython('open("/dev/shm/file", "w")'), 'Read-only'],
    ['a file in the root directory', () => runPython('open("/file", "w")'), 'Read-only'],
  ])('refuses %s', async (_description, runSource, expectedError) => {
    expect((await runSource()).stderr).toContain(expectedError);
  });

  it('refuses to start 100 threads', async () => {
    const source = [
      'import threading, time',
      'threading.stack_size(65536)',
      'for _ in range(100): threading.Thread(target=time.sleep, args=[10], daemon=True).start()',
    ].join('\n');

    expect((await runPython(source)).stderr).toContain("can't start new thread");
  });
});

describe('isolation', () => {
  it.each([
    ['Python', (path) => runPython(`print(open("${path}").read())`), 'FileNotFoundError'],
    ['Java', (path) => runJava(`new java.io.FileReader("${path}");`), 'No such file'],
  ])('hides a host file from %s', async (_language, readFile, expectedError) => {
    const canaryPath = createCanaryFile();

    expect((await readFile(canaryPath)).stderr).toContain(expectedError);
  });

  it.each([
    [
      'Python',
      (port) => runPython(`import socket\nsocket.create_connection(("127.0.0.1", ${port}))`),
    ],
    ['Java', (port) => runJava(`new java.net.Socket("127.0.0.1", ${port});`)],
  ])(
    'keeps %s from a listener on the loopback interface of the host',
    async (_language, connect) => {
      const listener = await startLoopbackListener();

      const response = await connect(listener.port);

      expect(response.stderr).toContain('Connection refused');
      expect(listener.connectionCount).toBe(0);
    },
  );

  it('passes on no environment variable', async () => {
    const response = await runPython('import os\nprint(*sorted(os.environ))');

    expect(response.stdout).toBe('LANG MALLOC_ARENA_MAX PWD\n');
  });

  it('keeps no file from one run to the next', async () => {
    await runPython('open("note", "w").close()');

    expect((await runPython('import os\nprint(os.listdir())')).stdout).toBe('[]\n');
  });
});

describe('processes', () => {
  it('leaves none after a timeout', async () => {
    const response = runPython(LONG_PYTHON_LOOP);
    const pids = await waitForSandboxPids();

    await response;

    expect(pids.filter(isProcessPresent)).toEqual([]);
  });

  it('kills an aborted program before it finishes', async () => {
    const controller = new AbortController();
    const source = 'import time\ntime.sleep(4)\nprint("finished")';
    const response = runner
      .runProgram({ language: 'python', source }, controller.signal)
      .catch(() => ({ stdout: '' }));
    const pids = await waitForSandboxPids();

    controller.abort();

    expect((await response).stdout).toBe('');
    expect(pids.filter(isProcessPresent)).toEqual([]);
  });

  it('leaves no waiting JVM after closing', async () => {
    const pooledRunner = createCodeRunner(
      { ...process.env, SANDBOX_JAVA_POOL_SIZE: '2' },
      SILENT_LOGGER,
    );
    const pids = await waitForSandboxPids(2);

    await pooledRunner.close();

    expect(pids.filter(isProcessPresent)).toEqual([]);
  });
});
