import { type DeviceProgram, RUN_TIMEOUT_MS, type RunResult } from '@tawny/domain/studio';

import { createLineReader } from '../createLineReader';
import { startLimits } from '../runLimits';
import type { RunReporter } from '../runReporter';
import { trackTimers } from './trackTimers';
import { captureConsole, printError } from '../script/captureConsole';
import { installGuard, RunInterruption } from '../script/deadlineGuard';
import { serveRuns } from '../serveRuns';

declare function importScripts(url: string): void;
/** Defined by the script that wraps the learner's source. */
declare function runMain(): Promise<void>;

/** Unlike `eval`, a script with a URL has line numbers in the stack traces of every engine. */
function createScriptUrl(source: string): string {
  const script = `async function runMain() {${source}\n}`;
  return URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
}

function executeProgram(program: DeviceProgram, reporter: RunReporter): Promise<RunResult> {
  const scriptUrl = createScriptUrl(program.source);
  const readLine = createLineReader(program.stdin, reporter);
  const findExceededLimit = startLimits(reporter);

  return new Promise((finishRun) => {
    function failRun(error: unknown): void {
      if (error instanceof RunInterruption) return;
      finishRun({ status: 'error', errorLine: printError(reporter, error, scriptUrl) });
    }

    self.prompt = (question = '') => {
      reporter.writeText('stdout', String(question));
      const line = readLine();
      if (line !== undefined) return line;
      finishRun({ status: 'inputRequired' });
      throw new RunInterruption('stdin has no more lines');
    };
    self.addEventListener('unhandledrejection', (event) => {
      event.preventDefault();
      failRun(event.reason);
    });
    captureConsole(reporter);
    installGuard(findExceededLimit, (status) => finishRun({ status }));
    setTimeout(() => finishRun({ status: 'timeout' }), RUN_TIMEOUT_MS);
    const waitForTimers = trackTimers(failRun);

    importScripts(scriptUrl);
    runMain()
      .then(waitForTimers)
      .then(() => finishRun({ status: findExceededLimit() ?? 'success' }), failRun);
  });
}

serveRuns(async () => executeProgram);
