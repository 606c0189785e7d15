import type { DomCheck } from '@tawny/domain/studio';

import { type FindExceededLimit, startLimits } from '../runLimits';
import { createRunReporter, type RunReporter } from '../runReporter';
import { DOCUMENT_URL } from './errorDetails';
import { instrumentInsertedCode } from './instrumentInsertedCode';
import { isolateFrame } from './isolateFrame';
import { readDomValues } from './readDomValues';
import { captureConsole, printError } from '../script/captureConsole';
import { installGuard, resetGuard, RunInterruption } from '../script/deadlineGuard';

/** A page lives on after it has loaded, so the deadline restarts whenever its code yields. */
function startTaskLimits(reporter: RunReporter): FindExceededLimit {
  let findExceededLimit: FindExceededLimit | undefined;
  return () => {
    if (!findExceededLimit) {
      findExceededLimit = startLimits(reporter);
      setTimeout(() => {
        findExceededLimit = undefined;
        resetGuard();
      });
    }
    return findExceededLimit();
  };
}

/** Runs in the preview frame before the learner's markup is parsed. */
export function startPreview(domChecks: DomCheck[]): void {
  const { port1: eventPort, port2: runnerPort } = new MessageChannel();
  window.parent.postMessage(null, '*', [runnerPort]);
  const reporter = createRunReporter((event) => eventPort.postMessage(event));
  let hasFailed = false;

  function handleError(error: unknown): void {
    if (error instanceof RunInterruption) return;
    const errorLine = printError(reporter, error, DOCUMENT_URL);
    if (!hasFailed) reporter.reportResult({ status: 'error', errorLine });
    hasFailed = true;
  }

  isolateFrame();
  instrumentInsertedCode();
  captureConsole(reporter);
  installGuard(startTaskLimits(reporter), (status) => {
    hasFailed = true;
    reporter.reportResult({ status });
    // A loop can append millions of nodes, whose layout would freeze the WebView.
    document.replaceChildren();
  });
  window.addEventListener('pagehide', () => reporter.reportResult({ status: 'navigated' }));
  window.addEventListener('error', (event) => handleError(event.error ?? event.message));
  window.addEventListener('unhandledrejection', (event) => handleError(event.reason));
  // WebKit's own function would also drop the details of an error from `wrapHandler`.
  window.reportError = handleError;
  // No load event follows `stop()`, or a navigation that WebKit refuses.
  document.addEventListener('readystatechange', async () => {
    if (document.readyState !== 'complete') return;
    const domValues = await readDomValues(domChecks);
    const status = reporter.isOutputExceeded() ? 'outputLimit' : 'success';
    if (!hasFailed) reporter.reportResult({ status, domValues });
  });
}
