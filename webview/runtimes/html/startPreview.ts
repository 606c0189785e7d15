import type { DomCheck } from '@tawny/domain/studio';

import { type FindExceededLimit, startLimits } from '../runLimits';
import { createRunReporter, type RunReporter } from '../runReporter';
import { isolateFrame } from './isolateFrame';
import { readDomValues } from './readDomValues';
import { captureConsole, printError } from '../script/captureConsole';
import { installGuard, RunInterruption } from '../script/deadlineGuard';

/** A page lives on after it has loaded, so the deadline restarts whenever its code yields. */
function startTaskLimits(reporter: RunReporter): FindExceededLimit {
  let findExceededLimit: FindExceededLimit | undefined;
  return () => {
    if (!findExceededLimit) {
      findExceededLimit = startLimits(reporter);
      setTimeout(() => (findExceededLimit = undefined));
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

  function handleError(event: Event, error: unknown): void {
    event.preventDefault();
    if (error instanceof RunInterruption) return;
    const errorLine = printError(reporter, error, 'about:srcdoc');
    if (!hasFailed) reporter.reportResult({ status: 'error', errorLine });
    hasFailed = true;
  }

  isolateFrame();
  captureConsole(reporter);
  installGuard(startTaskLimits(reporter), (status) => {
    hasFailed = true;
    reporter.reportResult({ status });
    // A loop can append millions of nodes, whose layout would freeze the WebView.
    document.replaceChildren();
  });
  window.addEventListener('pagehide', () => reporter.reportResult({ status: 'navigated' }));
  window.addEventListener('error', (event) => handleError(event, event.error ?? event.message));
  window.addEventListener('unhandledrejection', (event) => handleError(event, event.reason));
  window.addEventListener('load', async () => {
    const domValues = await readDomValues(domChecks);
    const status = reporter.isOutputExceeded() ? 'outputLimit' : 'success';
    if (!hasFailed) reporter.reportResult({ status, domValues });
  });
}
