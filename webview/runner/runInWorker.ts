import { RUN_TIMEOUT_MS, type RunEvent, type RunnerMessage } from '@tawny/domain/studio';

import { postToApp } from '../appBridge';
import type { Runtime } from './loadRuntime';
import type { RunOptions } from './runOptions';
import { instrumentScript } from '../runtimes/script/instrumentScript';
import type { WorkerCommand } from '../runtimes/serveRuns';

/** A worker enforces the deadline itself. This is its time to unwind and report. */
const GRACE_PERIOD_MS = 500;

const spareWorkers = new Map<Runtime, Worker>();

/** Boots the worker for the next run, unless one is waiting already. */
export function prepareWorker(runtime: Runtime): Worker {
  let worker = spareWorkers.get(runtime);
  if (!worker) {
    worker = new Worker(runtime.scriptUrl);
    worker.postMessage({ type: 'boot', files: runtime.files } satisfies WorkerCommand);
    spareWorkers.set(runtime, worker);
  }
  return worker;
}

/** Each worker runs one program, so no state passes from one run to the next. */
export function runInWorker({ program, runtime, signal, onEvent }: RunOptions): void {
  const source =
    program.language === 'javascript' ? instrumentScript(program.source) : program.source;
  const worker = prepareWorker(runtime);
  spareWorkers.delete(runtime);
  const { port1: eventPort, port2: workerPort } = new MessageChannel();
  let deadlineTimer: number | undefined;

  function discardWorker(): void {
    window.clearTimeout(deadlineTimer);
    eventPort.close();
    worker.terminate();
  }

  function handleMissedDeadline(): void {
    discardWorker();
    postToApp<RunnerMessage>({ type: 'workerUnresponsive' });
  }

  function handleEvent(event: RunEvent): void {
    onEvent(event);
    if (event.type === 'started') {
      deadlineTimer ??= window.setTimeout(handleMissedDeadline, RUN_TIMEOUT_MS + GRACE_PERIOD_MS);
      prepareWorker(runtime);
    } else if (event.type === 'finished') {
      discardWorker();
    }
  }

  signal.addEventListener('abort', discardWorker);
  eventPort.onmessage = ({ data }: MessageEvent<RunEvent>) => handleEvent(data);
  const command: WorkerCommand = { type: 'run', program: { ...program, source } };
  worker.postMessage(command, [workerPort]);
}
