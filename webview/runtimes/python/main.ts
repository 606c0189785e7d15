import { COMMAND_NAMES, type RunResult } from '@tawny/domain/studio';
import { loadPyodide, type PyodideAPI } from 'pyodide';
import { info as buildInfo } from 'pyodide/pyodide-lock.json';

import { createLineReader } from '../createLineReader';
import { installWasmFiles } from '../installWasmFiles';
import { startLimits } from '../runLimits';
import type { RunReporter } from '../runReporter';
import { serveRuns } from '../serveRuns';
import { createWorld } from './createWorld';
import launcherSource from './launcher.py';

const SIGINT = 2;

function connectStreams(pyodide: PyodideAPI, reporter: RunReporter, stdin?: string): void {
  function createWriter(kind: 'stdout' | 'stderr'): { write(bytes: Uint8Array): number } {
    const decoder = new TextDecoder();
    return {
      write(bytes) {
        reporter.writeText(kind, decoder.decode(bytes, { stream: true }));
        return bytes.length;
      },
    };
  }

  const readLine = createLineReader(stdin, reporter);
  pyodide.setStdout(createWriter('stdout'));
  pyodide.setStderr(createWriter('stderr'));
  pyodide.setStdin({
    read(buffer) {
      const line = readLine();
      return line === undefined ? 0 : new TextEncoder().encodeInto(`${line}\n`, buffer).written;
    },
  });
}

/**
 * Python polls element 0 of its interrupt buffer. No other thread can write to it without
 * SharedArrayBuffer, so a getter computes it.
 */
function installInterruptCheck(pyodide: PyodideAPI, shouldInterrupt: () => boolean): void {
  const signalProperty = { get: () => (shouldInterrupt() ? SIGINT : 0), set: () => {} };
  pyodide.setInterruptBuffer(Object.create(null, { 0: signalProperty }));
}

serveRuns(async (files) => {
  installWasmFiles(files);
  const pyodide = await loadPyodide({
    indexURL: 'memory://python/',
    lockFileContents: JSON.stringify({ info: buildInfo, packages: {} }),
    jsglobals: {},
  });
  const runProgram = pyodide.runPython(`${launcherSource}\nrun_program`);

  return ({ source, stdin, levelMap }, reporter) => {
    const world = levelMap && createWorld(levelMap);
    const findExceededLimit = startLimits(reporter);
    installInterruptCheck(pyodide, () => findExceededLimit() !== undefined);
    connectStreams(pyodide, reporter, stdin);

    let result: RunResult;
    try {
      result = JSON.parse(runProgram(source, world ? COMMAND_NAMES : [], world?.performCommand));
    } catch {
      // The interrupt repeats until it has unwound the launcher too.
      result = { status: 'crashed' };
    }
    const exceededLimit = findExceededLimit();
    return { ...(exceededLimit ? { status: exceededLimit } : result), trace: world?.trace };
  };
});
